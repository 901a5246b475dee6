import { createRoomPlan } from '@/domain/sync/testing/fixtures';

import { Catalog } from '../support/catalog';
import { Editor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createSharedPlan, findPaidSofa, getPresence, openLink } from '../support/sharing';

test('a collaborator opens a link, registers and edits with the owner, until the link is revoked', async ({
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
    await otherPhone.getButton('Join').tap();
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
  await expect(otherPhone.getText('This link is no longer active')).toBeVisible();
  await expect(getPresence(phone)).toBeHidden();
});
