import { createPlanFromWalls } from '@/domain/plan';

import { setPaymentOutcome } from '../support/billing';
import { Catalog } from '../support/catalog';
import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';

const SOFA_NAME = 'Arden 3-seat sofa';

const room = createPlanFromWalls([
  { x1: 0, y1: 0, x2: 600, y2: 0, thicknessCm: 10 },
  { x1: 600, y1: 0, x2: 600, y2: 400, thicknessCm: 10 },
  { x1: 600, y1: 400, x2: 0, y2: 400, thicknessCm: 10 },
  { x1: 0, y1: 400, x2: 0, y2: 0, thicknessCm: 10 },
]);

test('a sofa found from the editor lands at the centre, and is resized by keypad and slider', async ({
  phone,
}) => {
  const { account, planId } = await openEditor(phone, { plan: room });
  const catalog = new Catalog(phone);
  const sheet = new EditorSheet(phone);
  const getItem = async () => (await account.getPlanContent(planId)).items[0];
  const getWidthCm = async () => (await getItem()).widthCm;

  await phone.getButton('Catalogue').tap();
  await catalog.search(SOFA_NAME);
  await catalog.getCard(SOFA_NAME).tap();
  await expect.poll(async () => (await getItem())?.x).toBeCloseTo(300, -1);
  expect((await getItem()).y).toBeCloseTo(200, -2);
  await sheet.tap('Width');
  await sheet.pressKeys(...'240', 'submit');
  await expect.poll(getWidthCm).toBe(240);

  const slider = sheet.root.getByRole('slider', { name: 'Width' });
  await slider.tap({ trial: true });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await phone.touch.drag(
    { x: x + width * 0.6, y: y + height / 2 },
    { x: x + width * 0.35, y: y + height / 2 },
  );
  await expect.poll(getWidthCm).toBeLessThan(200);

  await phone.getButton('Undo').tap();
  await expect.poll(getWidthCm).toBe(240);
});

test('a locked product opens the Paywall, and after subscribing is added to the only plan', async ({
  phone,
}) => {
  const account = await TestAccount.create();
  const planId = await account.createPlan('Flat', room);
  const catalog = new Catalog(phone);
  await phone.signIn(account);
  await catalog.openTab();
  await catalog.search('marble coffee table');
  setPaymentOutcome(phone, 'success');

  await phone
    .getButton(/needs a subscription$/)
    .first()
    .tap();
  await expect(phone.getText('Unlock the whole catalogue')).toBeVisible();
  await phone.getButton('Continue with Starter').tap();
  await phone.getButton('Add to plan').tap();

  await expect(new EditorSheet(phone).getControl('Duplicate')).toBeVisible();
  await expect
    .poll(async () => (await account.getPlanContent(planId)).items)
    .toMatchObject([{ x: 300, y: 200 }]);
});

test('after an offline restart the products seen before are found by name', async ({ phone }) => {
  const catalog = new Catalog(phone);
  await phone.signIn(await TestAccount.create());
  await catalog.openTab();
  await catalog.search(SOFA_NAME);
  await expect(catalog.getCard(SOFA_NAME)).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.page.goto('/');
  await catalog.openTab();

  await catalog.search('wardrobe');
  await expect(phone.getText('Nothing on this phone matches')).toBeVisible();
  await catalog.search('arden 3-seat');
  await expect(catalog.getCard(SOFA_NAME)).toBeVisible();
});
