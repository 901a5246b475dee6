import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** The catalogue, in its tab or opened from a plan. */
export class Catalog {
  constructor(private readonly phone: Phone) {}

  get cards(): Locator {
    return this.phone.page.getByTestId('product-card').filter({ visible: true });
  }

  getCard(name: string): Locator {
    return this.cards.filter({ has: this.phone.page.getByText(name, { exact: true }) });
  }

  async openTab(): Promise<void> {
    await this.phone.page.getByRole('tab', { name: 'Catalogue' }).tap();
  }

  async search(query: string): Promise<void> {
    await this.phone.getField('Search the catalogue').fill(query);
  }

  /** The server renders a thumbnail on its first request. */
  async waitForImages(): Promise<void> {
    const images = this.phone.page.locator('img[src*="/catalog/thumbnails/"]');
    await expect(images.first()).toBeAttached();
    await expect
      .poll(
        () =>
          images.evaluateAll((elements: HTMLImageElement[]) => elements.every(({ complete }) => complete)),
        {
          timeout: 120_000,
        },
      )
      .toBe(true);
  }
}
