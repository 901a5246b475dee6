import type { Route } from '@playwright/test';

import { createRoomPlan } from '@/domain/sync/testing/fixtures';
import type { Job } from '@/types/jobs';
import type { UserObject } from '@/types/objects';

import { Catalog } from '../support/catalog';
import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import { createFurniturePhoto, JOB_TIMEOUT, openObjects, prepareObject } from '../support/objects';
import { choosePhoto } from '../support/photo';
import { createBlankPhoto } from '../support/planPhoto';
import { observeRenderers, SceneView } from '../support/scene';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

const OBJECTS_URL = `${API_URL}/objects`;

test('the steps of Photo to 3D', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'plus' });
  const jpeg = await createFurniturePhoto(phone, account, 'arden-3-seat-sofa', '#2A6E72');
  await phone.signIn(account);
  await new Catalog(phone).openTab();
  await captureAllSizes(phone, 'objects-entry');
  await phone.getButton('My objects').tap();
  await captureAllSizes(phone, 'objects-empty');
  await phone.getButton('New object from a photo').tap();
  await captureScreenshot(phone, 'objects-source');
  await choosePhoto(phone, jpeg);
  await captureScreenshot(phone, 'objects-crop');
  await phone.getButton('Next').tap();
  await phone.page.getByRole('radio', { name: 'Sofa' }).tap();
  await captureAllSizes(phone, 'objects-form');
  await phone.getField('Real width in cm (optional)').fill('2');
  await phone.getButton('Make it 3D').tap();
  await captureScreenshot(phone, 'objects-form-error');
});

test('My objects loading and failing to load', async ({ phone }) => {
  await phone.signIn(await TestAccount.create());
  const request = new Promise<Route>((resolve) => void phone.page.route(OBJECTS_URL, resolve, { times: 1 }));
  await openObjects(phone);
  await captureScreenshot(phone, 'objects-loading');
  await phone.page.route(OBJECTS_URL, (route) => route.fulfill({ status: 500 }));
  await (await request).fulfill({ status: 500 });
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'objects-error');
  await phone.getButton('New object from a photo').tap();
  await expect(phone.getButton('Continue with Plus')).toBeVisible();
  await captureScreenshot(phone, 'paywall-photo-3d');
});

test('My objects', async ({ phone }) => {
  const { page } = phone;
  const account = await TestAccount.create({ tier: 'plus' });
  await account.createPlan('Maple Street', createRoomPlan());
  const jpeg = await createFurniturePhoto(phone, account, 'arden-3-seat-sofa', '#2A6E72');
  const blankJpeg = await createBlankPhoto(phone);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await observeRenderers(page);
  await phone.signIn(account);
  await openObjects(phone);
  await prepareObject(phone, blankJpeg, 'Other');
  await phone.getButton('Make it 3D').tap();
  await expect(phone.getText('No piece found')).toBeVisible(JOB_TIMEOUT);
  await captureScreenshot(phone, 'objects-failed');
  await phone.getButton('Back').tap();

  await prepareObject(phone, jpeg, 'Sofa');
  await phone.getButton('Make it 3D').tap();
  await expect(page.getByTestId('turntable')).toBeVisible(JOB_TIMEOUT);
  await captureAllSizes(phone, 'objects-ready');
  await phone.touch.drag({ x: 100, y: 300 }, { x: 300, y: 300 });
  await phone.getButton('Rename').tap();
  await phone.getField('Object name').fill('The long teal sofa from Gran’s front room in Harrogate');
  await captureScreenshot(phone, 'objects-rename');
  await phone.getButton('Save').tap();
  await captureScreenshot(phone, 'objects-turned');

  // A real job is too short to hold on screen.
  const [sofa, failure] = await account.request<UserObject[]>('GET', '/objects');
  const input = { ...sofa.input, name: 'My sofa' };
  const running: UserObject = { ...sofa, id: 'running', input, status: 'processing', product: null };
  const job: Partial<Job> = { id: 'running', status: 'processing', stage: 'fitting', progress: 0.35 };
  await page.route(OBJECTS_URL, (route) => route.fulfill({ json: [running, sofa, failure] }));
  await page.route(`${API_URL}/ai/jobs/running`, (route) => route.fulfill({ json: job }));
  await phone.getButton('Back').tap();
  await expect(page.getByTestId('object-card').nth(1).locator('img')).toBeVisible(JOB_TIMEOUT);
  await captureAllSizes(phone, 'objects-list');
  await phone.getButton(/^My sofa/).tap();
  await captureAllSizes(phone, 'objects-running');
  await phone.getButton('Back').tap();
  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'objects-offline');
  await phone.setAirplaneMode(false);

  await page.reload();
  await phone.openPlan('Maple Street');
  await phone.getButton('Catalogue').tap();
  await captureAllSizes(phone, 'objects-picker');
  await phone.getButton('My objects').tap();
  await phone.getButton(/^The long teal sofa/).tap();
  await captureScreenshot(phone, 'objects-placed');
  await phone.getButton('Close').tap();
  await new SceneView(phone).open();
  await captureScreenshot(phone, 'objects-scene');
});
