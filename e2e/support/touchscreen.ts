import type { CDPSession, Page } from '@playwright/test';

import type { Point } from '@/domain/geometry/types';

const MOVE_STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping that. */
const REST_DURATION_MS = 100;

/** Real multi-touch input through Chromium's DevTools protocol. Positions are in CSS pixels. */
export class Touchscreen {
  private readonly fingers = new Map<number, Point>();
  private hasMoved = false;

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async press(point: Point, fingerId = 0): Promise<void> {
    this.fingers.set(fingerId, point);
    await this.dispatchEvent('touchStart', [...this.fingers]);
  }

  /** Moves the pressed fingers together, in steps. `targets` is indexed by finger id. */
  async moveTo(...targets: Point[]): Promise<void> {
    const origins = new Map(this.fingers);
    this.hasMoved = true;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const ratio = step / MOVE_STEP_COUNT;
      for (const [fingerId, origin] of origins) {
        const target = targets[fingerId] ?? origin;
        this.fingers.set(fingerId, {
          x: origin.x + (target.x - origin.x) * ratio,
          y: origin.y + (target.y - origin.y) * ratio,
        });
      }
      await this.dispatchEvent('touchMove', [...this.fingers]);
    }
  }

  async release(fingerId = 0): Promise<void> {
    if (this.hasMoved) await this.page.waitForTimeout(REST_DURATION_MS);
    this.hasMoved = false;
    const releasedFingers = [...this.fingers].filter(([id]) => id === fingerId);
    this.fingers.delete(fingerId);
    await this.dispatchEvent('touchEnd', this.fingers.size > 0 ? releasedFingers : []);
  }

  /** The system takes the touch away, as an incoming call does. */
  async cancel(): Promise<void> {
    this.fingers.clear();
    await this.dispatchEvent('touchCancel', []);
  }

  async tap(point: Point): Promise<void> {
    await this.press(point);
    await this.release();
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.press(from);
    await this.moveTo(to);
    await this.release();
  }

  async pinch(from: [Point, Point], to: [Point, Point]): Promise<void> {
    await this.press(from[0], 0);
    await this.press(from[1], 1);
    await this.moveTo(...to);
    await this.release(1);
    await this.release(0);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingers: [number, Point][],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([id, { x, y }]) => ({ id, x, y })),
    });
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
