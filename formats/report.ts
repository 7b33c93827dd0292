import { byPosition, comparePlain, groupBy } from '@/rules/collections';
import { nthDay, type Day } from '@/rules/days';
import { buildLibrary } from '@/rules/library';
import type { Book, Lineup, Tables } from '@/rules/model';
import { readingPath } from '@/rules/path';
import { groupByList } from '@/rules/review';

export const SCOPE_LABELS = {
  all: 'All data',
  list: 'One list',
  paths: 'Reading paths',
  reviews: 'Review records',
};
export type Scope = keyof typeof SCOPE_LABELS;

export type Report = ReturnType<typeof buildReport>;

/** What CSV and printable text are both written from. A `listId` narrows it to that list. */
export function buildReport(tables: Tables, listId: string | null, today: Day) {
  const library = buildLibrary(tables);
  const ofBook = <R extends { bookId: string }>(rows: R[]) => {
    const groups = groupBy(rows, (row) => row.bookId);
    return (book: Book) => groups.get(book.id) ?? [];
  };
  const notesOf = ofBook(tables.reviewNotes);
  const itemsOf = ofBook(byPosition(tables.checklistItems));
  const pathOf = (lineup: Lineup) =>
    readingPath(lineup, null, today).steps.map(({ slot: { book }, index, isNext, day }) => ({
      book,
      place: index + 1,
      isNext,
      estimate: day === undefined ? null : nthDay(today, day),
    }));
  return {
    today,
    library,
    paths: library.lineups
      .filter(({ list }) => listId === null || list.id === listId)
      .map((lineup) => ({ lineup, stops: pathOf(lineup) })),
    reviews: groupByList(library, (book) => notesOf(book).length + itemsOf(book).length > 0),
    notesOf,
    itemsOf,
    readsOf: ofBook([...tables.finishedReads].sort((a, b) => a.readNumber - b.readNumber)),
    sessionsOf: ofBook(
      [...tables.readingSessions].sort(
        (a, b) => comparePlain(a.date, b.date) || a.fromPage - b.fromPage,
      ),
    ),
  };
}
