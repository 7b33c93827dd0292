import { diff } from '@/rules/change';
import type { ListDetails } from '@/rules/forms';
import type { List } from '@/rules/model';

import { readEntries, readList, readPlans } from './reads';
import type { Action } from './store';

export const createList =
  (details: ListDetails): Action =>
  async (_, now) => {
    const createdAt = now.stamp();
    const list = { ...details, id: now.newId(), createdAt, updatedAt: createdAt };
    return diff('lists', [], [{ ...list, activeOrder: 'mine' }]);
  };

export const updateList =
  (listId: string, fields: Partial<ListDetails & Pick<List, 'activeOrder'>>): Action =>
  async (reader, now) => {
    const list = await readList(reader, listId);
    if (diff('lists', [list], [{ ...list, ...fields }]).length === 0) return [];
    return diff('lists', [list], [{ ...list, ...fields, updatedAt: now.stamp() }]);
  };

/** Its books and their progress stay. */
export const deleteList =
  (listId: string): Action =>
  async (reader) => [
    ...diff('lists', [await readList(reader, listId)], []),
    ...diff('listEntries', await readEntries(reader, listId), []),
    ...diff('pacePlans', await readPlans(reader, listId), []),
  ];
