import { createPlanFromWalls } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';

import { expect, test, TestAccount } from '../support/fixtures';
import { printHtml, readPdf } from '../support/pdf';
import { takeOutboxFile } from '../support/previewOutbox';
import { observeRenderers, SceneView } from '../support/scene';

const PLAN_NAME = 'Mum’s "flat" <b> 🏠 شقة';

test('a 4.00 m wall prints 80 mm long at 1:50', async ({ phone, browser }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  // The vertical wall alone spans the depth, and the horizontal one makes the plan too large for 1:20.
  const walls = [
    { x1: 0, y1: 0, x2: 0, y2: 400, thicknessCm: 10 },
    { x1: 100, y1: 200, x2: 900, y2: 200, thicknessCm: 10 },
  ];
  await account.createPlan(PLAN_NAME, createPlanFromWalls(walls));
  await phone.signIn(account);
  await phone.openPlan(PLAN_NAME);

  await phone.getButton('Share').tap();
  await phone.getButton('PDF to scale').tap();
  await phone.getButton(/^A4/).tap();
  const { name, content } = await takeOutboxFile(phone, 'shareFile');
  const { title, pages } = await readPdf(await printHtml(browser, content.toString()));

  expect([name, title]).toEqual([`${PLAN_NAME}.pdf`, PLAN_NAME]);
  expect(pages).toHaveLength(1);
  const [{ widthMm, text, pathSizesMm }] = pages;
  expect(widthMm).toBeCloseTo(297, 0);
  for (const expectedText of ['1:50 on A4', '4.00 m', 'Mum’s "flat" <b>'])
    expect(text).toContain(expectedText);
  const wallSizeMm = pathSizesMm.find(({ width, height }) => width > 100 && height > 50 && height < 100);
  expect(Math.abs((wallSizeMm?.height ?? 0) - 80)).toBeLessThan(0.2);
});

test('Professional exports a vector PDF and both pictures offline', async ({ phone, browser }) => {
  const account = await TestAccount.create({ tier: 'professional' });
  await account.createPlan('Maple Street', createTwoBedroomFlat());
  await observeRenderers(phone.page);
  await phone.signIn(account);
  await phone.openPlan('Maple Street');
  await new SceneView(phone).open();
  await phone.setAirplaneMode(true);
  await phone.getButton('Share').tap();

  await phone.getButton('PDF to scale').tap();
  await phone.getButton(/^A3/).tap();
  const html = (await takeOutboxFile(phone, 'shareFile')).content.toString();
  const { pages } = await readPdf(await printHtml(browser, html));
  expect(pages.map(({ imageCount }) => imageCount)).toEqual([0, 0]);
  expect(pages[1].text).toContain('Arden 3-seat sofa');
  expect(pages[0].text).not.toContain('commercial use');

  for (const [buttonName, fileName] of [
    ['PNG', 'Maple Street.png'],
    ['PNG of this 3D view', 'Maple Street 3D.png'],
  ]) {
    await phone.getButton(buttonName).tap();
    const { name, content } = await takeOutboxFile(phone, 'shareFile');
    expect([name, content.subarray(1, 4).toString()]).toEqual([fileName, 'PNG']);
    // A blank picture of this size compresses to a few kilobytes.
    expect(content.length).toBeGreaterThan(30_000);
  }
});
