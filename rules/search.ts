import { cached, comparePlain } from './collections';
import { readTopics } from './forms';
import type { Book, Lineup, List, ListType } from './model';
import { sortBooks, type SortKey } from './sorting';
import { fold } from './text';

const bookText = cached((book: Book) =>
  fold([book.title, book.seriesName, book.author, ...book.topics].join(' ')),
);
const listText = cached((list: List) => fold(list.name));

function search<T>(items: T[], query: string, textOf: (item: T) => string): T[] {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = textOf(item);
    return words.every((word) => text.includes(word));
  });
}

export const searchBooks = (books: Book[], query: string): Book[] => search(books, query, bookText);

export const searchLists = (lineups: Lineup[], query: string, type: ListType | null): Lineup[] =>
  search(lineups, query, ({ list }) => listText(list)).filter(
    ({ list }) => type === null || list.type === type,
  );

const newestFirst = cached((books: Book[]) =>
  [...books].sort((a, b) => comparePlain(b.createdAt, a.createdAt)),
);

export const browseBooks = (books: Book[], sort: SortKey | null): Book[] =>
  sort ? sortBooks(books, [sort], (book) => book) : newestFirst(books);

export type SuggestedField = 'author' | 'seriesName' | 'topics';

const usedValues = cached((books: Book[]) => {
  const recent = newestFirst(books);
  const distinct = (values: (string | null)[]) =>
    [...new Set(values)].flatMap((value) => (value ? { value, key: fold(value) } : []));
  return {
    author: distinct(recent.map((book) => book.author)),
    seriesName: distinct(recent.map((book) => book.seriesName)),
    topics: distinct(recent.flatMap((book) => book.topics)),
  };
});

const SUGGESTIONS = 5;

/** Values used before, latest first. `text` is what the field holds once one is chosen. */
export function suggest(books: Book[], field: SuggestedField, typed: string) {
  const cut = field === 'topics' ? typed.lastIndexOf(',') + 1 : 0;
  const earlier = readTopics(typed.slice(0, cut));
  const taken = earlier.map(fold);
  const last = typed.slice(cut).trim();
  return search(usedValues(books)[field], last, ({ key }) => key)
    .filter(({ value, key }) => value !== last && !taken.includes(key))
    .slice(0, SUGGESTIONS)
    .map(({ value }) => ({
      value,
      text: field === 'topics' ? `${[...earlier, value].join(', ')}, ` : value,
    }));
}

/** The author and series that another book in a series list most likely has. */
export function seriesDefaults(lineup: Lineup | undefined): Pick<Book, 'author' | 'seriesName'> {
  const last = lineup?.list.type === 'series' ? lineup.slots.at(-1)?.book : undefined;
  return { author: last?.author ?? null, seriesName: last?.seriesName ?? null };
}
