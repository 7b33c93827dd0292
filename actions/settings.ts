import { diff } from '@/rules/change';
import type { Settings } from '@/rules/model';

import type { Action } from './store';

export const updateSettings =
  (fields: Partial<Omit<Settings, 'id' | 'schemaVersion'>>): Action =>
  async (reader) => {
    const rows = await reader.find('settings');
    const updated = rows.map((row) => ({ ...row, ...fields }));
    return diff('settings', rows, updated);
  };
