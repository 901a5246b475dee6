import type { Job } from '@/types/jobs';

import { Editor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import {
  choosePhoto,
  cropPhoto,
  markWall,
  prepareImport,
  startHandleDrag,
  typeWallLength,
} from '../support/photo';
import { createBlankPhoto, createPlanPhoto, MARKED_WALL } from '../support/planPhoto';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

const JOB_TIMEOUT = { timeout: 90_000 };
const JOB_URL = `${API_URL}/ai/jobs/*`;

test('the steps of Photo to Plan', async ({ phone }) => {
  const { page } = phone;
  const photo = await createPlanPhoto(phone);
  await phone.signIn(await TestAccount.create({ tier: 'plus' }));
  await captureAllSizes(phone, 'photo-plan-entry');
  await phone.getButton('Import a floor plan photo').tap();
  await captureAllSizes(phone, 'photo-plan-source');
  page.once('dialog', (dialog) => void dialog.dismiss());
  await phone.getButton('Take a photo').tap();
  await captureScreenshot(phone, 'photo-plan-camera-refused');
  await choosePhoto(phone, photo.jpeg);
  await cropPhoto(phone, photo.paperCorners);
  await captureAllSizes(phone, 'photo-plan-crop');
  await phone.getButton('Turn the photo').tap();
  await expect(phone.getButton('Next')).toBeEnabled();
  await captureScreenshot(phone, 'photo-plan-turned');
  for (let turnIndex = 0; turnIndex < 3; turnIndex++) await phone.getButton('Turn the photo').tap();
  await phone.getButton('Next').tap();
  await markWall(phone, photo.wallEnds);
  await phone.touch.pinch(
    [
      { x: 90, y: 420 },
      { x: 130, y: 460 },
    ],
    [
      { x: 120, y: 440 },
      { x: 210, y: 530 },
    ],
  );
  await startHandleDrag(phone, 'End of the wall', photo.wallEnds[1]);
  await captureScreenshot(phone, 'photo-plan-loupe');
  await phone.touch.release();
  await phone.getButton('Next').tap();
  await captureAllSizes(phone, 'photo-plan-length');
  await typeWallLength(phone, MARKED_WALL.lengthCm);
  await captureAllSizes(phone, 'photo-plan-confirm');
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'photo-plan-offline');
  await phone.setAirplaneMode(false);

  // The real job finishes before the first poll, so this holds its middle stage on screen.
  await page.route(JOB_URL, async (route) => {
    const response = await route.fetch();
    const job: Job = {
      ...(await response.json()),
      status: 'processing',
      stage: 'detecting',
      progress: 0.4,
      result: null,
    };
    await route.fulfill({ response, json: job });
  });
  await phone.getButton('Create plan').tap();
  await expect(phone.getField('Straightening the photo, done')).toBeVisible();
  await captureAllSizes(phone, 'photo-plan-progress');
  await page.unroute(JOB_URL);

  const editor = new Editor(phone);
  await expect(page.getByTestId('tracing-image')).toBeVisible(JOB_TIMEOUT);
  await captureAllSizes(phone, 'photo-plan-editor');
  await editor.selectTool('wall');
  await editor.startDrag([300, 300], [300, 570]);
  await captureScreenshot(phone, 'photo-plan-editor-loupe');
  await phone.touch.cancel();
  await editor.selectTool('select');
  await editor.tapLabel('5.04 m');
  await captureAllSizes(phone, 'photo-plan-wall-length');
  await new EditorSheet(phone).tap('Rescale the plan from this wall');
  await captureAllSizes(phone, 'photo-plan-rescale');
});

test('a photo without a plan', async ({ phone }) => {
  const jpeg = await createBlankPhoto(phone);
  await phone.signIn(await TestAccount.create({ tier: 'plus' }));
  await phone.getButton('Import a floor plan photo').tap();
  await prepareImport(phone, { jpeg }, 400);
  await phone.page.route(`${API_URL}/media`, (route) => route.abort());
  await phone.getButton('Create plan').tap();
  await expect(phone.getText(/No credit was used/)).toBeVisible();
  await captureScreenshot(phone, 'photo-plan-upload-failed');
  await phone.page.unroute(`${API_URL}/media`);
  await phone.getButton('Create plan').tap();
  await expect(phone.getText('Your credit has been returned.')).toBeVisible(JOB_TIMEOUT);
  await captureAllSizes(phone, 'photo-plan-failed');
});

test('a result that waits at the plan limit', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  await account.createPlan('Maple Street');
  const photo = await createPlanPhoto(phone);
  await phone.signIn(account);
  await phone.getButton('Photo to plan').tap();
  await prepareImport(phone, photo, MARKED_WALL.lengthCm);
  await phone.getButton('Create plan').tap();
  await phone.getButton('Back to My Plans').tap();
  await expect(phone.getButton(/^Your plan is ready/)).toBeVisible(JOB_TIMEOUT);
  await captureAllSizes(phone, 'photo-plan-waiting');
  await account.setTier('free');
  await phone.page.goto('/');
  await phone.getButton(/^Your plan is ready/).tap();
  await expect(phone.getButton('Upgrade')).toBeVisible();
  await captureAllSizes(phone, 'photo-plan-limit');
});
