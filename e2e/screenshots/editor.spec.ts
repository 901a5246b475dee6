import { createPlanFromWalls } from '@/domain/plan';

import { Editor, openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test, TestAccount } from '../support/fixtures';
import { createUnfurnishedFlat } from '../support/furniture';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

test('dock, tool options and menu', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createUnfurnishedFlat() });
  const sheet = new EditorSheet(phone);
  await captureScreenshot(phone, 'editor-select');
  await editor.selectTool('door');
  await editor.tapAt([320, 750]);
  await captureScreenshot(phone, 'editor-tool-door');
  await editor.selectTool('room');
  await captureScreenshot(phone, 'editor-tool-room');
  await editor.selectTool('paint');
  await captureAllSizes(phone, 'editor-tool-paint');
  await phone.getButton('More colours').tap();
  await sheet.tap('Floors', 'Honey oak', 'Planks');
  await captureScreenshot(phone, 'editor-paint-color');
  await sheet.tap('Close');
  await phone.getButton('More').tap();
  await captureAllSizes(phone, 'editor-menu');
  await sheet.tap('Summary');
  await captureAllSizes(phone, 'editor-summary');
  await sheet.tap('Back', 'How to draw');
  await captureScreenshot(phone, 'editor-help');
  await sheet.tap('Back', 'Rooms and walls');
  await captureScreenshot(phone, 'editor-outline');
  await sheet.tap('Bathroom');
  await captureScreenshot(phone, 'editor-outline-room');
  await sheet.tap('Close');
  await phone.getButton('More').tap();
  await sheet.tap('Measuring tape');
  await phone.getButton('Fit to screen').tap();
  await editor.drag([15, 100], [455, 330]);
  await captureScreenshot(phone, 'editor-tape');
});

test('wall sheets', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createUnfurnishedFlat() });
  const sheet = new EditorSheet(phone);
  await editor.tapAt([455, 190]);
  await captureAllSizes(phone, 'editor-wall');
  await sheet.tap('Length');
  await sheet.pressKeys(...'400');
  await captureAllSizes(phone, 'editor-keypad');
  await sheet.pressKeys('m', 'submit');
  await captureScreenshot(phone, 'editor-keypad-error');
  await sheet.tap('Close', 'Thickness');
  await captureAllSizes(phone, 'editor-wall-thickness');
  await sheet.tap('Close', 'Type');
  await captureScreenshot(phone, 'editor-wall-type');
  await sheet.tap('Back', 'Add');
  await captureScreenshot(phone, 'editor-wall-add');
  await sheet.tap('Back', 'More colours', 'Greens', 'Fern');
  await captureAllSizes(phone, 'editor-wall-color');
  await sheet.tap('Custom');
  await captureAllSizes(phone, 'editor-custom-color');
  await sheet.tap('Close');
  await phone.getButton('Fit to screen').tap();
  await editor.tapAt([820, 900]);
  await captureScreenshot(phone, 'editor-corner');
  await sheet.tap('Angle');
  await captureScreenshot(phone, 'editor-corner-angle');
});

test('door, window and room sheets', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createUnfurnishedFlat() });
  const sheet = new EditorSheet(phone);
  await editor.tapAt([520, 380]);
  await captureAllSizes(phone, 'editor-door');
  await sheet.tap('Duplicate');
  await captureScreenshot(phone, 'editor-refusal');
  await sheet.tap('Width');
  await captureScreenshot(phone, 'editor-door-width');
  await sheet.tap('Close', 'Close');
  await phone.getButton('Fit to screen').tap();
  await editor.tapAt([640, 0]);
  await captureScreenshot(phone, 'editor-window');
  await sheet.tap('Close');
  await editor.tapAt([150, 130]);
  await captureAllSizes(phone, 'editor-room');
  await sheet.tap('Rename');
  await captureAllSizes(phone, 'editor-room-name');
  await sheet.tap('Back', 'Add room', 'L shape');
  await sheet.pressKeys(...'420', 'submit', ...'360', 'submit');
  await captureAllSizes(phone, 'editor-room-shape');
  await sheet.pressKeys('submit', 'submit');
  await captureAllSizes(phone, 'editor-room-placement');
});

test('an empty plan, typed wall by wall in feet and inches', async ({ phone }) => {
  const { editor } = await openEditor(phone, { units: 'imperial', name: 'Grandmother’s cottage by the sea' });
  const sheet = new EditorSheet(phone);
  await captureAllSizes(phone, 'editor-empty');
  await phone.touch.drag({ x: 90, y: 250 }, { x: 290, y: 250 });
  await captureScreenshot(phone, 'editor-wall-drawn');
  await phone.getButton('Type length').tap();
  await sheet.pressKeys('1', '2', 'ft', '6', '½');
  await captureAllSizes(phone, 'editor-keypad-imperial');
  await sheet.tap('Set and add the next wall');
  await editor.typeOnKeypad('10');
  await sheet.pressKeys('1', '2', 'ft', '6', '½', 'submit');
  await captureAllSizes(phone, 'editor-next-wall');
  await sheet.tap('Close room');
  await expect(sheet.root).toBeHidden();
  await editor.tapLabel(`12' 6½"`);
  await editor.typeOnKeypad('13');
  await captureScreenshot(phone, 'editor-length-conflict');
  await sheet.tap('Close');
  await editor.selectTool('room');
  await phone.getButton('Column').tap();
  await captureScreenshot(phone, 'editor-column-size');
  await sheet.pressKeys('submit', 'submit');
  await captureScreenshot(phone, 'editor-column');
});

test('the selection stack', async ({ phone }) => {
  const lines = [
    [0, 0, 500, 0],
    [500, 0, 500, 400],
    [500, 400, 0, 400],
    [0, 400, 0, 0],
    [0, 30, 200, 30],
  ];
  const plan = createPlanFromWalls(lines.map(([x1, y1, x2, y2]) => ({ x1, y1, x2, y2, thicknessCm: 10 })));
  const { editor } = await openEditor(phone, { plan });
  await editor.tapAt([100, 15]);
  await expect(phone.getText('Which one?')).toBeVisible();
  await captureScreenshot(phone, 'editor-selection-stack');
});

test('a read-only plan', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  await account.createPlan('Maple Street', createUnfurnishedFlat());
  await account.createPlan('Newer plan', createUnfurnishedFlat());
  await account.setTier('free');
  await phone.signIn(account);
  await phone.openPlan('Maple Street');
  await expect(phone.getButton('Upgrade')).toBeVisible();
  await captureAllSizes(phone, 'editor-read-only');
  await new Editor(phone).tapAt([455, 190]);
  await captureScreenshot(phone, 'editor-read-only-wall');
});

test('a plan that does not load', async ({ phone }) => {
  const account = await TestAccount.create();
  const planId = await account.createPlan('Maple Street', createUnfurnishedFlat());
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await phone.page.route(`**/plans/${planId}*`, async (route) => {
    await failure;
    await route.abort('internetdisconnected');
  });
  await phone.signIn(account);
  await phone.openPlan('Maple Street');
  await captureScreenshot(phone, 'editor-loading');
  failRequests();
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'editor-unavailable');
});
