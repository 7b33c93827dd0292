import { diff } from '@/rules/change';
import { moved, renumber } from '@/rules/collections';
import type { ListEntry } from '@/rules/model';

import { updateList } from './lists';
import { readEntries } from './reads';
import type { Action } from './store';

/** Saves a list's entries as the rule arranges them, numbered from 0. */
export const arrange =
  (listId: string, rule: (entries: ListEntry[]) => ListEntry[]): Action =>
  async (reader) => {
    const entries = await readEntries(reader, listId);
    return diff('listEntries', entries, renumber(rule(entries)));
  };

export const moveEntry = (listId: string, entryId: string, to: number): Action =>
  arrange(listId, (entries) => {
    const from = entries.findIndex((entry) => entry.id === entryId);
    return from < 0 ? entries : moved(entries, from, to);
  });

export const removeEntry = (listId: string, entryId: string): Action =>
  arrange(listId, (entries) => entries.filter((entry) => entry.id !== entryId));

/** Makes the order shown My order, and switches to it. */
export const adoptOrder =
  (listId: string, entryIds: string[]): Action =>
  async (reader, now) => {
    const places = new Map(entryIds.map((id, place) => [id, place]));
    const placeOf = (entry: ListEntry) => places.get(entry.id) ?? entryIds.length;
    const sorted = arrange(listId, (entries) =>
      [...entries].sort((a, b) => placeOf(a) - placeOf(b)),
    );
    return [
      ...(await sorted(reader, now)),
      ...(await updateList(listId, { activeOrder: 'mine' })(reader, now)),
    ];
  };
