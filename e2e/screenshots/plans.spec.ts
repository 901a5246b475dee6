import { PLAN_TEMPLATES } from '@/domain/templates';

import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

const PLAN_NAMES = [
  'Studio',
  'Maple Street',
  'Lake house',
  'Ground-floor office on the corner of the old market square',
];

async function createAccountWithPlans(): Promise<TestAccount> {
  const account = await TestAccount.create({ tier: 'plus' });
  for (const [index, template] of [...PLAN_TEMPLATES.entries()].reverse())
    await account.createPlan(PLAN_NAMES[index], template.createPlan());
  return account;
}

test('intro', async ({ phone }) => {
  await phone.page.goto('/');
  await expect(phone.getButton('Next')).toBeVisible();
  await captureAllSizes(phone, 'intro-1');
  await phone.getButton('Next').tap();
  await captureScreenshot(phone, 'intro-2');
  await phone.getButton('Next').tap();
  await captureScreenshot(phone, 'intro-3');
});

test('no plans', async ({ phone }) => {
  await phone.signIn(await TestAccount.create());
  await expect(phone.getButton('Draw your first room')).toBeVisible();
  await captureAllSizes(phone, 'plans-empty');
  await phone.getButton('Draw your first room').tap();
  await captureAllSizes(phone, 'plans-new');
  await phone.getButton(/^A room by its measurements/).tap();
  await captureScreenshot(phone, 'plans-new-room');
});

test('plans and their actions', async ({ phone }) => {
  await phone.signIn(await createAccountWithPlans());
  await expect(phone.getPlanCard('Studio')).toBeVisible();
  await captureAllSizes(phone, 'plans');
  await phone.getField('Search plans').fill('garage');
  await captureScreenshot(phone, 'plans-no-match');
  await phone.getButton('Clear search').tap();
  await phone.getButton('Sort').tap();
  await captureScreenshot(phone, 'plans-sort');
  await phone.getButton('Close').tap();
  await phone.getButton('Options for Studio').tap();
  await captureScreenshot(phone, 'plans-menu');
  await phone.getButton('Rename').tap();
  await captureScreenshot(phone, 'plans-rename');
  await phone.getButton('Cancel').tap();
  await phone.getButton('Options for Studio').tap();
  await phone.getButton('Delete').tap();
  await captureScreenshot(phone, 'plans-delete');
  await phone.getButton('Delete').tap();
  await captureScreenshot(phone, 'plans-undo');
  await phone.getButton('Recently deleted').tap();
  await expect(phone.getButton('Restore Studio')).toBeVisible();
  await captureScreenshot(phone, 'plans-deleted');
  await phone.getButton('Restore Studio').tap();
  await expect(phone.getButton('Restore Studio')).toBeHidden();
  await captureScreenshot(phone, 'plans-deleted-empty');
  await phone.getButton('Back').tap();
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'plans-offline');
});

test('read-only plans', async ({ phone }) => {
  const account = await createAccountWithPlans();
  await account.setTier('free');
  await phone.signIn(account);
  await expect(phone.getPlanCard('Studio')).toBeVisible();
  await captureAllSizes(phone, 'plans-read-only');
});

test('loading and failing to load', async ({ phone }) => {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await phone.page.route(`${API_URL}/plans*`, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted failure.' } });
  });
  await phone.signIn(await TestAccount.create());
  await captureScreenshot(phone, 'plans-loading');
  failRequests();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'plans-error');
});
