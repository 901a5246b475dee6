import { expect, type Locator, type Page } from '@playwright/test';

import type { TestAccount } from './account';
import { API_URL } from './environment';
import { Touchscreen } from './touchscreen';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const SCREEN_SIZES = {
  regular: { width: 390, height: 844, insets: SAFE_AREA_INSETS },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** One device running the preview: a browser context with storage of its own. */
export class Phone {
  /** Uncaught exceptions of the page. A test fails if any is left here. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly touch: Touchscreen,
    readonly setScreenSize: (size: keyof typeof SCREEN_SIZES) => Promise<void>,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async create(page: Page): Promise<Phone> {
    // Against `npm run dev`, saving a file must not reload the page under a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    return new Phone(page, new Touchscreen(page, session), async (size) => {
      const { insets, ...viewport } = SCREEN_SIZES[size];
      await page.setViewportSize(viewport);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Launches the app for the first time and skips the intro. */
  async openWelcome(): Promise<void> {
    await this.page.goto('/');
    await this.getButton('Skip').tap();
  }

  /** Launches the app for the first time and signs in, ending on My Plans. */
  async signIn(account: Pick<TestAccount, 'email' | 'password'>): Promise<void> {
    await this.openWelcome();
    await this.getField('E-mail').fill(account.email);
    await this.getField('Password').fill(account.password);
    await this.getButton('Sign in').tap();
    await expect(this.page.getByRole('heading', { name: 'My Plans' })).toBeVisible();
  }

  getPlanCard(name: string): Locator {
    return this.page.getByTestId('plan-card').filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** From My Plans. */
  async openPlan(name: string): Promise<void> {
    await this.getPlanCard(name).tap();
  }

  /** The preview's own files still load, as an installed app's do, so a reload works while offline. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.setServerReachable(!isOn);
    await this.page.evaluate((isOnline) => {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }, !isOn);
  }

  async setServerReachable(isReachable: boolean): Promise<void> {
    await this.page.unroute(`${API_URL}/**`);
    if (!isReachable) await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  }
}
