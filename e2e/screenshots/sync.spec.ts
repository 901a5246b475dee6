import { getWallLength } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { openEditor, type Editor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createUnfurnishedFlat } from '../support/furniture';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';
import { editElsewhere, fillStorage, OFFLINE_EDIT_LIMIT, toggleLastEdit } from '../support/syncScenarios';

/** Paints the floor of the first room with the Paint tool. */
async function paintFloor(editor: Editor, plan: Plan): Promise<void> {
  const [{ polygon }] = Object.values(plan.rooms);
  const [left, top] = [0, 1].map((axis) => Math.min(...polygon.map((corner) => corner[axis])));
  await editor.selectTool('paint');
  await editor.tapAt([left + 90, top + 90]);
}

test('pending and conflict', async ({ phone }) => {
  const plan = createUnfurnishedFlat();
  const { editor, account, planId } = await openEditor(phone, { tier: 'plus', plan });
  await phone.setAirplaneMode(true);
  await paintFloor(editor, plan);
  await captureScreenshot(phone, 'sync-pending');

  const updatedAt = Date.now();
  const walls = Object.values(plan.walls).sort((a, b) => getWallLength(b) - getWallLength(a));
  const [door, otherDoor] = Object.values(plan.openings).filter(({ type }) => type === 'door');
  await editElsewhere(account, planId, {
    walls: walls.slice(0, 2).map((wall) => ({ ...wall, colorRight: '#8FAE8B', updatedAt })),
    openings: [{ ...door, widthCm: door.widthCm - 5, updatedAt }],
    deletedIds: [otherDoor.id],
  });
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('conflict-notice')).toBeVisible();
  await captureAllSizes(phone, 'sync-conflict');
  await phone.getButton('Show on plan').tap();
  await captureScreenshot(phone, 'sync-conflict-shown');
  await phone.getButton('Back').tap();
  await captureScreenshot(phone, 'sync-conflict-card');
});

test('refused edits', async ({ phone }) => {
  const plan = createUnfurnishedFlat();
  const { editor, account } = await openEditor(phone, { tier: 'starter', plan });
  await phone.setAirplaneMode(true);
  await paintFloor(editor, plan);
  await account.createPlan('Lake house');
  await account.setTier('free');
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('refused-edits-notice')).toBeVisible();
  await captureAllSizes(phone, 'sync-refused');
  await phone.getButton('Discard').tap();
  await captureScreenshot(phone, 'sync-discard');
  await phone.getButton('Cancel').tap();
  await phone.getButton('Back').tap();
  await captureScreenshot(phone, 'sync-refused-card');
});

test('offline limit and full device', async ({ phone }) => {
  const plan = createUnfurnishedFlat();
  const { editor } = await openEditor(phone, { tier: 'plus', plan });
  await phone.setAirplaneMode(true);
  await paintFloor(editor, plan);
  await toggleLastEdit(phone, OFFLINE_EDIT_LIMIT - 1);
  await expect(phone.page.getByTestId('offline-limit-notice')).toBeVisible();
  await captureAllSizes(phone, 'sync-offline-limit');

  await fillStorage(phone);
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('storage-failure-notice')).toBeVisible();
  await captureAllSizes(phone, 'sync-storage-failure');
});
