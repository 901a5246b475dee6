import { drawThumbnail, toScreenPoint } from '@/domain/drawing';
import { EMPTY_PLAN, getPointOnWall } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';
import { createHouse } from '@/domain/templates/house';
import type { RenderThread } from '@/types/rendering';

import { expect, test, TestAccount } from '../support/fixtures';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';
import { PLAN_NAME, Studio } from '../support/studio';

const PLAN_ROW = new RegExp(`^${PLAN_NAME}, `);

test('choosing the view and the look', async ({ phone }) => {
  const plan = createTwoBedroomFlat();
  const studio = await Studio.create(phone, 'plus', plan);
  await studio.account.createPlan('Lake house', createHouse());
  await phone.page.reload();
  await studio.openGallery();
  await expect(phone.getText('See your room as a photo')).toBeVisible();
  await captureAllSizes(phone, 'gallery-empty');
  await phone.getButton('New rendering').tap();
  await captureScreenshot(phone, 'studio-plans');
  await phone.getButton(PLAN_ROW).tap();
  await studio.waitForViewfinder();
  await captureAllSizes(phone, 'studio-view');
  for (const name of ['Kitchen', 'Main bedroom', 'Bathroom', 'Hall', 'Balcony']) {
    await studio.getChoice(name).tap();
    await captureScreenshot(phone, `studio-view-${name.toLowerCase().replace(' ', '-')}`);
  }

  const map = (await phone.page.getByTestId('camera-map').boundingBox())!;
  const { x, y } = toScreenPoint(
    drawThumbnail(plan, map).transform,
    getPointOnWall(Object.values(plan.walls)[0], 30),
  );
  await phone.touch.tap({ x: map.x + x, y: map.y + y });
  await expect(phone.getText('The camera is inside a wall.')).toBeVisible();
  await captureScreenshot(phone, 'studio-view-in-wall');
  await studio.getChoice('From above').tap();
  await captureScreenshot(phone, 'studio-view-above');

  await phone.getButton('Next').tap();
  await studio.getChoice('Scandinavian').tap();
  await captureAllSizes(phone, 'studio-look');
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'studio-look-offline');
});

test('a chat, the viewer and the gallery', async ({ phone }) => {
  const { page } = phone;
  const studio = await Studio.create(phone, 'plus', createTwoBedroomFlat());
  await studio.openGallery();
  await phone.getButton('New rendering').tap();
  await studio.waitForViewfinder();
  await phone.getButton('Next').tap();
  await phone.getField('Describe the look').fill('Cosy Scandinavian evening, sage walls, oak floor');
  await phone.getButton('Generate').tap();
  await expect(page.getByRole('progressbar', { name: 'Rendering' })).toBeVisible();
  await captureScreenshot(phone, 'thread-running');
  await expect(phone.getText('Rough preview').or(phone.getText('Picture 1'))).toBeVisible({
    timeout: 120_000,
  });
  await captureScreenshot(phone, 'thread-preview');
  await studio.waitForPicture(1);
  await captureAllSizes(phone, 'thread-first');

  await studio.sendReply('flibbertigibbet');
  await expect(phone.getText(/No credit was used/)).toBeVisible();
  await captureAllSizes(phone, 'thread-not-understood');
  await studio.sendReply(
    'Make the sofa navy leather, at noon, add some plants and put a grand piano by the window',
  );
  const picture = await studio.waitForPicture(2);
  await captureScreenshot(phone, 'thread-reply');
  await phone.getButton('Apply these colours to my plan').first().tap();
  await captureScreenshot(phone, 'thread-apply-colors');
  await phone.getButton('Cancel').tap();

  await picture.tap();
  await captureAllSizes(phone, 'viewer');
  await phone.getButton('Compare').tap();
  await captureScreenshot(phone, 'viewer-compare');
  await phone.getButton('Back').tap();
  await phone.getButton('Back').tap();
  await expect(phone.getText('2 pictures')).toBeVisible();
  await captureAllSizes(phone, 'gallery');

  await page.route('**/render-threads/*', async (route) => {
    const response = await route.fetch();
    const thread: RenderThread = await response.json();
    Object.assign(thread.renderings[1], { status: 'failed', errorCode: 'timed_out' });
    await route.fulfill({ response, json: thread });
  });
  await page.getByTestId('gallery-tile').last().tap();
  await phone.getButton('Open the chat').tap();
  await expect(phone.getText('This picture didn’t work')).toBeVisible();
  await captureScreenshot(phone, 'thread-failed');
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'thread-offline');
});

test('nothing to render', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  await phone.signIn(account);
  await phone.page.route('**/renderings', (route) => route.fulfill({ status: 500 }));
  await phone.page.getByRole('tab', { name: 'Gallery' }).tap();
  await expect(phone.getText('We couldn’t load your pictures')).toBeVisible();
  await captureScreenshot(phone, 'gallery-error');
  await phone.page.unroute('**/renderings');
  await phone.getButton('Try again').tap();
  await phone.getButton('New rendering').tap();
  await captureScreenshot(phone, 'studio-no-plans');

  await account.createPlan(PLAN_NAME, EMPTY_PLAN);
  await phone.page.goto('/');
  await phone.openPlan(PLAN_NAME);
  await phone.getButton('Render').tap();
  await captureScreenshot(phone, 'studio-empty-plan');
});
