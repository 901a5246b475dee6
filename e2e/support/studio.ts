import { expect, type Locator } from '@playwright/test';

import { createStudio } from '@/domain/templates/studio';
import type { Tier } from '@/types/billing';
import type { Plan } from '@/types/plan';

import { TestAccount } from './account';
import type { Phone } from './phone';

/** Longer than a job may take. */
const RENDER_TIMEOUT_MS = 190_000;

export const PLAN_NAME = 'Maple Street';

export class Studio {
  constructor(
    private readonly phone: Phone,
    readonly account: TestAccount,
    readonly planId: string,
  ) {}

  /** Signs in to a new account with one plan, ending on My Plans. */
  static async create(phone: Phone, tier: Tier = 'plus', plan: Plan = createStudio()): Promise<Studio> {
    const account = await TestAccount.create({ tier });
    const planId = await account.createPlan(PLAN_NAME, plan);
    await phone.signIn(account);
    return new Studio(phone, account, planId);
  }

  openGallery(): Promise<void> {
    return this.phone.page.getByRole('tab', { name: 'Gallery' }).tap();
  }

  getChoice(name: string): Locator {
    return this.phone.page.getByRole('radio', { name, exact: true });
  }

  async waitForViewfinder(): Promise<void> {
    await expect(this.phone.page.getByTestId('viewfinder').locator('canvas')).toBeVisible();
    await expect(this.phone.getText('Loading furniture…')).toBeHidden({ timeout: 60_000 });
  }

  async sendReply(text: string): Promise<void> {
    await this.phone.getField('Reply').fill(text);
    await this.phone.getButton('Send').tap();
  }

  /** Resolves to the picture's button once its image has been decoded. */
  async waitForPicture(pictureNumber: number): Promise<Locator> {
    const picture = this.phone.getButton(`Open picture ${pictureNumber}`);
    await expect(picture).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
    await expect
      .poll(() => picture.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
    return picture;
  }
}
