import { expect, type Locator } from '@playwright/test';

import type { Point } from '@/domain/geometry';

import { Catalog } from './catalog';
import type { Phone } from './phone';

/** Drives the AR screens and the preview's stand-ins for the camera prompt and the motion sensors. */
export class Ar {
  constructor(private readonly phone: Phone) {}

  async openTab(): Promise<void> {
    await this.phone.page.getByRole('tab', { name: 'AR', exact: true }).tap();
  }

  /** From the AR tab or the tray. */
  async chooseProduct(name: string): Promise<void> {
    const catalog = new Catalog(this.phone);
    await this.phone.getButton('Browse the catalogue').tap();
    await catalog.search(name);
    await catalog.getCard(name).tap();
  }

  /** Taps `buttonName` and answers the camera prompt or the settings page that it opens. */
  async answerCameraPrompt(buttonName: string, isAllowed: boolean): Promise<void> {
    this.phone.page.once('dialog', (dialog) => void (isAllowed ? dialog.accept() : dialog.dismiss()));
    await this.phone.getButton(buttonName).tap();
  }

  /** A positive `yawDeg` turns left. At a `pitchDeg` of 90 the phone is upright. */
  async turnPhone(yawDeg: number, pitchDeg = 73): Promise<void> {
    await this.phone.page.evaluate(
      ([alpha, beta]) =>
        window.dispatchEvent(new DeviceOrientationEvent('deviceorientation', { alpha, beta, gamma: 0 })),
      [yawDeg, pitchDeg],
    );
  }

  async placePiece(point: Point = { x: 195, y: 430 }): Promise<void> {
    await expect(this.phone.getText('Tap the floor to place it')).toBeVisible();
    await this.phone.touch.tap(point);
    await expect(this.phone.getText('Drag to move, twist to turn')).toBeVisible();
  }

  getWidthLabel(): Locator {
    return this.phone.page.getByTestId('ar-label-widthCm');
  }

  async getWidthLabelCenter(): Promise<Point> {
    const { x, y, width, height } = (await this.getWidthLabel().boundingBox())!;
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }
}
