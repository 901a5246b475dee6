import type { Page } from '@playwright/test';
import type { Camera, Mesh, Scene, WebGLRenderer } from 'three';

import type { Point } from '@/domain/geometry';

import { expect } from './fixtures';
import type { Phone } from './phone';

interface RenderRecord {
  scene: Scene;
  camera: Camera;
  frameCount: number;
}

declare global {
  var renderRecord: RenderRecord | undefined;
}

const IDLE_TIMEOUT_MS = 500;

/** Records what the newest renderer draws, through three's hook for developer tools. Call it before the app loads. */
export async function observeRenderers(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const devtools = new EventTarget();
    Object.assign(globalThis, { __THREE_DEVTOOLS__: devtools });
    devtools.addEventListener('observe', (event) => {
      const renderer = (event as CustomEvent<WebGLRenderer>).detail;
      if (!('render' in renderer)) return;
      const render = renderer.render.bind(renderer);
      let frameCount = 0;
      renderer.render = (scene, camera) => {
        render(scene, camera);
        globalThis.renderRecord = {
          scene: scene as Scene,
          camera,
          frameCount: ++frameCount,
        };
      };
    });
  });
}

/** The 3D view. It needs `observeRenderers`. */
export class SceneView {
  constructor(private readonly phone: Phone) {}

  async open(): Promise<void> {
    await this.phone.getButton('3D').tap();
    await expect(this.phone.page.getByTestId('scene')).toBeVisible();
    await this.waitUntilIdle();
  }

  async selectMode(name: 'Orbit' | 'Walk'): Promise<void> {
    await this.phone.page.getByRole('radio', { name }).tap();
    await this.waitUntilIdle();
  }

  /** Waits until every model has loaded and no more frames are drawn. */
  async waitUntilIdle(): Promise<void> {
    const { page } = this.phone;
    const getFrameCount = (): Promise<number | undefined> => page.evaluate(() => renderRecord?.frameCount);
    await expect(async () => {
      await expect(page.getByText('Loading furniture…')).toBeHidden();
      const frameCount = await getFrameCount();
      await page.waitForTimeout(IDLE_TIMEOUT_MS);
      expect(await getFrameCount()).toBe(frameCount ?? NaN);
    }).toPass({ timeout: 120_000 });
  }

  /** In plan centimetres. */
  getCameraPosition(): Promise<Point & { heightCm: number }> {
    return this.phone.page.evaluate(() => {
      const { x, y, z } = renderRecord!.camera.position;
      return { x: x * 100, y: z * 100, heightCm: y * 100 };
    });
  }

  toScreenPoint({ x, y }: Point, heightCm = 0): Promise<Point> {
    return this.phone.page.evaluate(
      ([sceneX, sceneY, sceneZ]) => {
        const { camera } = renderRecord!;
        const projected = camera.position.clone().set(sceneX, sceneY, sceneZ).project(camera);
        return { x: ((projected.x + 1) * innerWidth) / 2, y: ((1 - projected.y) * innerHeight) / 2 };
      },
      [x / 100, heightCm / 100, y / 100],
    );
  }

  async tapAt(point: Point, heightCm = 0): Promise<void> {
    await this.phone.touch.tap(await this.toScreenPoint(point, heightCm));
  }

  /** The bounding box of an item's drawn vertices along the scene's axes, in centimetres. */
  measureItem(itemId: string): Promise<{ x: number; y: number; z: number; vertexCount: number }> {
    return this.phone.page.evaluate((name) => {
      const { scene } = renderRecord!;
      const min = scene.position.clone().setScalar(Infinity);
      const max = scene.position.clone().setScalar(-Infinity);
      let vertexCount = 0;
      scene.getObjectByName(name)?.traverseVisible((object) => {
        const positions = (object as Partial<Mesh>).geometry?.getAttribute('position');
        for (let index = 0; positions && index < positions.count; index++, vertexCount++) {
          const vertex = min.clone().fromBufferAttribute(positions, index).applyMatrix4(object.matrixWorld);
          min.min(vertex);
          max.max(vertex);
        }
      });
      const { x, y, z } = max.sub(min).multiplyScalar(100);
      return { x, y, z, vertexCount };
    }, `item:${itemId}`);
  }
}
