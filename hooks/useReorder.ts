import { useState } from 'react';

import { moveEntry } from '@/actions/entries';
import { moved } from '@/rules/collections';
import type { Lineup } from '@/rules/model';

import { useSay } from './calendar';
import { useRun } from './useRun';

type Move = { basis: Lineup; shown: Lineup };

/** Shows a move at once, and puts the rows back if it cannot be saved. */
export function useReorder(saved: Lineup) {
  const run = useRun();
  const say = useSay();
  const [pending, setPending] = useState<Move | null>(null);
  // Held until the saved list itself changes, so that a dropped row never flashes back.
  const lineup = pending?.basis === saved ? pending.shown : saved;

  /** Resolves to whether the entry now stands there. */
  async function move(entryId: string, to: number): Promise<boolean> {
    const from = lineup.slots.findIndex(({ entry }) => entry.id === entryId);
    const slot = lineup.slots[from];
    if (!slot || from === to) return true;
    setPending({ basis: saved, shown: { ...lineup, slots: moved(lineup.slots, from, to) } });
    const message = `Moved “${slot.book.title}” to position ${say.number(to + 1)}`;
    const change = await run(moveEntry(saved.list.id, entryId, to), message);
    if (!change) setPending(null);
    return change !== null;
  }

  return { lineup, move };
}
