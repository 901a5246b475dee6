import { createItem } from '@/domain/plan';
import { createRoomPlan } from '@/domain/sync/testing/fixtures';

import { Catalog } from '../support/catalog';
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

test('two people edit one plan at the same time, until the link is revoked', async ({
  phone,
  createPhone,
}) => {
  const { owner, planId, link } = await createSharedPlan(createRoomPlan(), 'edit');
  const getWall = async (wallId: string) =>
    (await owner.getPlanContent(planId)).walls.find(({ id }) => id === wallId);
  await phone.signIn(owner);
  await phone.openPlan('Maple Street');
  const editor = new Editor(phone);
  const otherPhone = await createPhone();
  const otherEditor = new Editor(otherPhone);

  await test.step('the link leads through registration to the editor', async () => {
    await openLink(otherPhone, link);
    await otherPhone.getButton('Sign in').tap();
    await otherPhone.getButton('Create an account').tap();
    await otherPhone.getField('Name').fill('Sam');
    await otherPhone.getField('E-mail').fill(`sam-${planId}@example.com`);
    await otherPhone.getField('Password').fill(planId);
    await otherPhone.getButton('Create account').tap();
    await expect(getPresence(phone)).toContainText('Sam is here');
    await expect(getPresence(otherPhone)).toContainText('Alex is here');
  });

  await test.step('an edit arrives in the middle of the other person’s drag', async () => {
    await editor.startDrag([150, 400], [150, 300]);
    await otherEditor.drag([600, 200], [500, 200]);
    await expect(getPresence(phone)).toContainText('Edited just now by Sam');
    await phone.touch.release();
    await expect.poll(async () => (await getWall('bottom'))?.y1).toBeLessThan(350);
    expect((await getWall('right'))?.x1).toBeLessThan(550);
  });

  await test.step('an open keypad keeps its digits, and undo reverses only one’s own edit', async () => {
    await otherEditor.tapLabel(otherEditor.getLabels(/^4\.\d\d m$/));
    await otherPhone.page.getByTestId('key-5').tap();
    await phone.getButton('Undo').tap();
    await expect.poll(async () => (await getWall('bottom'))?.y1).toBe(400);
    expect((await getWall('right'))?.x1).toBeLessThan(550);
    await otherEditor.typeOnKeypad('50');
    await expect(editor.getLabels('5.50 m').first()).toBeVisible();
    await editor.waitUntilSynced();
    await otherEditor.waitUntilSynced();
  });

  await test.step('a free collaborator places a piece from the owner’s catalogue', async () => {
    const sofa = await findPaidSofa(owner);
    const catalog = new Catalog(otherPhone);
    await otherPhone.page.reload();
    await otherPhone.getButton('Catalogue').tap();
    await catalog.search(sofa.name);
    await catalog.getCard(sofa.name).first().tap();
    await expect.poll(async () => (await owner.getPlanContent(planId)).items).toHaveLength(1);
  });

  await owner.request('DELETE', `/links/${link.token}`);
  await expect(otherPhone.getText(INACTIVE_LINK)).toBeVisible();
  await expect(getPresence(phone)).toBeHidden();
});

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
