import { groupBy } from './collections';
import type { Library } from './library';
import type { Book, ChecklistItem, List } from './model';
import { activeSlots } from './order';

/** `list` is null for the books that are in no list. A book in two lists is in both groups. */
export type BookGroup = { list: List | null; books: Book[] };

export function groupByList(library: Library, include: (book: Book) => boolean): BookGroup[] {
  const listed = new Set(library.rows.listEntries.map((entry) => entry.bookId));
  const groups: BookGroup[] = [
    ...library.lineups.map((lineup) => ({
      list: lineup.list,
      books: activeSlots(lineup).map((slot) => slot.book),
    })),
    { list: null, books: library.rows.books.filter((book) => !listed.has(book.id)) },
  ];
  return groups
    .map(({ list, books }) => ({ list, books: books.filter(include) }))
    .filter(({ books }) => books.length > 0);
}

export type ReviewLine =
  | { kind: 'list'; id: string; list: List | null; open: number }
  | { kind: 'book'; id: string; book: Book; items: ChecklistItem[] };

export function reviewLines(library: Library, items: ChecklistItem[]): ReviewLine[] {
  const itemsOf = groupBy(items, (item) => item.bookId);
  return groupByList(library, (book) => itemsOf.has(book.id)).flatMap(({ list, books }) => {
    const group = list?.id ?? 'none';
    let open = 0;
    const lines = books.map((book): ReviewLine => {
      const own = itemsOf.get(book.id) ?? [];
      for (const item of own) if (!item.done) open++;
      return { kind: 'book', id: `${group}:${book.id}`, book, items: own };
    });
    return [{ kind: 'list', id: group, list, open }, ...lines];
  });
}
