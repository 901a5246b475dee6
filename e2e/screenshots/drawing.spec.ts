import { createGridWalls } from '@/bench/samplePlans';
import { createSlantedPlan, createSymbolPlan } from '@/domain/drawing/testing/samplePlans';
import { createPlanFromWalls } from '@/domain/plan';
import { createTwoBedroomFlat, PLAN_TEMPLATES } from '@/domain/templates';

import { TestAccount } from '../support/account';
import { openEditor, type Editor, type PlanPoint } from '../support/editor';
import { test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

const PINCH_TARGET = { x: 195, y: 400 };

/** Pinches by `factor` and brings `focus` to the middle of the screen. */
async function zoomTo(editor: Editor, focus: PlanPoint, factor: number): Promise<void> {
  const [start] = await editor.toScreenPoints(focus);
  const startSpread = factor > 1 ? 30 : 120;
  const endSpread = startSpread * factor;
  await editor.phone.touch.pinch(
    [
      { x: start.x, y: start.y - startSpread },
      { x: start.x, y: start.y + startSpread },
    ],
    [
      { x: PINCH_TARGET.x, y: PINCH_TARGET.y - endSpread },
      { x: PINCH_TARGET.x, y: PINCH_TARGET.y + endSpread },
    ],
  );
  await editor.getTransform();
}

for (const template of PLAN_TEMPLATES) {
  test(`the ${template.id} template`, async ({ phone }) => {
    await openEditor(phone, { plan: template.createPlan(), name: template.name });
    await captureScreenshot(phone, `drawing-template-${template.id}`);
  });
}

test('symbols and materials at three zooms', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createSymbolPlan(), name: 'Symbols' });
  await captureScreenshot(phone, 'drawing-symbols');
  await zoomTo(editor, [330, 330], 2.6);
  await captureScreenshot(phone, 'drawing-symbols-close');
  await phone.getButton('Fit to screen').tap();
  await zoomTo(editor, [300, 820], 2.6);
  await captureScreenshot(phone, 'drawing-symbols-balcony');
  await phone.getButton('Fit to screen').tap();
  await zoomTo(editor, [320, 500], 0.35);
  await captureScreenshot(phone, 'drawing-symbols-distant');
});

test('selections', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createSymbolPlan(), name: 'Symbols' });
  const targets: Record<string, PlanPoint> = {
    wall: [8, 150],
    door: [320, 220],
    window: [480, 0],
    room: [160, 400],
    corner: [640, 0],
  };
  for (const [name, point] of Object.entries(targets)) {
    await editor.tapAt(point);
    await captureScreenshot(phone, `drawing-selected-${name}`);
    await phone.getButton('Close').tap();
    await phone.getButton('Fit to screen').tap();
  }
});

test('slanted walls', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createSlantedPlan(), name: 'Slanted walls' });
  await captureScreenshot(phone, 'drawing-slanted');
  await zoomTo(editor, [220, 820], 2.4);
  await captureScreenshot(phone, 'drawing-slanted-close');
});

test('feet and inches', async ({ phone }) => {
  await openEditor(phone, { plan: createTwoBedroomFlat(), units: 'imperial' });
  await captureScreenshot(phone, 'drawing-imperial');
});

test('a plan of a thousand walls', async ({ phone }) => {
  const { editor } = await openEditor(phone, {
    plan: createPlanFromWalls(createGridWalls(22)),
    name: 'Large plan',
  });
  await captureScreenshot(phone, 'drawing-large');
  await zoomTo(editor, [600, 3300], 4);
  await zoomTo(editor, [600, 3300], 4);
  await captureScreenshot(phone, 'drawing-large-close');
});

test('thumbnails', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  await account.createPlan('Symbols', createSymbolPlan());
  await account.createPlan('Slanted walls', createSlantedPlan());
  await account.createPlan('Flat', createTwoBedroomFlat());
  await account.createPlan('Empty');
  await phone.signIn(account);
  await phone.page.getByTestId('plan-thumbnail').nth(3).waitFor();
  await captureScreenshot(phone, 'drawing-thumbnails');
});
