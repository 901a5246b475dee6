import { createRoomPlan } from '@/domain/sync/testing/fixtures';
import { createTwoBedroomFlat } from '@/domain/templates';

import { Editor } from '../support/editor';
import { expect, test, TestAccount } from '../support/fixtures';
import { observeRenderers, SceneView } from '../support/scene';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';
import { createLink, createSharedPlan, getPresence, openLink } from '../support/sharing';

const LONG_NAME = 'The Old Rectory, second floor and the attic conversion';

test('the Share sheet', async ({ phone }) => {
  const { owner, planId } = await createSharedPlan(createTwoBedroomFlat(), 'edit');
  await createLink(owner, planId, 'view');
  await phone.signIn(owner);
  await phone.openPlan('Maple Street');
  await phone.getButton('Share').tap();
  await expect(phone.page.getByTestId('link-row')).toHaveCount(2);
  await captureAllSizes(phone, 'share-sheet');

  await phone.getButton('Revoke edit link').tap();
  await captureScreenshot(phone, 'share-revoke');
  await phone.getButton('Cancel').tap();
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'share-offline');

  await owner.setTier('free');
  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^New links need/)).toBeVisible();
  await captureScreenshot(phone, 'share-locked');

  await phone.getButton('Close').tap();
  await phone.page.route('**/links', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await phone.page.reload();
  await phone.getButton('Share').tap();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'share-error');
});

test('the Share sheet while links load, and before the plan has synced', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'professional' });
  await account.createPlan('Maple Street', createRoomPlan());
  await phone.signIn(account);
  await phone.page.route('**/links', () => undefined);
  await phone.openPlan('Maple Street');
  await phone.getButton('Share').tap();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading links' })).toBeVisible();
  await captureScreenshot(phone, 'share-loading');
  await phone.getButton('Close').tap();
  await phone.getButton('Back').tap();

  await phone.page.route('**/plans/*', (route) =>
    route.request().method() === 'PUT' ? undefined : route.fallback(),
  );
  await phone.getButton('New plan').tap();
  await phone.getButton(/^Blank plan/).tap();
  await phone.getButton('Share').tap();
  await expect(phone.getText(/^This plan is only on this device/)).toBeVisible();
  await captureScreenshot(phone, 'share-unsynced');
});

test('the viewer', async ({ phone }) => {
  const { owner, planId, link } = await createSharedPlan(createTwoBedroomFlat(), 'view');
  const scene = new SceneView(phone);
  await observeRenderers(phone.page);
  await openLink(phone, link);
  await scene.waitUntilIdle();
  await captureScreenshot(phone, 'shared-plan');
  await scene.selectMode('Walk');
  await captureScreenshot(phone, 'shared-plan-walk');
  await phone.page.getByRole('tab', { name: '2D' }).tap();
  await captureAllSizes(phone, 'shared-plan-2d');
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'shared-plan-offline');
  await phone.setAirplaneMode(false);

  await owner.request('DELETE', `/plans/${planId}`);
  await expect(phone.getText('This link is no longer active')).toBeVisible();
  await captureScreenshot(phone, 'shared-plan-revoked');
});

test('a collaborator', async ({ phone, createPhone }) => {
  const { owner, link } = await createSharedPlan(createRoomPlan(), 'edit', LONG_NAME);
  const collaborator = await TestAccount.create({ displayName: 'Sam' });
  await collaborator.createPlan('My flat', createTwoBedroomFlat());
  const ownerPhone = await createPhone();
  await ownerPhone.signIn(owner);
  await ownerPhone.openPlan(LONG_NAME);

  await openLink(phone, link);
  await expect(getPresence(phone)).toContainText('Alex is here');
  await captureAllSizes(phone, 'invitation');
  await phone.getButton('Join').tap();
  await captureAllSizes(phone, 'invitation-join');
  await phone.getButton('Sign in').tap();
  await phone.getField('E-mail').fill(collaborator.email);
  await phone.getField('Password').fill(collaborator.password);
  await phone.getButton('Sign in').tap();
  await expect(getPresence(phone)).toContainText('Alex is here');
  await captureAllSizes(phone, 'together');
  await phone.getButton('Share').tap();
  await captureScreenshot(phone, 'share-collaborator');
  await phone.getButton('Close').tap();

  await phone.getButton('Back').tap();
  await captureAllSizes(phone, 'plans-shared');
  await phone.getButton(`Options for ${LONG_NAME}`).tap();
  await captureScreenshot(phone, 'plans-shared-menu');
  await phone.getButton('Close').tap();

  await phone.openPlan(LONG_NAME);
  await phone.setAirplaneMode(true);
  await new Editor(phone).drag([150, 400], [150, 300]);
  await owner.request('DELETE', `/links/${link.token}`);
  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Save as a copy')).toBeVisible();
  await captureScreenshot(phone, 'together-revoked');
});
