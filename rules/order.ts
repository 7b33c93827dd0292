import { cached, comparePlain, groupBy } from './collections';
import type { Book, Lineup, ListType, Slot } from './model';
import { sortBooks } from './sorting';
import { nameKey } from './text';

/** Why a book stands where it does. `volume` is the main volume that it is placed against. */
export type Reason =
  { kind: 'main' | 'unnumbered' | 'theme' } | { kind: 'before' | 'after'; volume: number | null };

export type Placed = { slot: Slot; reason: Reason; heading?: { series: string | null } };

const NO_NUMBER = Number.MAX_SAFE_INTEGER;

const byNumber = ({ book: a }: Slot, { book: b }: Slot): number =>
  (a.seriesNumber ?? NO_NUMBER) - (b.seriesNumber ?? NO_NUMBER) ||
  comparePlain(a.createdAt, b.createdAt) ||
  comparePlain(a.id, b.id);

function orderSeries(slots: Slot[]): Placed[] {
  const sorted = [...slots].sort(byNumber);
  const pick = (role: Book['role'], numbered: boolean) =>
    sorted.filter(({ book }) => book.role === role && (book.seriesNumber !== null) === numbered);
  const mains = pick('main', true);
  const sides = pick('side', true);
  const opening: Reason = { kind: 'before', volume: mains[0]?.book.seriesNumber ?? null };

  const placed: Placed[] = [];
  const place = (group: Slot[], reason: Reason) => {
    for (const slot of group) placed.push({ slot, reason });
  };
  place([...pick('prequel', true), ...pick('prequel', false)], opening);

  let sideReason: Reason = opening;
  let waiting = 0;
  for (const main of mains) {
    const volume = main.book.seriesNumber ?? 0;
    // "Next lower" is strict, so side story 2 comes before main volume 2.
    for (let side; (side = sides[waiting]) && (side.book.seriesNumber ?? 0) <= volume; waiting++) {
      placed.push({ slot: side, reason: sideReason });
    }
    placed.push({ slot: main, reason: { kind: 'main' } });
    sideReason = { kind: 'after', volume };
  }
  place(sides.slice(waiting), sideReason);
  place([...pick('main', false), ...pick('side', false)], { kind: 'unnumbered' });
  return placed;
}

/** A list is one series unless its main volumes name two or more. Books with no name come last. */
export function splitBySeries(slots: Slot[]): Slot[][] {
  const groups = groupBy(slots, ({ book }) => nameKey(book.seriesName));
  const nameless = groups.get('');
  groups.delete('');
  const named = [...groups.values()];
  const withMain = named.filter((group) => group.some(({ book }) => book.role === 'main'));
  if (withMain.length < 2) return [slots];
  return nameless ? [...named, nameless] : named;
}

export function recommend(slots: Slot[], type: ListType): Placed[] {
  if (type === 'theme') {
    const sorted = sortBooks(slots, ['priority', 'difficulty', 'series'], (slot) => slot.book);
    return sorted.map((slot) => ({ slot, reason: { kind: 'theme' } }));
  }
  const series = splitBySeries(slots);
  return series.flatMap((group) => {
    const placed = orderSeries(group);
    const [first] = placed;
    if (first && series.length > 1) {
      first.heading = { series: first.slot.book.seriesName?.trim() || null };
    }
    return placed;
  });
}

export const recommendedOrder = cached(({ slots, list }: Lineup) => recommend(slots, list.type));

/** The order that Home, Next up, finish dates and exports follow. */
export const activeSlots = cached((lineup: Lineup): Slot[] =>
  lineup.list.activeOrder === 'mine'
    ? lineup.slots
    : recommendedOrder(lineup).map(({ slot }) => slot),
);

/** The books that a new one would follow in each order; null when it would come first. */
export function landing(lineup: Lineup, book: Book): Record<'mine' | 'recommended', Book | null> {
  const { list, slots } = lineup;
  const entry = { id: book.id, listId: list.id, bookId: book.id, position: slots.length };
  const placed = recommend([...slots, { entry, book }], list.type);
  const index = placed.findIndex(({ slot }) => slot.book === book);
  return { mine: slots.at(-1)?.book ?? null, recommended: placed[index - 1]?.slot.book ?? null };
}
