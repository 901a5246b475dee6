import { expect, type Locator } from '@playwright/test';

import type { Point } from '@/domain/geometry/types';
import type { Tool } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { TestAccount, type AccountOptions } from './account';
import type { Phone } from './phone';

/** A plan position in centimetres. */
export type PlanPoint = [x: number, y: number];

export interface OpenEditorOptions extends AccountOptions {
  plan?: Plan;
  name?: string;
}

const STABLE_DURATION_MS = 150;

/** The editor screen of one phone. Every gesture is made of real touch events. */
export class Editor {
  constructor(readonly phone: Phone) {}

  get canvas(): Locator {
    return this.phone.page.getByTestId('plan-canvas').filter({ visible: true });
  }

  /** The plan-to-screen transform of the drawing, read once it has stopped moving. */
  getTransform(): Promise<{ scale: number; offsetX: number; offsetY: number }> {
    const group = this.canvas.getByTestId('plan-view').getByTestId('viewport-shapes');
    return group.evaluate(async (element: SVGGElement, stableDurationMs) => {
      for (let previous = ''; ;) {
        const { a: scale, e: offsetX, f: offsetY } = element.getScreenCTM() ?? new DOMMatrix();
        const current = [scale, offsetX, offsetY].join();
        if (current === previous) return { scale, offsetX, offsetY };
        previous = current;
        await new Promise((resolve) => setTimeout(resolve, stableDurationMs));
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }
    }, STABLE_DURATION_MS);
  }

  async toScreenPoints(...points: PlanPoint[]): Promise<Point[]> {
    const { scale, offsetX, offsetY } = await this.getTransform();
    return points.map(([x, y]) => ({ x: x * scale + offsetX, y: y * scale + offsetY }));
  }

  async selectTool(name: Exclude<Tool['name'], 'measure'>): Promise<void> {
    await this.phone.page.getByTestId(`tool-${name}`).tap();
  }

  async tapAt(point: PlanPoint): Promise<void> {
    const [screenPoint] = await this.toScreenPoints(point);
    await this.phone.touch.tap(screenPoint);
  }

  /** Leaves the finger down at `to`. */
  async startDrag(from: PlanPoint, to: PlanPoint): Promise<void> {
    const [screenFrom, screenTo] = await this.toScreenPoints(from, to);
    await this.phone.touch.press(screenFrom);
    await this.phone.touch.moveTo(screenTo);
  }

  async drag(from: PlanPoint, to: PlanPoint): Promise<void> {
    await this.startDrag(from, to);
    await this.phone.touch.release();
  }

  /** Drags from each point to the next with the Wall tool. */
  async drawWalls(...points: PlanPoint[]): Promise<void> {
    await this.selectTool('wall');
    for (let index = 1; index < points.length; index++) await this.drag(points[index - 1], points[index]);
  }

  /** The lengths, names and areas on the canvas that read `text`, hidden ones included. */
  getLabels(text: string | RegExp): Locator {
    return this.canvas.getByTestId('plan-view').getByText(text, { exact: true });
  }

  /** Labels take no touches themselves, so this touches the canvas where `label` is drawn. */
  async tapLabel(label: string | Locator): Promise<void> {
    const locator = (typeof label === 'string' ? this.getLabels(label) : label).first();
    await expect(locator).toBeVisible();
    await this.getTransform();
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} has no bounding box`);
    await this.phone.touch.tap({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  }

  /** Presses one key of the open keypad for each character of `text`, then submits. */
  async typeOnKeypad(text: string): Promise<void> {
    for (const character of text) await this.phone.page.getByTestId(`key-${character}`).tap();
    await this.phone.page.getByTestId('key-submit').tap();
  }

  async waitUntilSynced(): Promise<void> {
    await expect(this.phone.page.getByTestId('sync-badge').filter({ visible: true })).toContainText('Synced');
  }
}

/** Creates an account with one plan, signs in and opens that plan. */
export async function openEditor(
  phone: Phone,
  { plan, name = 'Maple Street', ...accountOptions }: OpenEditorOptions = {},
): Promise<{ editor: Editor; account: TestAccount; planId: string }> {
  const account = await TestAccount.create(accountOptions);
  const planId = await account.createPlan(name, plan);
  await phone.signIn(account);
  await phone.openPlan(name);
  const editor = new Editor(phone);
  await expect(editor.canvas).toBeVisible();
  return { editor, account, planId };
}
