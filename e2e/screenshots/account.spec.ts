import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import { renamePlan } from '../support/planMenu';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

test('Welcome', async ({ phone }) => {
  await phone.openWelcome();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  await captureAllSizes(phone, 'welcome');

  await phone.getField('E-mail').fill('nobody@example.com');
  await phone.getField('Password').fill('not the password');
  await phone.setServerReachable(false);
  await phone.getButton('Sign in').tap();
  await expect(phone.getText(/^We can’t reach/)).toBeVisible();
  await captureScreenshot(phone, 'welcome-offline');
  await phone.setServerReachable(true);

  await phone.getButton('Create an account').tap();
  await captureAllSizes(phone, 'register');
  await phone.getField('Password').fill('short');
  await phone.getButton('Create account').tap();
  await captureScreenshot(phone, 'register-errors');
});

test('password reset', async ({ phone }) => {
  const account = await TestAccount.create();
  await phone.openWelcome();
  await phone.getButton('Forgot password?').tap();
  await phone.getField('E-mail').fill(account.email);
  await captureScreenshot(phone, 'forgot-password');
  await phone.getButton('Send the link').tap();
  await expect(phone.getText('Check your inbox')).toBeVisible();
  await captureScreenshot(phone, 'forgot-password-sent');

  await phone.page.goto(`${API_URL}/reset-password#expired`);
  await captureScreenshot(phone, 'reset-password-page');
  await phone.page.goto('/reset-password?token=expired');
  await phone.getField('New password').fill('a new password');
  await captureScreenshot(phone, 'reset-password');
  await phone.getButton('Save and sign in').tap();
  await expect(phone.getButton('Get a new link')).toBeVisible();
  await captureScreenshot(phone, 'reset-password-expired');
});

test('Account', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus', displayName: 'Sam Rivera' });
  await phone.signIn(account);
  await phone.page.getByRole('tab', { name: 'Account' }).tap();
  await captureAllSizes(phone, 'account');

  await phone.getButton('Change name').tap();
  await captureScreenshot(phone, 'account-name');
  await phone.getButton('Cancel').tap();

  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreenshot(phone, 'account-end');
  await phone.getButton('Delete account').tap();
  await captureScreenshot(phone, 'account-delete');
  await phone.getButton('Keep my account').tap();

  await phone.getButton('Help').tap();
  await phone.getButton('Type an exact length').tap();
  await captureScreenshot(phone, 'help');
  await phone.getButton('Back').tap();

  for (const [label, name] of [
    ['Terms of use', 'terms'],
    ['Privacy', 'privacy'],
  ]) {
    await phone.getButton(label).tap();
    await captureScreenshot(phone, name);
    await phone.getButton('Back').tap();
  }

  await phone.getButton('Change password').tap();
  await phone.getField('Current password').fill('not the password');
  await phone.getField('New password').fill('a new password');
  await phone.getButton('Save password').tap();
  await expect(phone.getText('That isn’t your current password.')).toBeVisible();
  await captureScreenshot(phone, 'change-password');

  await account.request('POST', '/account/password', {
    currentPassword: account.password,
    newPassword: 'changed elsewhere',
  });
  await phone.page.goto('/');
  await expect(phone.getText('Please sign in again')).toBeVisible();
  await captureScreenshot(phone, 'welcome-expired');
});

test('Account with a long name, ready for offline use', async ({ phone }) => {
  const displayName = 'Maximiliane Featherstonehaugh-Cholmondeley Interior Studio';
  await phone.signIn(await TestAccount.create({ tier: 'professional', displayName }));
  await phone.page.getByRole('tab', { name: 'Account' }).tap();
  await expect(phone.getText('Ready for offline use')).toBeVisible();
  await captureScreenshot(phone, 'account-professional');
});

test('leaving with a pending edit or a subscription', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'professional' });
  await account.createPlan('Flat');
  await phone.page.route(`${API_URL}/billing/status`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), source: 'app_store', willRenew: true },
    });
  });
  await phone.signIn(account);
  await expect(phone.getPlanCard('Flat')).toBeVisible();
  await phone.setAirplaneMode(true);
  await renamePlan(phone, 'Flat', 'Maple Street');
  await phone.page.getByRole('tab', { name: 'Account' }).tap();

  await phone.getButton('Sign out').tap();
  await captureScreenshot(phone, 'account-sign-out');
  await phone.getButton('Stay signed in').tap();
  await phone.getButton('Delete account').tap();
  await captureAllSizes(phone, 'account-delete-subscriber');
});
