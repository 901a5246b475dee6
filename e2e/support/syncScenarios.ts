import type { ChangeSet } from '@/types/plan';
import type { PlanSyncResponse } from '@/types/sync';

import type { TestAccount } from './account';
import type { Phone } from './phone';

export const OFFLINE_EDIT_LIMIT = 50;

/** Saves `changes` through the API, as another device of the account would. */
export async function editElsewhere(
  account: TestAccount,
  planId: string,
  changes: Partial<ChangeSet>,
): Promise<void> {
  const { plan } = await account.request<PlanSyncResponse>('GET', `/plans/${planId}`);
  await account.request('PUT', `/plans/${planId}`, {
    deviceId: crypto.randomUUID(),
    baseVersion: plan.version,
    name: plan.name,
    operations: [
      {
        sequenceNumber: 1,
        changes: {
          walls: [],
          openings: [],
          rooms: [],
          items: [],
          deletedIds: [],
          restoredIds: [],
          ...changes,
        },
      },
    ],
  });
}

/** Undoes and redoes the last edit in turn. Each press is one queued operation. */
export async function toggleLastEdit(phone: Phone, pressCount: number): Promise<void> {
  for (let index = 0; index < pressCount; index++)
    await phone.getButton(index % 2 === 0 ? 'Undo' : 'Redo').tap();
}

/** From now on, every write to the preview's storage fails as on a full device. */
export async function fillStorage({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
}
