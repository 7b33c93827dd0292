import { diff } from '@/rules/change';
import type { Pace } from '@/rules/forms';

import { readPlans } from './reads';
import type { Action } from './store';

/** A list has one plan, so saving again replaces it. */
export const savePlan =
  (listId: string, pace: Pace): Action =>
  async (reader, now) => {
    const plans = await readPlans(reader, listId);
    const id = plans[0]?.id ?? now.newId();
    return diff('pacePlans', plans, [
      { ...pace, id, listId, active: true, updatedAt: now.stamp() },
    ]);
  };

export const switchPlan =
  (listId: string, active: boolean): Action =>
  async (reader, now) => {
    const plans = await readPlans(reader, listId);
    const switched = plans.map((plan) => ({ ...plan, active, updatedAt: now.stamp() }));
    return diff('pacePlans', plans, switched);
  };

export const removePlan =
  (listId: string): Action =>
  async (reader) =>
    diff('pacePlans', await readPlans(reader, listId), []);
