import { addDays as addToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. It has no zone, and two of them compare as text. */
export type Day = string;

const LAST_DAY: Day = '9999-12-31';

export const dayOf = (date: Date): Day => formatISO(date, { representation: 'date' });

// `new Date('2027-01-06')` is midnight UTC, which is still the 5th west of Greenwich.
export const dateOf = (day: Day): Date => parseISO(`${day}T12:00`);

/** Stops at the year 9999, past which days would no longer compare as text. */
export function addDays(day: Day, count: number): Day {
  const date = addToDate(dateOf(day), count);
  return date.getFullYear() <= 9999 ? dayOf(date) : LAST_DAY;
}

/** Days from `first` to `last`, both counted: 1 for the same day, 0 or less once it has passed. */
export const daySpan = (first: Day, last: Day): number =>
  differenceInCalendarDays(dateOf(last), dateOf(first)) + 1;

/** The date of the `count`th day, where today is the first. */
export const nthDay = (today: Day, count: number): Day => addDays(today, count - 1);

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const monthOf = (day: Day): number => Number(day.slice(5, 7));

/** `weekStart` is ISO: 1 is Monday, 7 is Sunday. */
export const startOfWeek = (day: Day, weekStart: number): Day =>
  addDays(day, -((dateOf(day).getDay() - weekStart + 7) % 7));
