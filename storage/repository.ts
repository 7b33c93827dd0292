import type { Change } from '@/rules/change';
import type { Row, Table } from '@/rules/model';
import type { PagesByDay } from '@/rules/stats';

/** The rows whose `field` holds one of the values. */
export type Filter<T extends Table> = { field: keyof Row<T> & string; values: string[] };

export const matches =
  <T extends Table>(filter: Filter<T> | undefined) =>
  (row: Row<T>): boolean =>
    !filter || filter.values.includes(row[filter.field] as string);

export interface Reader {
  find<T extends Table>(table: T, filter?: Filter<T>): Promise<Row<T>[]>;
  count(table: Table): Promise<number>;
  pagesByDay(): Promise<PagesByDay>;
}

export interface Transaction extends Reader {
  apply(change: Change): Promise<void>;
  /** Empties every table. */
  clear(): Promise<void>;
}

/** Work runs one piece at a time, in the order it was asked for. */
export interface Repository {
  read<R>(work: (reader: Reader) => Promise<R>): Promise<R>;
  /** All of the work is saved, or none of it. */
  write<R>(work: (transaction: Transaction) => Promise<R>): Promise<R>;
  /** Removes what deleted rows leave behind in the files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
