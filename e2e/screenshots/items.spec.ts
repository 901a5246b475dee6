import { createTwoBedroomFlat } from '@/domain/templates';

import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test } from '../support/fixtures';
import { startRotation } from '../support/furniture';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

test('arranging a furnished flat', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createTwoBedroomFlat() });
  const sheet = new EditorSheet(phone);
  await captureScreenshot(phone, 'items-flat');

  await editor.startDrag([720, 145], [640, 120]);
  await captureScreenshot(phone, 'items-drag');
  await phone.touch.cancel();

  await editor.startDrag([305, 112], [400, 420]);
  await captureScreenshot(phone, 'items-drag-warning');
  await phone.touch.release();
  await captureScreenshot(phone, 'items-warning');
  await phone.getButton('Undo').tap();

  await editor.tapAt([190, 200]);
  await expect(sheet.root.getByText('Which one?')).toBeVisible();
  await captureAllSizes(phone, 'items-stack');
  await sheet.root.getByRole('button', { name: /coffee table/i }).tap();
  await captureScreenshot(phone, 'items-selected');

  await startRotation(editor, [190, 200], 45);
  await captureScreenshot(phone, 'items-rotate');
  await phone.touch.release();
  await sheet.tap('Lock');
  await captureScreenshot(phone, 'items-locked');

  await sheet.tap('Close');
  await phone.getButton('More').tap();
  await sheet.tap('Rooms and walls', 'Living room');
  await captureScreenshot(phone, 'items-list');
});

test('a furnished flat whose products have not loaded', async ({ phone }) => {
  await phone.page.route('**/catalog/products/lookup', (route) => route.abort());
  await openEditor(phone, { plan: createTwoBedroomFlat() });
  await captureScreenshot(phone, 'items-footprints');
});
