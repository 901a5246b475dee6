import { randomUUID } from 'node:crypto';

import { Editor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';

test('a new user draws and colours a flat, and finds it on a second device', async ({
  phone,
  createPhone,
}) => {
  const credentials = { email: `test-${randomUUID()}@example.com`, password: randomUUID() };
  const editor = new Editor(phone);
  const sheet = new EditorSheet(phone);

  await test.step('create an account and a blank plan', async () => {
    await phone.openWelcome();
    await phone.getButton('Create an account').tap();
    await phone.getField('Name').fill('New user');
    await phone.getField('E-mail').fill(credentials.email);
    await phone.getField('Password').fill(credentials.password);
    await phone.getButton('Create account').tap();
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
    await editor.waitUntilSynced();
    await phone.page.close();
  });

  const secondPhone = await createPhone();
  await secondPhone.signIn(credentials);
  await secondPhone.openPlan('My home');
  await expect(new Editor(secondPhone).getLabels('10.50 m²')).toBeVisible();

  const account = await TestAccount.signIn(credentials.email, credentials.password);
  const plans = await account.listPlans();
  const { walls, openings, rooms } = await account.getPlanContent(plans[0].id);
  expect(plans).toHaveLength(1);
  expect(openings.map((opening) => opening.type).sort()).toEqual(['door', 'window']);
  expect(walls.flatMap((wall) => [wall.colorLeft, wall.colorRight])).toContain('#8FAE8B');
  expect(rooms.map((room) => room.floorColor)).toContain('#6F4E37');
});
