import { createRoomPlan } from '@/domain/sync/testing/fixtures';
import type { BillingStatus } from '@/types/billing';
import type { UserObject } from '@/types/objects';

import { Editor } from '../support/editor';
import { expect, test, TestAccount } from '../support/fixtures';
import { createFurniturePhoto, JOB_TIMEOUT, openObjects, prepareObject } from '../support/objects';
import { observeRenderers, SceneView } from '../support/scene';
import { createLink, openLink } from '../support/sharing';

const BOX_VERTEX_COUNT = 36;

test('a photographed sofa is placed, and stays in 3D for a viewer after its deletion', async ({
  phone,
  createPhone,
}) => {
  const account = await TestAccount.create({ tier: 'plus' });
  const planId = await account.createPlan('Maple Street', createRoomPlan());
  const jpeg = await createFurniturePhoto(phone, account, 'arden-3-seat-sofa', '#2A6E72');
  await phone.signIn(account);
  await openObjects(phone);
  await prepareObject(phone, jpeg, 'Sofa');
  await phone.getField('Real width in cm (optional)').fill('1.9 m');
  await phone.getButton('Make it 3D').tap();
  await phone.getButton('Add to plan').tap(JOB_TIMEOUT);
  await expect(phone.getText('Made from a photo')).toBeVisible();
  await new Editor(phone).waitUntilSynced();
  const [item] = (await account.getPlanContent(planId)).items;
  const [red, , blue] = Buffer.from(item.color.slice(1), 'hex');
  expect(blue).toBeGreaterThan(red + 20);
  expect((await account.request<BillingStatus>('GET', '/billing/status')).credits.balance).toBe(19);

  const [{ id: objectId }] = await account.request<UserObject[]>('GET', '/objects');
  await account.request('DELETE', `/objects/${objectId}`);
  await phone.page.close();
  const viewer = await createPhone();
  const scene = new SceneView(viewer);
  await observeRenderers(viewer.page);
  await openLink(viewer, await createLink(account, planId, 'view'));
  await expect(viewer.page.getByTestId('gl-surface')).toBeVisible();
  await scene.waitUntilIdle();
  const size = await scene.measureItem(item.id);
  expect(size.x).toBeCloseTo(190, 0);
  expect(size.y).toBeGreaterThan(55);
  expect(size.y).toBeLessThan(95);
  expect(size.vertexCount).toBeGreaterThan(10 * BOX_VERTEX_COUNT);
});
