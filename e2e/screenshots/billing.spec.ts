import { expect, test, TestAccount } from '../support/fixtures';
import { captureAllSizes, captureScreenshot, captureSmallWithLargeText } from '../support/screenshots';

test('Paywall on the free tier', async ({ phone }) => {
  const account = await TestAccount.create();
  await account.createPlan('Flat');
  await phone.signIn(account);
  await expect(phone.getText('1 of 1 plan')).toBeVisible();
  await phone.getButton('New plan').tap();
  await expect(phone.getButton('Continue with Starter')).toBeVisible();
  await captureAllSizes(phone, 'paywall');
  await phone.getButton('Buy 10 credits for €2.99').tap();
  await expect(phone.getText('Subscribe first')).toBeVisible();
  await captureScreenshot(phone, 'paywall-subscribe-first');
});

test('Paywall before an AI action', async ({ phone }) => {
  await phone.signIn(await TestAccount.create());
  await captureSmallWithLargeText(phone, 'plans-empty');
  await phone.getButton('Import a floor plan photo').tap();
  await expect(phone.getButton('Continue with Plus')).toBeVisible();
  await captureScreenshot(phone, 'paywall-photo-plan');
  await phone.getButton('Close').tap();
  await phone.page.getByRole('tab', { name: 'Gallery' }).tap();
  await phone.getButton('New rendering').tap();
  await expect(phone.getButton('Continue with Plus')).toBeVisible();
  await captureAllSizes(phone, 'paywall-render');
});

test('Paywall offline', async ({ phone }) => {
  await phone.signIn(await TestAccount.create());
  await expect(phone.getButton('Free · 0 credits')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.getButton('Free · 0 credits').tap();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'paywall-offline');
});

test('Paywall with no store', async ({ phone }) => {
  await phone.page.addInitScript(() => localStorage.setItem('dev/disconnectStore', 'true'));
  await phone.signIn(await TestAccount.create());
  await phone.getButton('Free · 0 credits').tap();
  await expect(phone.getText('Purchases aren’t available')).toBeVisible();
  await captureScreenshot(phone, 'paywall-unavailable');
});

test('credits', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  await account.runOperatorCommand('grant-credits', '10');
  await phone.signIn(account);
  await phone.page.getByRole('tab', { name: 'Account' }).tap();
  await phone.getButton(/^AI credits/).tap();
  await expect(phone.getButton('Continue with Professional')).toBeVisible();
  await captureScreenshot(phone, 'paywall-credits');
  await phone.getButton('Close').tap();
  await phone.getButton('Credit history').tap();
  await expect(phone.getText('Monthly credits')).toBeVisible();
  await captureScreenshot(phone, 'credit-history');
});
