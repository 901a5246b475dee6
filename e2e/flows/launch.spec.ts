import { openEditor } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createFurnishedRoom } from '../support/furniture';

test('three is evaluated when 3D is first opened, and not at launch', async ({ phone }) => {
  // three sets this global when its module is evaluated.
  const isThreeEvaluated = () => phone.page.evaluate(() => '__THREE__' in globalThis);
  await openEditor(phone, { plan: createFurnishedRoom(), tier: 'starter' });
  expect(await isThreeEvaluated()).toBe(false);

  await phone.getButton('3D').tap();

  await expect.poll(isThreeEvaluated).toBe(true);
});
