import { createTwoBedroomFlat } from '@/domain/templates';

import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { expect, test } from '../support/fixtures';
import { observeRenderers, SceneView } from '../support/scene';
import { captureAllSizes, captureScreenshot, captureSmallWithLargeText } from '../support/screenshots';

test.beforeEach(({ phone }) => observeRenderers(phone.page));

test('a furnished flat in 3D', async ({ phone }) => {
  const plan = createTwoBedroomFlat();
  await openEditor(phone, { plan, tier: 'starter' });
  const scene = new SceneView(phone);
  const sheet = new EditorSheet(phone);
  await scene.open();
  await captureAllSizes(phone, 'scene-orbit');
  await captureSmallWithLargeText(phone, 'scene-orbit');
  await scene.waitUntilIdle();

  const sofa = Object.values(plan.items).find(({ productId }) => productId.includes('sofa'))!;
  await scene.tapAt(sofa, 40);
  await expect(sheet.getControl('Width')).toBeVisible();
  await scene.waitUntilIdle();
  await captureScreenshot(phone, 'scene-item');
  await sheet.tap('Close');
  await scene.waitUntilIdle();

  await scene.tapAt({ x: 15, y: 300 }, 190);
  await expect(sheet.root).toBeVisible();
  await scene.waitUntilIdle();
  await captureScreenshot(phone, 'scene-wall-color');
  await sheet.tap('Close');

  await scene.selectMode('Walk');
  await captureScreenshot(phone, 'scene-walk');
  await phone.setScreenSize('small');
  await scene.waitUntilIdle();
  await captureScreenshot(phone, 'scene-walk-small');
  await phone.setScreenSize('regular');

  await phone.getButton('2D').tap();
  await phone.getButton('Show a 3D preview').tap();
  await scene.waitUntilIdle();
  await captureScreenshot(phone, 'scene-inset');
});

test('models that fail to load', async ({ phone }) => {
  await phone.page.route('**/catalog/models/*', (route) => route.fulfill({ status: 404 }));
  await openEditor(phone, { plan: createTwoBedroomFlat(), tier: 'starter' });
  await new SceneView(phone).open();
  await captureScreenshot(phone, 'scene-failed-models');
});

test('an empty plan in 3D', async ({ phone }) => {
  await openEditor(phone, { tier: 'starter' });
  await phone.getButton('3D').tap();
  await captureScreenshot(phone, 'scene-empty');
});
