import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useReducer, type ReactNode } from 'react';

import type { Store } from '@/actions/store';
import { findLineup, type Library } from '@/rules/library';
import type { BookRecord, Row, Table } from '@/rules/model';
import type { Filter } from '@/storage/repository';

import { requiredContext } from './context';
import { libraryQuery, rowsQuery } from './queries';
import type { OpenDatabase } from './useDatabase';

const [StoreContext, useStore] = requiredContext<Store>('The store');
const [LibraryContext, useLibrary] = requiredContext<Library>('The library');
/** Counts the times all the data was replaced. Screens keyed by it forget what was typed in them. */
const [EraContext, useEra] = requiredContext<[number, () => void]>('The era');
export { useEra, useLibrary, useStore };

/** Shows nothing until the library is read, so that no screen mistakes loading for empty. */
export function DataProvider({ store, cache, children }: OpenDatabase & { children: ReactNode }) {
  const library = useQuery(libraryQuery(store), cache).data;
  const [count, next] = useReducer((old: number) => old + 1, 0);
  const era = useMemo((): [number, () => void] => [count, next], [count]);
  if (!library) return null;
  return (
    <QueryClientProvider client={cache}>
      <StoreContext value={store}>
        <EraContext value={era}>
          <LibraryContext value={library}>{children}</LibraryContext>
        </EraContext>
      </StoreContext>
    </QueryClientProvider>
  );
}

/** A screen that is out of sight catches up with a change after the one in view has drawn it. */
export function ScreenData({ children }: { children: ReactNode }) {
  const latest = useLibrary();
  const deferred = useDeferredValue(latest);
  return <LibraryContext value={useIsFocused() ? latest : deferred}>{children}</LibraryContext>;
}

export const useLineup = (listId: string | undefined) => findLineup(useLibrary(), listId);

/** Undefined while it is being read. */
export const useRows = <T extends Table>(table: T, filter?: Filter<T>): Row<T>[] | undefined =>
  useQuery(rowsQuery(useStore(), table, filter)).data;

/** Undefined while it is being read, and when the book is gone. */
export function useRecord(bookId: string): BookRecord | undefined {
  const { books, rows } = useLibrary();
  const book = books.get(bookId);
  const filter = { field: 'bookId' as const, values: [bookId] };
  const sessions = useRows('readingSessions', filter);
  const notes = useRows('reviewNotes', filter);
  const items = useRows('checklistItems', filter);
  return useMemo(() => {
    if (!book || !sessions || !notes || !items) return undefined;
    const reads = rows.finishedReads.filter((read) => read.bookId === book.id);
    return { book, sessions, reads, notes, items };
  }, [book, sessions, notes, items, rows.finishedReads]);
}
