import type { ProductEntry } from '@/types/catalog';

import type { TestAccount } from './account';
import { Catalog } from './catalog';
import { API_URL } from './environment';
import { expect } from './fixtures';
import type { Phone } from './phone';
import { choosePhoto } from './photo';

export const JOB_TIMEOUT = { timeout: 120_000 };

/** A catalogue product's picture, as if it stood on a floor before a wall. */
export async function createFurniturePhoto(
  { page }: Phone,
  account: TestAccount,
  productId: string,
  color: string,
): Promise<Buffer> {
  const [{ product }] = await account.request<ProductEntry[]>('POST', '/catalog/products/lookup', {
    ids: [productId],
  });
  const url = `${API_URL}/catalog/thumbnails/${product.modelKey}?color=${color.slice(1)}`;
  const webp = await (await page.request.get(url, JOB_TIMEOUT)).body();
  const photoPage = await page.context().newPage();
  await photoPage.setViewportSize({ width: 400, height: 300 });
  await photoPage.setContent(`
    <meta name="viewport" content="width=device-width">
    <body style="margin: 0; height: 100vh; background: linear-gradient(#ECE7DE 55%, #D9C9B0 55%)">
      <img style="width: 100%; display: block" src="data:image/webp;base64,${webp.toString('base64')}">
    </body>`);
  const jpeg = await photoPage.screenshot({ type: 'jpeg', quality: 85 });
  await photoPage.close();
  return jpeg;
}

export async function openObjects(phone: Phone): Promise<void> {
  await new Catalog(phone).openTab();
  await phone.getButton('My objects').tap();
}

/** From My objects to the last step, with the kind chosen. */
export async function prepareObject(phone: Phone, jpeg: Buffer, kindLabel: string): Promise<void> {
  await phone.getButton('New object from a photo').tap();
  await choosePhoto(phone, jpeg);
  await phone.getButton('Next').tap();
  await expect(phone.getText('What is it?')).toBeVisible();
  await phone.page.getByRole('radio', { name: kindLabel, exact: true }).tap();
}
