import { groupBy } from './collections';
import type { ListType, Slot } from './model';
import { splitBySeries } from './order';
import { nameKey } from './text';

export type Hint =
  { kind: 'missing'; from: number; to: number } | { kind: 'duplicate' | 'early'; volume: number };

type Numbered = { slot: Slot; volume: number };

const numbered = (slots: Slot[]): Numbered[] =>
  slots.flatMap((slot) =>
    slot.book.seriesNumber === null ? [] : [{ slot, volume: slot.book.seriesNumber }],
  );

/** What looks wrong about the numbers, by entry id, for books in the order shown. */
export function orderHints(slots: Slot[], type: ListType): Map<string, Hint> {
  const hints = new Map<string, Hint>();
  const note = ({ slot }: Numbered, hint: Hint) => hints.set(slot.entry.id, hint);

  // Outside a series list, only a shared name makes books one series, and gaps are on purpose.
  const named = groupBy(slots, ({ book }) => nameKey(book.seriesName));
  named.delete('');
  for (const series of type === 'series' ? splitBySeries(slots) : named.values()) {
    const books = numbered(series);
    const mains = books.filter(({ slot }) => slot.book.role === 'main');

    if (type === 'series') {
      const present = new Set(books.map(({ volume }) => volume));
      let expected = 1;
      for (const main of [...mains].sort((a, b) => a.volume - b.volume)) {
        const to = Math.ceil(main.volume) - 1;
        while (expected <= to && present.has(expected)) expected++;
        if (expected <= to) note(main, { kind: 'missing', from: expected, to });
        expected = Math.floor(main.volume) + 1;
      }
    }

    let lowestLater = Infinity;
    for (const main of [...mains].reverse()) {
      if (main.volume > lowestLater) note(main, { kind: 'early', volume: lowestLater });
      else lowestLater = main.volume;
    }

    for (const twins of groupBy(books, ({ slot, volume }) => slot.book.role + volume).values()) {
      if (twins.length < 2) continue;
      for (const twin of twins) note(twin, { kind: 'duplicate', volume: twin.volume });
    }
  }
  return hints;
}
