import { randomUUID } from 'node:crypto';

import { expect, test, TestAccount } from '../support/fixtures';
import { waitForResetLink } from '../support/outbox';
import type { Phone } from '../support/phone';
import { renamePlan } from '../support/planMenu';

const NEW_PASSWORD = 'a brand new password';

async function openAccountTab(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Account' }).tap();
}

async function submitSignIn(phone: Phone, email: string, password: string): Promise<void> {
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(password);
  await phone.getButton('Sign in').tap();
}

function getStorageKeys(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => Object.keys(localStorage));
}

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('a new account measures in feet and opens signed in without a server', async ({ phone }) => {
    await phone.openWelcome();
    await phone.getButton('Create an account').tap();
    await phone.getField('Name').fill('Ada Lovelace');
    await phone.getField('E-mail').fill(` Test-${randomUUID()}@Example.com `);
    await phone.getField('Password').fill(NEW_PASSWORD);
    await phone.getButton('Create account').tap();
    await expect(phone.getText('My Plans')).toBeVisible();

    await phone.setServerReachable(false);
    await phone.page.reload();
    await openAccountTab(phone);

    await expect(phone.getText('Ada Lovelace')).toBeVisible();
    await expect(phone.page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });
});

test('a name and units chosen offline reach the server', async ({ phone }) => {
  const account = await TestAccount.create();
  await phone.signIn(account);
  await openAccountTab(phone);

  await phone.setAirplaneMode(true);
  await phone.page.getByRole('radio', { name: 'Imperial' }).tap();
  await phone.getButton('Change name').tap();
  await phone.getField('Name').fill('Grace Hopper');
  await phone.getButton('Save').tap();
  await expect(phone.getText(/^We can’t reach Roomwright/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await phone.getButton('Save').tap();

  await expect
    .poll(() => account.request('GET', '/account'))
    .toMatchObject({ units: 'imperial', displayName: 'Grace Hopper' });
});

test('the mailed link resets a forgotten password, once', async ({ phone }) => {
  const account = await TestAccount.create();
  await phone.openWelcome();
  await phone.getField('E-mail').fill(account.email);
  await phone.getButton('Forgot password?').tap();
  await phone.getButton('Send the link').tap();
  await expect(phone.getText('Check your inbox')).toBeVisible();

  await phone.page.goto(await waitForResetLink(account.email));
  const appLink = await phone.page.getByRole('link', { name: 'Open Roomwright' }).getAttribute('href');
  const previewPath = appLink!.replace('roomwright://', '/');
  await phone.page.goto(previewPath);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save and sign in').tap();
  await expect(phone.getText('My Plans')).toBeVisible();

  await phone.page.goto(previewPath);
  await phone.getField('New password').fill('yet another password');
  await phone.getButton('Save and sign in').tap();
  await phone.getButton('Get a new link').tap();
  await expect(phone.getButton('Send the link')).toBeVisible();
});

test('a password change returns the other device to Welcome with the reason', async ({
  phone,
  createPhone,
}) => {
  const account = await TestAccount.create();
  const otherPhone = await createPhone();
  await otherPhone.signIn(account);
  await phone.signIn(account);

  await openAccountTab(phone);
  await phone.getButton('Change password').tap();
  await phone.getField('Current password').fill(account.password);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save password').tap();
  await expect(phone.getText('Your new password is saved.')).toBeVisible();

  await otherPhone.page.reload();
  await expect(otherPhone.getText('Please sign in again')).toBeVisible();
  await otherPhone.getField('Password').fill(NEW_PASSWORD);
  await otherPhone.getButton('Sign in').tap();
  await expect(otherPhone.getText('My Plans')).toBeVisible();
});

test('an edit that was pending at a forced sign-out syncs after the next sign-in', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'professional' });
  await account.createPlan('Flat');
  await phone.signIn(account);
  await openAccountTab(phone);
  await expect(phone.getText('Ready for offline use')).toBeVisible();
  await phone.page.getByRole('tab', { name: 'Plans' }).tap();
  await phone.setAirplaneMode(true);
  await renamePlan(phone, 'Flat', 'Maple Street');

  await account.request('POST', '/account/password', {
    currentPassword: account.password,
    newPassword: NEW_PASSWORD,
  });
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Please sign in again')).toBeVisible();
  await submitSignIn(phone, account.email, NEW_PASSWORD);

  await expect.poll(() => account.listPlans()).toMatchObject([{ name: 'Maple Street' }]);
});

test('the next account on a device sees none of the previous one’s plans', async ({ phone }) => {
  const [first, second] = await Promise.all([TestAccount.create(), TestAccount.create()]);
  await first.createPlan('Private flat');
  await second.createPlan('Second flat');
  await phone.signIn(first);
  await expect(phone.getPlanCard('Private flat')).toBeVisible();

  await openAccountTab(phone);
  await phone.getButton('Sign out').tap();
  await submitSignIn(phone, second.email, second.password);

  await expect(phone.getPlanCard('Second flat')).toBeVisible();
  await expect(phone.getPlanCard('Private flat')).toHaveCount(0);
});

test('deleting the account erases it from the server and the device', async ({ phone }) => {
  const account = await TestAccount.create();
  await account.createPlan('Old flat');
  await phone.signIn(account);
  await expect.poll(() => getStorageKeys(phone)).toContainEqual(expect.stringMatching(/^account\//));

  await openAccountTab(phone);
  await phone.getButton('Delete account').tap();
  await phone.getButton('Delete everything').tap();
  await expect(phone.getText('Your account and its plans were deleted.')).toBeVisible();

  await expect
    .poll(() => getStorageKeys(phone))
    .not.toContainEqual(expect.stringMatching(/^account\/|session/));
  await submitSignIn(phone, account.email, account.password);
  await expect(phone.getText(/^That e-mail and password don’t match/)).toBeVisible();
});

test('Google signs in to an account that has no password to change', async ({ phone }) => {
  await phone.openWelcome();
  await phone.getButton('Continue with Google').tap();
  await openAccountTab(phone);

  await expect(phone.getText('google@example.com')).toBeVisible();
  await expect(phone.getButton('Change password')).toHaveCount(0);
});
