import { useState } from 'react';

import { moveEntry } from '@/actions/entries';
import { updateList } from '@/actions/lists';
import type { Action } from '@/actions/store';
import { moved } from '@/rules/collections';
import type { Lineup, Order } from '@/rules/model';

import { useSay } from './calendar';
import { useRun } from './useRun';

/** Shows a new order at once, and puts the rows back if it cannot be saved. */
export function useReorder(saved: Lineup) {
  const run = useRun();
  const say = useSay();
  const [pending, setPending] = useState<{ basis: Lineup; shown: Lineup } | null>(null);
  // Held until the saved list itself changes, so that a dropped row never flashes back.
  const lineup = pending?.basis === saved ? pending.shown : saved;
  const { list, slots } = lineup;

  async function showAndSave(shown: Lineup, action: Action, message?: string): Promise<boolean> {
    setPending({ basis: saved, shown });
    const change = await run(action, message);
    if (!change) setPending(null);
    return change !== null;
  }

  /** Resolves to whether the entry now stands there. */
  async function move(entryId: string, to: number): Promise<boolean> {
    const from = slots.findIndex(({ entry }) => entry.id === entryId);
    const slot = slots[from];
    if (!slot || from === to) return true;
    return showAndSave(
      { ...lineup, slots: moved(slots, from, to) },
      moveEntry(list.id, entryId, to),
      `Moved “${slot.book.title}” to position ${say.number(to + 1)}`,
    );
  }

  const switchOrder = (activeOrder: Order) =>
    showAndSave(
      { ...lineup, list: { ...list, activeOrder } },
      updateList(list.id, { activeOrder }),
    );

  return { lineup, move, switchOrder };
}
