import { groupBy, sum } from './collections';
import type { Day } from './days';
import type { Pace } from './forms';
import type { Book, Lineup, List } from './model';
import { listProgress } from './next';
import { activePlan, paceRate } from './pace';
import { isOpen } from './status';

/** What a pace adds to the load: nothing once its list is read or its target has passed. */
export function paceLoad(lineup: Lineup, pace: Pace | null, today: Day): number {
  if (!pace) return 0;
  const { books, remaining } = listProgress(lineup);
  return books > 0 && remaining === 0 ? 0 : (paceRate(pace, remaining, today) ?? 0);
}

export const loadShare = (lineup: Lineup, today: Day): number =>
  paceLoad(lineup, activePlan(lineup), today);

export function readingLoad(lineups: Lineup[], limit: number, today: Day) {
  const pages = sum(lineups, (lineup) => loadShare(lineup, today));
  return { pages, overLimit: pages > limit };
}

/** The load is a plain sum, so these books' pages are in it more than once. */
export function sharedBooks(lineups: Lineup[], today: Day): { book: Book; lists: List[] }[] {
  const counted = lineups
    .filter((lineup) => loadShare(lineup, today) > 0)
    .flatMap(({ list, slots }) => slots.map(({ book }) => ({ book, list })))
    .filter(({ book }) => isOpen(book));
  return [...groupBy(counted, ({ book }) => book)]
    .filter(([, uses]) => uses.length > 1)
    .map(([book, uses]) => ({ book, lists: uses.map(({ list }) => list) }));
}
