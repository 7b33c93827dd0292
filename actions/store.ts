import { diff, invert, type Change } from '@/rules/change';
import { conflict, footprint, type Footprint } from '@/rules/conflicts';
import { dayOf } from '@/rules/days';
import { TABLES, type Moment, type Tables } from '@/rules/model';
import { Refusal } from '@/rules/refusal';
import { createQueue } from '@/storage/queue';
import type { Reader, Repository } from '@/storage/repository';

/** Reads what it needs, calls a rule, and returns what to save. */
export type Action = (reader: Reader, now: Moment) => Promise<Change>;

type World = { clock: () => Date; newId: () => string };

export type Store = ReturnType<typeof createStore>;

/** The one way to change the data: an action is one transaction, and its undo is another. */
export function createStore(repository: Repository, { clock, newId }: World) {
  const enqueue = createQueue();
  const listeners = new Set<(change: Change) => void>();
  const undoable = new Map<Change, Footprint>();
  let lastStamp = 0;

  function stamp() {
    lastStamp = Math.max(lastStamp + 1, clock().getTime());
    return new Date(lastStamp).toISOString();
  }

  const commit = (action: Action, keepForUndo: boolean): Promise<Change> =>
    enqueue(async () => {
      const change = await repository.write(async (transaction) => {
        const edits = await action(transaction, { today: dayOf(clock()), stamp, newId });
        await transaction.apply(edits);
        return edits;
      });
      if (change.length === 0) return change;
      const touched = footprint(change);
      for (const [earlier, relied] of undoable) {
        if (conflict(relied, touched)) undoable.delete(earlier);
      }
      if (keepForUndo) undoable.set(change, touched);
      for (const listener of listeners) listener(change);
      return change;
    });

  return {
    repository,

    run: (action: Action) => commit(action, false),

    /** The result can be undone until it is released or a later write conflicts with it. */
    runUndoable: (action: Action) => commit(action, true),

    canUndo: (change: Change) => undoable.has(change),

    release: (change: Change) => void enqueue(async () => undoable.delete(change)),

    undo: (change: Change) =>
      commit(async () => {
        if (!undoable.has(change)) throw new Refusal('That can no longer be undone.');
        return invert(change);
      }, false),

    /** Listeners are not told: whoever replaces the data also drops what was read from it. */
    replaceAll: (tables: Tables) =>
      enqueue(async () => {
        await repository.write(async (transaction) => {
          await transaction.clear();
          await transaction.apply(TABLES.flatMap((table) => diff(table, [], tables[table])));
        });
        undoable.clear();
      }),

    /** Calls the listener after each saved change. Returns the way to stop. */
    subscribe(listener: (change: Change) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
