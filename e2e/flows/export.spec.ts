import { createPlanFromWalls } from '@/domain/plan';

import { expect, test, TestAccount } from '../support/fixtures';
import { printHtml, readPdf } from '../support/pdf';
import { takeOutboxFile } from '../support/previewOutbox';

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
