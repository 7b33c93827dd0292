import type { Day } from './days';
import { orderHints, type Hint } from './hints';
import type { Lineup, Slot } from './model';
import { nextBook } from './next';
import { activeSlots, recommendedOrder, type Placed, type Reason } from './order';
import { savedForecast } from './pace';
import { sortBooks, type SortKey } from './sorting';
import { isOpen } from './status';

/** One row of a reading path. */
export type Step = {
  slot: Slot;
  index: number;
  isNext: boolean;
  reason: Reason | undefined;
  heading: Placed['heading'];
  hint: Hint | undefined;
  /** The day it ends on, where today is day 1. */
  day: number | undefined;
  late: boolean;
  /** Whether this book or one above it is still to be read. Never in a sorted view. */
  behind: boolean;
};

export type Path = {
  steps: Step[];
  /** The deadline falls just before the step at `index`, which may be one past the last. */
  deadline: { date: Day; index: number } | null;
};

/** A sort changes only what is shown: Next up and the dates still follow the active order. */
export function readingPath(lineup: Lineup, sort: SortKey | null, today: Day): Path {
  const { list } = lineup;
  const active = activeSlots(lineup);
  const slots = sort ? sortBooks(active, [sort], (slot) => slot.book, 'keep') : active;
  const placed = !sort && list.activeOrder === 'recommended' ? recommendedOrder(lineup) : [];
  const hints = sort ? null : orderHints(slots, list.type);
  const next = nextBook(lineup);
  const outlook = savedForecast(lineup, today);
  const days = new Map(outlook?.milestones.map(({ book, day }) => [book, day]));
  const daysAllowed = outlook?.daysAllowed ?? Infinity;

  let deadlineIndex = -1;
  let behind = false;
  const steps = slots.map((slot, index): Step => {
    const day = days.get(slot.book);
    const late = day !== undefined && day > daysAllowed;
    if (day !== undefined && !late) deadlineIndex = index + 1;
    else if (late && deadlineIndex < 0) deadlineIndex = index;
    behind ||= !sort && isOpen(slot.book);
    return {
      slot,
      index,
      isNext: slot.book === next,
      reason: placed[index]?.reason,
      heading: placed[index]?.heading,
      hint: hints?.get(slot.entry.id),
      day,
      late,
      behind,
    };
  });
  const date = sort || deadlineIndex < 0 ? null : outlook?.deadline;
  return { steps, deadline: date ? { date, index: deadlineIndex } : null };
}

/** The ids of the books still to be read, down to and including an entry. */
export const unreadThrough = (steps: Step[], entryId: string): string[] =>
  steps
    .slice(0, steps.findIndex(({ slot }) => slot.entry.id === entryId) + 1)
    .flatMap(({ slot: { book } }) => (isOpen(book) ? book.id : []));

/** Whether two steps would be shown alike. */
export const sameStep = ({ slot: a, ...old }: Step, { slot: b, ...next }: Step): boolean =>
  a.book === b.book && a.entry.id === b.entry.id && JSON.stringify(old) === JSON.stringify(next);
