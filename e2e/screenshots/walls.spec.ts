import { createTwoBedroomFlat } from '@/domain/templates';

import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

test('a furnished flat’s walls', async ({ phone }) => {
  const { editor } = await openEditor(phone, { plan: createTwoBedroomFlat() });
  await editor.startDrag([820, 330], [750, 330]);
  await captureScreenshot(phone, 'walls-furniture-follows');
  await phone.touch.cancel();

  await editor.tapAt([760, 377]);
  await captureScreenshot(phone, 'walls-whole-face');
});
