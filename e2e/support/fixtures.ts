import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { Phone } from './phone';

interface Fixtures {
  phone: Phone;
  /** Starts another device with empty storage. */
  createPhone: () => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async phone({ page }, use) {
    const phone = await Phone.create(page);
    await use(phone);
    expect(phone.pageErrors).toEqual([]);
  },
  async createPhone({ browser }, use) {
    const devices: { context: BrowserContext; phone: Phone }[] = [];
    await use(async () => {
      const context = await browser.newContext();
      const phone = await Phone.create(await context.newPage());
      devices.push({ context, phone });
      return phone;
    });
    for (const { context } of devices) await context.close();
    expect(devices.flatMap(({ phone }) => phone.pageErrors)).toEqual([]);
  },
});

export { TestAccount } from './account';
export { expect };
