import { createTwoBedroomFlat } from '@/domain/templates';
import { createHouse } from '@/domain/templates/house';

import { Catalog } from '../support/catalog';
import { openEditor } from '../support/editor';
import { EditorSheet } from '../support/editorSheet';
import { API_URL } from '../support/environment';
import { expect, test, TestAccount } from '../support/fixtures';
import { captureAllSizes, captureScreenshot } from '../support/screenshots';

const SOFA_NAME = 'Arden 3-seat sofa';

test('browsing and search', async ({ phone }) => {
  const account = await TestAccount.create({ tier: 'starter' });
  await account.createPlan('Maple Street', createTwoBedroomFlat());
  await account.createPlan('Lake house', createHouse());
  const catalog = new Catalog(phone);
  await phone.signIn(account);
  await catalog.openTab();
  await catalog.waitForImages();
  await captureAllSizes(phone, 'catalog-rooms');
  for (const tab of ['Categories', 'Brands']) {
    await phone.page.getByRole('radio', { name: tab }).tap();
    await catalog.waitForImages();
    await captureAllSizes(phone, `catalog-${tab.toLowerCase()}`);
  }
  await phone.page.getByRole('radio', { name: 'Rooms' }).tap();
  await phone.getButton(/^Bedroom, /).tap();
  await expect(catalog.cards.first()).toBeVisible();
  await catalog.waitForImages();
  await captureScreenshot(phone, 'catalog-room');
  await phone.getButton('Remove Bedroom').tap();
  await catalog.search('green sofa under 230 cm');
  await expect(phone.getButton('Remove Green')).toBeVisible();
  await catalog.waitForImages();
  await captureAllSizes(phone, 'catalog-search');
  await catalog.search(SOFA_NAME);
  await catalog.getCard(SOFA_NAME).tap();
  await catalog.waitForImages();
  await captureAllSizes(phone, 'catalog-details');
  await phone.getButton('Add to a plan').tap();
  await captureScreenshot(phone, 'catalog-choose-plan');
});

test('free tier, loading, errors and offline', async ({ phone }) => {
  const catalog = new Catalog(phone);
  const productsUrl = `${API_URL}/catalog/products?*`;
  await phone.signIn(await TestAccount.create({ units: 'imperial' }));
  await catalog.openTab();
  await phone.page.route(productsUrl, () => undefined);
  await catalog.search('bed');
  await captureScreenshot(phone, 'catalog-loading');
  await phone.page.route(productsUrl, (route) => route.fulfill({ status: 500 }));
  await catalog.search('beds');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreenshot(phone, 'catalog-error');
  await phone.page.unroute(productsUrl);
  await catalog.search('velvet sofa under 20 inches');
  await expect(phone.getText('No exact match')).toBeVisible();
  await catalog.waitForImages();
  await captureAllSizes(phone, 'catalog-nearest');
  await phone
    .getButton(/needs a subscription$/)
    .first()
    .tap();
  await captureScreenshot(phone, 'catalog-paywall');
  await phone.getButton('Close').tap();
  await catalog.search(SOFA_NAME);
  await catalog.getCard(SOFA_NAME).tap();
  await phone.getButton('Add to a plan').tap();
  await captureScreenshot(phone, 'catalog-no-plans');
  await phone.getButton('Close').tap();
  await phone.setAirplaneMode(true);
  await catalog.search('arden');
  await captureScreenshot(phone, 'catalog-offline');
  await catalog.search('submarine');
  await expect(phone.getButton('Start again')).toBeVisible();
  await captureScreenshot(phone, 'catalog-offline-empty');
});

test('picker and inspector', async ({ phone }) => {
  await openEditor(phone, { plan: createTwoBedroomFlat() });
  const catalog = new Catalog(phone);
  const sheet = new EditorSheet(phone);
  await captureAllSizes(phone, 'catalog-toolbar');
  await phone.getButton('Catalogue').tap();
  await catalog.search(SOFA_NAME);
  await expect(catalog.getCard(SOFA_NAME)).toBeVisible();
  await catalog.waitForImages();
  await captureScreenshot(phone, 'catalog-picker');
  await catalog.getCard(SOFA_NAME).tap();
  await expect(sheet.getControl('Duplicate')).toBeVisible();
  await captureAllSizes(phone, 'catalog-inspector');
  await sheet.tap('Width');
  await sheet.pressKeys(...'420');
  await captureScreenshot(phone, 'catalog-inspector-keypad');
  await sheet.pressKeys('submit');
  await sheet.tap('Lock');
  await captureScreenshot(phone, 'catalog-inspector-warning');
  await sheet.tap('More colours');
  await captureScreenshot(phone, 'catalog-inspector-color');
});
