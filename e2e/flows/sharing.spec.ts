import { createItem } from '@/domain/plan';
import { createRoomPlan } from '@/domain/sync/testing/fixtures';

import { Editor, openEditor } from '../support/editor';
import { expect, test, TestAccount } from '../support/fixtures';
import { takeOutboxEntry } from '../support/previewOutbox';
import { observeRenderers, SceneView } from '../support/scene';
import { createSharedPlan, findPaidSofa, getPresence, openLink } from '../support/sharing';
import { editElsewhere } from '../support/syncScenarios';

const INACTIVE_LINK = 'This link is no longer active';

test(
  'a collaborator who opens a revoked edit link is told that it is inactive',
  { tag: '@acceptance-10' },
  async ({ phone, createPhone }) => {
    await openEditor(phone, { tier: 'starter', plan: createRoomPlan() });
    await phone.getButton('Share').tap();
    await phone.page.getByRole('radio', { name: 'Can edit' }).tap();
    await phone.getButton('Create and send link').tap();
    const link = await takeOutboxEntry(phone, 'shareLink');
    await phone.getButton('Revoke edit link').tap();
    await phone.getButton('Revoke link').tap();
    await expect(phone.page.getByTestId('link-row')).toBeHidden();

    const otherPhone = await createPhone();
    await otherPhone.signIn(await TestAccount.create());
    await openLink(otherPhone, link);
    await expect(otherPhone.getText(INACTIVE_LINK)).toBeVisible();
  },
);

test('a viewer with no account sees paid furniture and live edits, until the link is revoked', async ({
  phone,
}) => {
  const { owner, planId, link } = await createSharedPlan(createRoomPlan(), 'view');
  const { id: productId, depthCm, heightCm } = await findPaidSofa(owner);
  const sofa = createItem({
    id: 'sofa',
    productId,
    x: 300,
    y: 200,
    widthCm: 220,
    depthCm,
    heightCm,
    updatedAt: 1,
  });
  await observeRenderers(phone.page);
  await openLink(phone, link);
  await expect(getPresence(phone)).toContainText('Edited just now by Alex');

  const modelResponse = phone.page.waitForResponse(
    (response) => response.url().includes('/catalog/models/') && response.request().method() === 'GET',
  );
  await editElsewhere(owner, planId, { items: [sofa] });
  expect((await modelResponse).status()).toBe(200);
  const scene = new SceneView(phone);
  await scene.waitUntilIdle();
  expect((await scene.measureItem('sofa')).x).toBeCloseTo(220, 0);

  await phone.page.getByRole('tab', { name: '2D' }).tap();
  await expect(new Editor(phone).getLabels(/^5\.\d\d m$/).first()).toBeVisible();

  await owner.request('DELETE', `/links/${link.token}`);
  await expect(phone.getText(INACTIVE_LINK)).toBeVisible();
});
