import { daySpan, type Day } from './days';
import type { Pace } from './forms';
import type { Book, Lineup } from './model';
import { listProgress, readingQueue } from './next';
import { pagesLeft } from './status';

/** Pages a day to be done by the target; null once it has passed. */
export function requiredRate(pages: number, target: Day, today: Day): number | null {
  const daysLeft = daySpan(today, target);
  return daysLeft < 1 ? null : Math.ceil(pages / daysLeft);
}

/** The pages a day that a pace asks for; null once its target has passed. */
export const paceRate = (pace: Pace, pages: number, today: Day): number | null =>
  pace.mode === 'targetDate' && pace.targetDate !== null
    ? requiredRate(pages, pace.targetDate, today)
    : pace.dailyPages;

/** How many days the pages take, today included. */
export const daysNeeded = (pages: number, rate: number): number =>
  pages === 0 ? 1 : Math.ceil(pages / rate);

/** `day` counts from today, which is day 1. */
export type Milestone = { book: Book; day: number };

/** From the running total, so a day that ends one book goes on into the next. */
export function milestones(lineup: Lineup, rate: number): Milestone[] {
  let pages = 0;
  return readingQueue(lineup).map((book) => {
    pages += pagesLeft(book);
    return { book, day: daysNeeded(pages, rate) };
  });
}

export const activePlan = ({ plan }: Lineup) => (plan?.active ? plan : null);

/** The date to be done by: the pace's own target, or else the list's. */
export const deadlineOf = ({ list }: Lineup, pace: Pace | null): Day | null =>
  pace?.mode === 'targetDate' ? pace.targetDate : list.targetDate;

export type Forecast = {
  rate: number;
  /** Days until the list is done. */
  days: number;
  milestones: Milestone[];
  deadline: Day | null;
  /** The deadline as a day count, like `days`. Infinite when there is none. */
  daysAllowed: number;
  daysLate: number;
};

/** Null when the pace's target has passed. */
export function forecast(lineup: Lineup, pace: Pace, today: Day): Forecast | null {
  const { remaining } = listProgress(lineup);
  const rate = paceRate(pace, remaining, today);
  if (rate === null) return null;
  const days = daysNeeded(remaining, rate);
  const deadline = deadlineOf(lineup, pace);
  const daysAllowed = deadline === null ? Infinity : daySpan(today, deadline);
  const daysLate = remaining === 0 ? 0 : Math.max(0, days - daysAllowed);
  return { rate, days, milestones: milestones(lineup, rate), deadline, daysAllowed, daysLate };
}

export function savedForecast(lineup: Lineup, today: Day): Forecast | null {
  const plan = activePlan(lineup);
  return plan && forecast(lineup, plan, today);
}

/** A list that is done has not missed its target. */
export function targetPassed(lineup: Lineup, today: Day): boolean {
  const plan = activePlan(lineup);
  const { remaining } = listProgress(lineup);
  return plan !== null && remaining > 0 && paceRate(plan, remaining, today) === null;
}
