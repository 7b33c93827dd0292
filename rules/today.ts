import { sum } from './collections';
import type { Day } from './days';
import { bookIdsIn } from './library';
import type { Book, Lineup, ReadingSession } from './model';
import { listProgress, readingQueue } from './next';
import { activePlan, paceRate } from './pace';
import { pagesLeft } from './status';

export type DailyGoal = {
  pages: number;
  done: number;
  met: boolean;
  /** Where the rest of the goal ends in the next book. */
  toPage: number;
  /** The part of the goal that runs past the end of that book. */
  overflow: { pages: number; book: Book } | null;
};

export const pagesLoggedIn = (lineup: Lineup, sessions: ReadingSession[]): number =>
  sum(sessions, (session) => (bookIdsIn(lineup).has(session.bookId) ? session.pages : 0));

/** Adds back the pages `done` today, so the goal holds steady as they are read. */
export function dailyGoal(lineup: Lineup, done: number, today: Day): DailyGoal | null {
  const plan = activePlan(lineup);
  const [book, following] = readingQueue(lineup);
  if (!plan || !book) return null;
  const { remaining } = listProgress(lineup);
  const pages = paceRate(plan, remaining + done, today);
  if (pages === null) return null;
  const left = Math.max(0, pages - done);
  const beyond = Math.min(left, remaining) - pagesLeft(book);
  return {
    pages,
    done,
    met: left === 0,
    toPage: Math.min(book.currentPage + left, book.totalPages),
    overflow: beyond > 0 && following ? { pages: beyond, book: following } : null,
  };
}

/** Lists with a plan first, then the others with a next book, then the empty and the complete. */
export function homeOrder(lineups: Lineup[]): Lineup[] {
  const rank = (lineup: Lineup) => {
    if (readingQueue(lineup).length > 0) return activePlan(lineup) ? 0 : 1;
    return lineup.slots.length === 0 ? 2 : 3;
  };
  return [...lineups].sort((a, b) => rank(a) - rank(b));
}
