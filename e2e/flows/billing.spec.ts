import type { BillingStatus } from '@/types/billing';

import { setPaymentOutcome } from '../support/billing';
import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function openPaywallAtPlanLimit(phone: Phone): Promise<TestAccount> {
  const account = await TestAccount.create();
  await account.createPlan('Flat');
  await phone.signIn(account);
  await expect(phone.getText('1 of 1 plan')).toBeVisible();
  await phone.getButton('New plan').tap();
  return account;
}

const getStatus = (account: TestAccount): Promise<BillingStatus> => account.request('GET', '/billing/status');

test(
  'after a downgrade one plan is editable, 24 are read-only and none is missing',
  { tag: '@acceptance-7' },
  async ({ phone }) => {
    const account = await TestAccount.create({ tier: 'starter' });
    for (let number = 1; number <= 25; number++) await account.createPlan(`Plan ${number}`);
    await account.setTier('free');
    // Tall enough for the list to mount every card.
    await phone.page.setViewportSize({ width: 390, height: 4200 });
    await phone.signIn(account);

    await expect(phone.page.getByTestId('plan-card')).toHaveCount(25);
    await expect(phone.getText('Read-only: over your plan limit')).toHaveCount(24);
    await expect(phone.getPlanCard('Plan 25')).not.toContainText('Read-only');
  },
);

test(
  'a free account is asked to subscribe before buying a credit pack',
  { tag: '@acceptance-11' },
  async ({ phone }) => {
    const account = await TestAccount.create();
    await phone.signIn(account);
    setPaymentOutcome(phone, 'success');

    await phone.getButton('Free · 0 credits').tap();
    await phone.getButton('Buy 10 credits for €2.99').tap();

    await expect(phone.getText('Subscribe first')).toBeVisible();
    expect((await getStatus(account)).credits.balance).toBe(0);
  },
);

test('subscribing at the plan limit continues to the new plan', async ({ phone }) => {
  const account = await openPaywallAtPlanLimit(phone);
  setPaymentOutcome(phone, 'success');

  await phone.getButton('Continue with Starter').tap();

  await expect(phone.getButton(/^Blank plan/)).toBeVisible();
  expect((await getStatus(account)).tier).toBe('starter');
});

test('a credit pack continues to the AI action that needed it', async ({ phone }) => {
  await phone.signIn(await TestAccount.create({ tier: 'starter' }));
  await phone.getButton('Import a floor plan photo').tap();
  await expect(phone.getText('Turn a photo into a plan')).toBeVisible();
  setPaymentOutcome(phone, 'success');

  await phone.getButton('Buy 10 credits for €2.99').tap();

  await expect(phone.getText('Uses 1 of your 10 credits')).toBeVisible();
});

test('a failed payment says so and changes nothing', async ({ phone }) => {
  const account = await openPaywallAtPlanLimit(phone);
  setPaymentOutcome(phone, 'failure');

  await phone.getButton('Continue with Starter').tap();

  await expect(phone.getText('The store couldn’t finish that')).toBeVisible();
  expect((await getStatus(account)).tier).toBe('free');
});

test('a pack paid for while the server is unreachable arrives after a restart', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  await phone.signIn(account);
  await phone.getButton('Plus · 20 credits').tap();
  await phone.page.route(`${API_URL}/billing/purchases`, (route) => route.abort());
  setPaymentOutcome(phone, 'success');

  await phone.getButton('Buy 50 credits for €11.99').tap();
  await expect(phone.getText('Your purchase is on its way')).toBeVisible();
  await phone.page.unroute(`${API_URL}/billing/purchases`);
  await phone.page.goto('/');

  await expect(phone.getButton('Plus · 70 credits')).toBeVisible();
});
