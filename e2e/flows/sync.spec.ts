import { createRoomPlan } from '@/domain/sync/testing/fixtures';

import type { TestAccount } from '../support/account';
import { Editor, openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fillStorage, OFFLINE_EDIT_LIMIT, toggleLastEdit } from '../support/syncScenarios';

const PLAN_NAME = 'Maple Street';

function getBadge(phone: Phone) {
  return phone.page.getByTestId('sync-badge').filter({ visible: true });
}

async function openRoom(phone: Phone, tier: 'free' | 'starter' | 'professional') {
  const opened = await openEditor(phone, { tier, plan: createRoomPlan() });
  await opened.editor.selectTool('select');
  return opened;
}

function moveBottomWallUp(editor: Editor): Promise<void> {
  return editor.drag([150, 400], [150, 300]);
}

async function getStoredWall(account: TestAccount, planId: string, wallId: string) {
  return (await account.getPlanContent(planId)).walls.find(({ id }) => id === wallId);
}

async function expectBottomWallMoved(account: TestAccount, planId: string): Promise<void> {
  await expect.poll(async () => (await getStoredWall(account, planId, 'bottom'))?.y1).toBeLessThan(350);
}

test(
  'a wall moved in airplane mode is pending, then synced with no copy',
  { tag: '@acceptance-8' },
  async ({ phone }) => {
    const { editor, account, planId } = await openRoom(phone, 'professional');
    await phone.setAirplaneMode(true);
    await moveBottomWallUp(editor);
    await expect(getBadge(phone)).toContainText('Pending');
    expect((await getStoredWall(account, planId, 'bottom'))?.y1).toBe(400);

    await phone.setAirplaneMode(false);
    await expect(getBadge(phone)).toContainText('Synced');
    await expectBottomWallMoved(account, planId);
    expect(await account.listPlans()).toHaveLength(1);
    await phone.getButton('Back').tap();
    await expect(phone.page.getByTestId('plan-card')).toHaveCount(1);
  },
);

test('the app reopens with no server, shows the unsent edit and sends it later', async ({ phone }) => {
  const { editor, account, planId } = await openRoom(phone, 'free');
  await phone.setServerReachable(false);
  await moveBottomWallUp(editor);
  await expect(getBadge(phone)).toContainText('Pending');
  const editedBadgeText = await getBadge(phone).innerText();

  await phone.page.goto('/');
  await expect(phone.getPlanCard(PLAN_NAME)).toContainText('Pending');
  await phone.openPlan(PLAN_NAME);
  // The badge holds the floor area too.
  await expect(getBadge(phone)).toHaveText(editedBadgeText, { useInnerText: true });

  await phone.setServerReachable(true);
  await expect(getBadge(phone)).toContainText('Synced', { timeout: 45_000 });
  await expectBottomWallMoved(account, planId);
});

test('edits of two devices are merged, with a conflict until it is reviewed', async ({
  phone,
  createPhone,
}) => {
  const { editor, account, planId } = await openRoom(phone, 'starter');
  await phone.setAirplaneMode(true);
  await moveBottomWallUp(editor);

  const otherPhone = await createPhone();
  await otherPhone.signIn(account);
  await otherPhone.openPlan(PLAN_NAME);
  const otherEditor = new Editor(otherPhone);
  await otherEditor.selectTool('window');
  await otherEditor.tapAt([150, 0]);
  await expect.poll(async () => (await account.getPlanContent(planId)).openings).toHaveLength(2);

  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('conflict-notice')).toContainText(
    'On another device, you added a window.',
  );
  await expect(getBadge(phone)).toContainText('Conflict');
  await expectBottomWallMoved(account, planId);
  expect((await account.getPlanContent(planId)).openings).toHaveLength(2);

  await phone.getButton('Got it').tap();
  await expect(getBadge(phone)).toContainText('Synced');
  expect(await account.listPlans()).toHaveLength(1);
});

test('the 51st offline edit is refused with the reason, and the other 50 sync', async ({ phone }) => {
  const { editor, account, planId } = await openRoom(phone, 'starter');
  await phone.setAirplaneMode(true);
  await moveBottomWallUp(editor);
  await toggleLastEdit(phone, OFFLINE_EDIT_LIMIT - 2);
  await expect(phone.page.getByTestId('offline-limit-notice')).toBeHidden();
  await editor.drag([600, 100], [500, 100]);
  await expect(phone.page.getByTestId('offline-limit-notice')).toContainText('50 changes offline');

  await editor.drag([0, 100], [100, 100]);
  await expect(phone.getText(/reached your limit of offline changes/)).toBeVisible();

  await phone.setAirplaneMode(false);
  await editor.waitUntilSynced();
  await expectBottomWallMoved(account, planId);
  expect((await getStoredWall(account, planId, 'right'))?.x1).toBeLessThan(550);
  expect((await getStoredWall(account, planId, 'left'))?.x1).toBe(0);
});

test('edits to a plan that was deleted elsewhere are saved as a copy', async ({ phone }) => {
  const { editor, account, planId } = await openRoom(phone, 'free');
  await phone.setAirplaneMode(true);
  await account.request('DELETE', `/plans/${planId}`);
  await moveBottomWallUp(editor);
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('refused-edits-notice')).toContainText('deleted on another device');

  await phone.getButton('Save as a copy').tap();
  await expect(phone.getText(`${PLAN_NAME} (copy)`)).toBeVisible();
  await editor.waitUntilSynced();
  const plans = await account.listPlans();
  expect(plans.map(({ name }) => name)).toEqual([`${PLAN_NAME} (copy)`]);
  await expectBottomWallMoved(account, plans[0].id);
});

test('edits that a downgrade refused outlast a relaunch, until they are discarded', async ({ phone }) => {
  const { editor, account, planId } = await openRoom(phone, 'starter');
  await phone.setAirplaneMode(true);
  await moveBottomWallUp(editor);
  await expect(getBadge(phone)).toContainText('Pending');
  await account.createPlan('Edited later');
  await account.setTier('free');
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('refused-edits-notice')).toContainText('read-only');

  await phone.page.goto('/');
  await phone.openPlan(PLAN_NAME);
  await phone.getButton('Discard').tap();
  await phone.getButton('Discard changes').tap();
  await editor.waitUntilSynced();
  await expect(editor.getLabels('23.01 m²')).toBeVisible();
  expect((await getStoredWall(account, planId, 'bottom'))?.y1).toBe(400);
});

test('a full device says so, and its edits still reach the server', async ({ phone }) => {
  const { editor, account, planId } = await openRoom(phone, 'free');
  await fillStorage(phone);
  await moveBottomWallUp(editor);

  await expect(phone.page.getByTestId('storage-failure-notice')).toBeVisible();
  await expectBottomWallMoved(account, planId);
});
