import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** From My Plans. */
export async function renamePlan(phone: Phone, name: string, newName: string): Promise<void> {
  await phone.getButton(`Options for ${name}`).tap();
  await phone.getButton('Rename').tap();
  await phone.getField('Plan name').fill(newName);
  await phone.getButton('Save').tap();
  await expect(phone.getPlanCard(newName)).toBeVisible();
}
