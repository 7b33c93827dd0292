import { cached, sum } from './collections';
import type { Book, Lineup } from './model';
import { activeSlots } from './order';
import { isFinished, isOpen, pagesLeft } from './status';

/** The unfinished books as Next up will take them: those being read, then the rest. */
export const readingQueue = cached((lineup: Lineup): Book[] => {
  const open = activeSlots(lineup)
    .map((slot) => slot.book)
    .filter(isOpen);
  return [
    ...open.filter((book) => book.status === 'reading'),
    ...open.filter((book) => book.status !== 'reading'),
  ];
});

export const nextBook = (lineup: Lineup): Book | null => readingQueue(lineup)[0] ?? null;

export const listProgress = cached(({ slots }: Lineup) => {
  const books = slots.map((slot) => slot.book);
  const counted = books.filter((book) => book.status !== 'dropped');
  const finished = counted.filter(isFinished).length;
  return {
    books: books.length,
    percent: counted.length === 0 ? 0 : Math.floor((finished * 100) / counted.length),
    remaining: sum(counted, pagesLeft),
  };
});
