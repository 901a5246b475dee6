import { createTwoBedroomFlat } from '@/domain/templates';

import { Ar } from '../support/ar';
import { Catalog } from '../support/catalog';
import { openEditor } from '../support/editor';
import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

test('placing a piece from the AR tab', async ({ phone }) => {
  const ar = new Ar(phone);
  await phone.signIn(await TestAccount.create({ tier: 'starter' }));
  await ar.openTab();
  await expect(phone.page.getByTestId('piece-tray')).toBeVisible();
  await ar.chooseProduct('Arden 3-seat sofa');
  await captureAllSizes(phone, 'ar-lead-in');
  await ar.answerCameraPrompt('Continue', false);
  await captureScreenshot(phone, 'ar-refused');
  await ar.answerCameraPrompt('Open Settings', true);
  await captureScreenshot(phone, 'ar-aiming');
  await ar.turnPhone(0, 95);
  await captureScreenshot(phone, 'ar-searching');
  await ar.turnPhone(0);
  await ar.placePiece();
  await captureAllSizes(phone, 'ar-placed');
  await phone.getButton(/Adjust phone height/).tap();
  await captureAllSizes(phone, 'ar-height');
  await phone.getButton('Close').tap();
  await ar.turnPhone(60);
  await captureScreenshot(phone, 'ar-out-of-view');
  await phone.getButton('Back').tap();
  await new Catalog(phone).waitForImages();
  await captureAllSizes(phone, 'ar-tab');
});

test('a plan’s pieces in AR', async ({ phone }) => {
  const ar = new Ar(phone);
  const { page } = phone;
  await openEditor(phone, { plan: createTwoBedroomFlat(), tier: 'starter' });
  await phone.getButton('AR').tap();
  await ar.answerCameraPrompt('Continue', true);
  await expect(phone.getText('Your plan’s pieces come first')).toBeVisible();
  await new Catalog(phone).waitForImages();
  await captureAllSizes(phone, 'ar-tray');
  await ar.chooseProduct('Eira linen armchair');
  await ar.placePiece({ x: 195, y: 480 });
  await captureScreenshot(phone, 'ar-armchair');

  const viewerPagePromise = page.context().waitForEvent('page');
  await phone.getButton('Walk around it').tap();
  const viewerPage = await viewerPagePromise;
  await viewerPage.waitForLoadState();
  await viewerPage.screenshot({ path: 'screenshots/ar-quick-look-page.png' });
  await viewerPage.goto(`${API_URL}/ar/expired/view`);
  await viewerPage.screenshot({ path: 'screenshots/ar-quick-look-expired.png' });
  await viewerPage.close();

  await page.route(`${API_URL}/catalog/models/*`, (route) => route.abort());
  await phone.getButton('Change piece').tap();
  await ar.chooseProduct('Chiba pumpkin pouffe');
  await expect(page.getByRole('alert').filter({ visible: true })).toBeVisible();
  await captureScreenshot(phone, 'ar-model-failed');
  await phone.setAirplaneMode(true);
  await captureAllSizes(phone, 'ar-offline');

  await phone.getButton('Back').tap();
  await page.evaluate(() => localStorage.setItem('preview/hasNoMotionSensors', 'true'));
  await phone.getButton('AR').tap();
  await captureScreenshot(phone, 'ar-unsupported');
});

test('AR on the free tier', async ({ phone }) => {
  await phone.signIn(await TestAccount.create());
  await new Ar(phone).openTab();
  await new Catalog(phone).waitForImages();
  await captureScreenshot(phone, 'ar-tab-free');
  await phone.getButton('Unlock AR').tap();
  await captureScreenshot(phone, 'ar-paywall');
});
