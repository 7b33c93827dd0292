import { byPosition, groupBy } from '@/rules/collections';
import { buildLibrary, LIBRARY_TABLES, type Library } from '@/rules/library';
import { TABLES, type BookRecord, type Table, type Tables } from '@/rules/model';
import { Refusal } from '@/rules/refusal';
import type { Reader } from '@/storage/repository';

async function eachTable<T extends Table, V>(tables: readonly T[], read: (table: T) => Promise<V>) {
  return Object.fromEntries(
    await Promise.all(tables.map(async (name) => [name, await read(name)])),
  );
}

export const readTables = <T extends Table>(
  reader: Reader,
  tables: readonly T[],
): Promise<Pick<Tables, T>> => eachTable(tables, (table) => reader.find(table));

export const readEverything = (reader: Reader): Promise<Tables> => readTables(reader, TABLES);

export const readCounts = (reader: Reader): Promise<Record<Table, number>> =>
  eachTable(TABLES, (table) => reader.count(table));

export const readLibrary = async (reader: Reader): Promise<Library> =>
  buildLibrary(...(await Promise.all([readTables(reader, LIBRARY_TABLES), reader.pagesByDay()])));

export async function readRecords(reader: Reader, values: string[]): Promise<BookRecord[]> {
  const owned = async <R extends { bookId: string }>(rows: Promise<R[]>) =>
    groupBy(await rows, (row) => row.bookId);
  const filter = { field: 'bookId', values } as const;
  const [books, sessions, reads, notes, items] = await Promise.all([
    reader.find('books', { field: 'id', values }),
    owned(reader.find('readingSessions', filter)),
    owned(reader.find('finishedReads', filter)),
    owned(reader.find('reviewNotes', filter)),
    owned(reader.find('checklistItems', filter)),
  ]);
  return books.map((book) => ({
    book,
    sessions: sessions.get(book.id) ?? [],
    reads: reads.get(book.id) ?? [],
    notes: notes.get(book.id) ?? [],
    items: items.get(book.id) ?? [],
  }));
}

export async function readRecord(reader: Reader, bookId: string): Promise<BookRecord> {
  const [record] = await readRecords(reader, [bookId]);
  if (!record) throw new Refusal('That book no longer exists.');
  return record;
}

export async function readList(reader: Reader, listId: string) {
  const [list] = await reader.find('lists', { field: 'id', values: [listId] });
  if (!list) throw new Refusal('That list no longer exists.');
  return list;
}

export const readEntries = async (reader: Reader, ...listIds: string[]) =>
  byPosition(await reader.find('listEntries', { field: 'listId', values: listIds }));

export const readPlans = (reader: Reader, listId: string) =>
  reader.find('pacePlans', { field: 'listId', values: [listId] });
