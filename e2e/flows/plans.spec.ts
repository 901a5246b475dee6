import { createTwoBedroomFlat } from '@/domain/templates';

import { expect, test, TestAccount } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function chooseFromMenu(phone: Phone, planName: string, choice: string): Promise<void> {
  await phone.getButton(`Options for ${planName}`).tap();
  await phone.getButton(choice).tap();
}

async function deletePlan(phone: Phone, planName: string): Promise<void> {
  await chooseFromMenu(phone, planName, 'Delete');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(phone.getPlanCard(planName)).toBeHidden();
}

test(
  'a free account lists its first plan and meets the Paywall at the second',
  { tag: '@acceptance-1' },
  async ({ phone }) => {
    const account = await TestAccount.create();
    await phone.signIn(account);

    await phone.getButton('Draw your first room').tap();
    await phone.getButton(/^Blank plan/).tap();
    await expect(phone.getButton('Undo')).toBeVisible();
    await phone.getButton('Back').tap();
    await expect(phone.page.getByTestId('plan-card')).toHaveCount(1);

    await phone.getButton('New plan').tap();
    await expect(phone.getText('Room for more plans')).toBeVisible();
    await expect(phone.getText('The free tier holds one plan.')).toBeVisible();
    expect(await account.listPlans()).toHaveLength(1);
  },
);

test('a template becomes a plan with its rooms on the server', async ({ phone }) => {
  const account = await TestAccount.create();
  await phone.signIn(account);

  await phone.getButton('Draw your first room').tap();
  await phone.getButton(/^Two-bedroom flat/).tap();
  await expect(phone.getText(/^Synced/)).toBeVisible();

  const [plan] = await account.listPlans();
  const { rooms } = await account.getPlanContent(plan.id);
  expect(rooms).toHaveLength(Object.keys(createTwoBedroomFlat().rooms).length);
});

test('a renamed plan keeps the name as typed', async ({ phone }) => {
  const account = await TestAccount.create();
  await account.createPlan('Flat');
  await phone.signIn(account);

  await chooseFromMenu(phone, 'Flat', 'Rename');
  await phone.getField('Plan name').fill('  <Mum’s> "flat" 🏠 ');
  await phone.getButton('Save').tap();

  await expect(phone.getPlanCard('<Mum’s> "flat" 🏠')).toBeVisible();
  await expect.poll(async () => (await account.listPlans())[0].name).toBe('<Mum’s> "flat" 🏠');
});

test('duplicating asks first and names the copy', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  await account.createPlan('Flat', createTwoBedroomFlat());
  await phone.signIn(account);

  await chooseFromMenu(phone, 'Flat', 'Duplicate');
  await expect(phone.getText('The copy will be called “Flat (copy)”.')).toBeVisible();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Duplicate' }).tap();

  await expect(phone.getPlanCard('Flat (copy)')).toBeVisible();
  await expect.poll(() => account.listPlans()).toHaveLength(2);
});

test('undo brings a deleted plan back under the same id', async ({ phone }) => {
  const account = await TestAccount.create();
  const planId = await account.createPlan('Flat');
  await phone.signIn(account);

  await deletePlan(phone, 'Flat');
  await phone.getButton('Undo').tap();

  await expect(phone.getPlanCard('Flat')).toBeVisible();
  await expect.poll(() => account.listPlans()).toMatchObject([{ id: planId }]);
});

test('Recently deleted restores a plan', async ({ phone }) => {
  const account = await TestAccount.create();
  await account.createPlan('Flat');
  await phone.signIn(account);

  await deletePlan(phone, 'Flat');
  await phone.getButton('Recently deleted').tap();
  await expect(phone.getText('30 days left')).toBeVisible();
  await phone.getButton('Restore Flat').tap();
  await expect(phone.getText('Nothing here')).toBeVisible();
  await phone.getButton('Back').tap();

  await expect(phone.getPlanCard('Flat')).toBeVisible();
});

test('search narrows the grid to matching names', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  for (const name of ['Café', 'Lake house', 'Office']) await account.createPlan(name);
  await phone.signIn(account);

  await phone.getField('Search plans').fill('cafe');

  await expect(phone.page.getByTestId('plan-card').filter({ visible: true })).toHaveText([/Café/]);
});
