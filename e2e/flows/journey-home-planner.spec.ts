import { randomUUID } from 'node:crypto';

import { setPaymentOutcome } from '../support/billing';
import { Catalog } from '../support/catalog';
import { Editor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';
import { takeOutboxEntry } from '../support/previewOutbox';
import { openLink } from '../support/sharing';

const SOFA_NAME = 'Arden 3-seat sofa';

test('a home planner registers, measures, draws, furnishes, subscribes and shares a flat', async ({
  phone,
  createPhone,
}) => {
  const credentials = { email: `test-${randomUUID()}@example.com`, password: randomUUID() };
  const editor = new Editor(phone);
  const sheet = new EditorSheet(phone);
  const adBanner = phone.page.getByTestId('ad-banner');

  await test.step('create an account and a blank plan', async () => {
    await phone.page.goto('/');
    for (const pageNumber of [2, 3]) {
      await phone.getButton('Next').tap();
      await expect(phone.getField(`Page ${pageNumber} of 3`)).toBeVisible();
    }
    await phone.getButton('Get started').tap();
    await phone.getField('Name').fill('New user');
    await phone.getField('E-mail').fill(credentials.email);
    await phone.getField('Password').fill(credentials.password);
    await phone.getButton('Create account').tap();
    await expect(adBanner).toBeVisible();
    await phone.getButton('Draw your first room').tap();
    await phone.getButton(/^Blank plan/).tap();
  });

  await test.step('draw the outline and a partition', async () => {
    await editor.drawWalls([-200, -200], [200, -200], [200, 100], [-200, 100], [-200, -200]);
    await editor.drawWalls([50, -200], [50, 100]);
    await editor.selectTool('select');
  });

  await test.step('type the lengths', async () => {
    await editor.tapAt([-197, -50]);
    await sheet.tap('Length', 'Move bottom end');
    await editor.typeOnKeypad('350');
    await editor.tapAt([-80, -197]);
    await sheet.tap('Length', 'Move left end');
    await editor.typeOnKeypad('3m');
    await expect(editor.getLabels('10.50 m²')).toBeAttached();
    await sheet.tap('Close');
  });

  await test.step('add a door and a window', async () => {
    await editor.selectTool('door');
    await editor.tapAt([50, -50]);
    await editor.selectTool('window');
    await editor.tapAt([-100, -200]);
  });

  await test.step('paint a wall and a floor', async () => {
    await editor.selectTool('select');
    await editor.tapAt([197, -50]);
    await sheet.tap('Sage', 'Close');
    await editor.tapAt([-170, 90]);
    await sheet.tap('Walnut', 'Close');
  });

  await test.step('place a sofa and size it', async () => {
    const catalog = new Catalog(phone);
    await phone.getButton('Catalogue').tap();
    await catalog.search(SOFA_NAME);
    await catalog.getCard(SOFA_NAME).tap();
    await sheet.tap('Width');
    await editor.typeOnKeypad('200');
    await sheet.tap('Close');
  });

  const link = await test.step('Share leads through the Paywall to a link', async () => {
    await phone.getButton('Share').tap();
    await expect(phone.getText('Share your plan')).toBeVisible();
    setPaymentOutcome(phone, 'success');
    await phone.getButton('Continue with Starter').tap();
    await phone.getButton('Create and send link').tap();
    return takeOutboxEntry(phone, 'shareLink');
  });

  await test.step('My Plans shows the tier and no ad', async () => {
    await phone.getButton('Close').tap();
    await editor.waitUntilSynced();
    await phone.getButton('Back').tap();
    await expect(phone.getButton('Starter · 0 credits')).toBeVisible();
    await expect(adBanner).toBeHidden();
    await phone.page.close();
  });

  await test.step('a relative with no account opens the link', async () => {
    const otherPhone = await createPhone();
    await openLink(otherPhone, link);
    await otherPhone.page.getByRole('tab', { name: '2D' }).tap();
    await expect(new Editor(otherPhone).getLabels('3.50 m').first()).toBeVisible();
  });

  const account = await TestAccount.signIn(credentials.email, credentials.password);
  const plans = await account.listPlans();
  const { walls, openings, rooms, items } = await account.getPlanContent(plans[0].id);
  expect(plans).toHaveLength(1);
  expect(openings.map((opening) => opening.type).sort()).toEqual(['door', 'window']);
  expect(walls.flatMap((wall) => [wall.colorLeft, wall.colorRight])).toContain('#8FAE8B');
  expect(rooms.map((room) => room.floorColor)).toContain('#6F4E37');
  expect(items).toMatchObject([{ widthCm: 200 }]);
});
