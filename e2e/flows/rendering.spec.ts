import { normalizeAngleDeg } from '@/domain/geometry';
import { listViewableRooms, suggestView } from '@/domain/rendering';
import { createStudio } from '@/domain/templates/studio';

import { expect, test } from '../support/fixtures';
import { takeOutboxFile } from '../support/previewOutbox';
import { PLAN_NAME, Studio } from '../support/studio';

const SAGE = '#8FA88F';

test('a rendering appears and costs one credit', { tag: '@acceptance-5' }, async ({ phone }) => {
  const studio = await Studio.create(phone);
  await phone.openPlan(PLAN_NAME);
  await phone.getButton('Render').tap();
  await studio.waitForViewfinder();
  await phone.getButton('Next').tap();
  await expect(phone.getText('Uses 1 of your 20 credits')).toBeVisible();
  await phone.getField('Describe the look').fill('Cosy Scandinavian evening, sage walls, oak floor');
  await phone.getButton('Generate').tap();

  await studio.waitForPicture(1);
  await expect(phone.getText('Sage walls')).toBeVisible();
  await expect(phone.getText('Uses 1 of your 19 credits')).toBeVisible();
  await phone.getButton('Back').tap();
  await phone.getButton('Back').tap();
  await expect(phone.getButton('Plus · 19 credits')).toBeVisible();
});

test('a chat survives a restart, and its picture is compared, saved and applied', async ({ phone }) => {
  const { page, touch } = phone;
  const plan = { ...createStudio(), items: {} };
  const studio = await Studio.create(phone, 'plus', plan);
  await studio.openGallery();
  await phone.getButton('New rendering').tap();
  await studio.waitForViewfinder();
  await touch.drag({ x: 300, y: 220 }, { x: 150, y: 220 });
  await phone.getButton('Next').tap();
  await studio.getChoice('Coastal').tap();
  const request = page.waitForRequest((sent) => sent.method() === 'POST' && sent.url().endsWith('/ai/jobs'));
  await phone.getButton('Generate').tap();
  const { yaw } = (await request).postDataJSON().input.scene.camera;
  const suggestedView = suggestView(plan, listViewableRooms(plan)[0].id)!;
  expect(normalizeAngleDeg(yaw - suggestedView.headingDeg)).toBeCloseTo(30, -1);
  await studio.waitForPicture(1);

  await studio.sendReply('flibbertigibbet');
  await expect(phone.getText(/No credit was used/)).toBeVisible();
  await studio.sendReply('sage walls, and turn left a bit');
  await expect(phone.getText('Turned left 15°')).toBeVisible();
  await page.goto('/');
  await studio.openGallery();
  await expect(phone.getText('2 pictures')).toBeVisible({ timeout: 120_000 });
  await expect(phone.getButton('Plus · 18 credits')).toBeVisible();

  await page.getByTestId('gallery-tile').first().tap();
  await phone.getButton('Compare').tap();
  await touch.drag({ x: 195, y: 400 }, { x: 300, y: 400 });
  await expect
    .poll(async () => (await page.getByTestId('compared-picture').boundingBox())?.width)
    .toBeCloseTo(300, -1);
  await touch.pinch(
    [
      { x: 100, y: 400 },
      { x: 160, y: 400 },
    ],
    [
      { x: 40, y: 400 },
      { x: 220, y: 400 },
    ],
  );
  const picture = page.getByRole('img', { name: /^Picture 2/ });
  await expect.poll(async () => (await picture.boundingBox())?.width).toBeGreaterThan(600);

  await phone.getButton('Save').tap();
  const { content } = await takeOutboxFile(phone, 'saveImageToGallery');
  expect(content.toString('latin1', 6, 10)).toBe('JFIF');

  await phone.getButton('Colours').tap();
  await phone.getButton('The whole plan').tap();
  await expect
    .poll(async () =>
      (await studio.account.getPlanContent(studio.planId)).walls.flatMap((wall) => [
        wall.colorLeft,
        wall.colorRight,
      ]),
    )
    .toContain(SAGE);
});
