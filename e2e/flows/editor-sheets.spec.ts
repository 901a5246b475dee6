import { addRoomShape } from '@/domain/edits';
import { EMPTY_PLAN, getWallLength } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { openEditor, type OpenEditorOptions } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

/** 400 × 300 cm inside, centred on the origin. */
function createRoomPlan(): Plan {
  const shape = { type: 'rectangle', widthCm: 400, depthCm: 300 } as const;
  const result = addRoomShape(EMPTY_PLAN, { shape, center: { x: 0, y: 0 }, label: 'Study' });
  if (result.status === 'refused') throw new Error(`addRoomShape was refused: ${result.reason}`);
  return result.plan;
}

async function openPlan(phone: Phone, options: OpenEditorOptions = {}) {
  const { editor, account, planId } = await openEditor(phone, options);
  return { editor, sheet: new EditorSheet(phone), getStoredPlan: () => account.getPlanContent(planId) };
}

test('a typed length is shown and stored exactly', { tag: '@acceptance-2' }, async ({ phone }) => {
  const { editor, getStoredPlan } = await openPlan(phone);
  await phone.touch.drag({ x: 100, y: 260 }, { x: 260, y: 260 });
  await phone.getButton('Type length').tap();
  await editor.typeOnKeypad('400');

  await expect(editor.getLabels('4.00 m')).toBeVisible();
  await expect.poll(async () => (await getStoredPlan()).walls.map(getWallLength)).toEqual([400]);
});

test('walls typed 400, 300 and 400 close into a room of 12.00 m²', async ({ phone }) => {
  const { editor, sheet } = await openPlan(phone);
  await phone.touch.drag({ x: 100, y: 260 }, { x: 260, y: 260 });
  await phone.getButton('Type length').tap();
  await sheet.pressKeys(...'400');
  await sheet.tap('Set and add the next wall');
  await editor.typeOnKeypad('300');
  await editor.typeOnKeypad('400');
  await sheet.tap('Close room');

  await expect(sheet.root).toBeHidden();
  await expect(editor.getLabels('12.00 m²')).toBeVisible();
  await expect(editor.getLabels('4.00 m')).toHaveCount(2);
  await expect(editor.getLabels('3.00 m')).toHaveCount(2);
});

test('the canvas stays live behind a sheet', async ({ phone }) => {
  const { editor, sheet } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([-60, 60]);
  await expect(sheet.getControl('Paint walls')).toBeVisible();
  await editor.tapAt([100, -152]);

  await expect(sheet.getControl('Length')).toContainText('4.00 m');
});

test('a swipe down closes a sheet and brings the tools back', async ({ phone }) => {
  const { editor, sheet } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([100, -152]);
  await sheet.getControl('Close').tap({ trial: true });
  const top = (await sheet.root.boundingBox())?.y ?? 0;
  await phone.touch.drag({ x: 120, y: top + 20 }, { x: 120, y: 830 });

  await expect(phone.getButton('Wall')).toBeVisible();
});

test('a door is added from the wall sheet and positioned by typed distance', async ({ phone }) => {
  const { editor, sheet, getStoredPlan } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([100, -152]);
  await sheet.tap('Add', 'Door', 'Width');
  await editor.typeOnKeypad('90');
  await sheet.tap('From left corner');
  await editor.typeOnKeypad('35');

  await expect(sheet.getControl('From right corner')).toContainText('2.75 m');
  await expect
    .poll(async () => (await getStoredPlan()).openings)
    .toMatchObject([{ type: 'door', widthCm: 90 }]);
});

test('a custom colour from the sliders is one undo step', async ({ phone }) => {
  const { editor, sheet, getStoredPlan } = await openPlan(phone, { plan: createRoomPlan() });
  const countSides = async (color: string) =>
    (await getStoredPlan()).walls
      .flatMap((wall) => [wall.colorLeft, wall.colorRight])
      .filter((value) => value === color).length;
  await editor.tapAt([-60, 60]);
  await sheet.tap('Paint walls', 'Custom');
  const slider = sheet.root.getByRole('slider', { name: 'Saturation' });
  await slider.tap({ trial: true });
  const y = ((await slider.boundingBox())?.y ?? 0) + 22;
  await phone.touch.drag({ x: 60, y }, { x: 260, y: y + 12 });
  const color = await phone.getField('Hex code').inputValue();
  await sheet.tap('Use this colour');
  await expect.poll(() => countSides(color)).toBe(4);

  await phone.getButton('Undo').tap();
  await expect.poll(() => countSides(color)).toBe(0);
  await expect(phone.getButton('Undo')).toBeDisabled();
});

test('a room gets a floor and a name', async ({ phone }) => {
  const { editor, sheet, getStoredPlan } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([-60, 60]);
  await sheet.tap('Walnut', 'Herringbone', 'Rename');
  await phone.getField('Room name').fill('Music room');
  await sheet.tap('Save');

  await expect
    .poll(async () => (await getStoredPlan()).rooms)
    .toMatchObject([{ label: 'Music room', floorColor: '#6F4E37', floorMaterial: 'herringbone' }]);
});

test('recent colours outlast a restart', async ({ phone }) => {
  const { editor, sheet } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([100, -152]);
  await sheet.tap('More colours', 'Warm', 'Mustard');
  await editor.waitUntilSynced();
  await phone.page.goto('/');
  await phone.openPlan('Maple Street');
  await editor.selectTool('paint');

  await expect(phone.page.getByRole('radio', { name: 'Mustard' })).toBeVisible();
});

test('a split wall is dragged out into a bay', async ({ phone }) => {
  const { editor, sheet, getStoredPlan } = await openPlan(phone, { plan: createRoomPlan() });
  await editor.tapAt([100, -152]);
  await sheet.tap('Split');
  await editor.typeOnKeypad('150');
  await sheet.tap('Close');
  await expect(editor.getLabels('1.50 m')).toBeVisible();
  await editor.drag([-120, -155], [-120, -255]);

  await expect.poll(async () => (await getStoredPlan()).walls.length).toBe(6);
});
