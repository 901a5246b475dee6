import type { CreditHistoryPage } from '@/types/billing';

import { expect, test, TestAccount } from '../support/fixtures';
import { prepareImport } from '../support/photo';
import { createBlankPhoto } from '../support/planPhoto';

const JOB_TIMEOUT = { timeout: 90_000 };

test(
  'a blank photo fails with its message and returns the credit',
  { tag: '@acceptance-6' },
  async ({ phone }) => {
    const account = await TestAccount.create({ tier: 'plus' });
    const jpeg = await createBlankPhoto(phone);
    await phone.signIn(account);
    await phone.getButton('Import a floor plan photo').tap();
    await prepareImport(phone, { jpeg }, 400);
    await phone.getButton('Create plan').tap();

    await expect(phone.getText('No plan found, try a straighter, brighter photo')).toBeVisible(JOB_TIMEOUT);
    await phone.getButton('Back').tap();
    await expect(phone.getButton('Plus · 20 credits')).toBeVisible();
    const { entries } = await account.request<CreditHistoryPage>('GET', '/billing/credits');
    expect(entries.map(({ reason }) => reason)).toEqual(['refund', 'photo_plan', 'monthly_grant']);
    expect(await account.listPlans()).toEqual([]);
  },
);
