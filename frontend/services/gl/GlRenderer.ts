import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';

import type { CapturedFrame, GlStage, SaveFrame, StageRenderer, ViewSize } from './GlStage';
import './polyfillFinalizationRegistry';
import { releaseGpuObjects } from './releaseGpuObjects';

const FIRST_FRAME_SECONDS = 1 / 60;
/** Bounds the step of an animation after a stall. */
const MAX_FRAME_SECONDS = 0.25;

/** expo-gl has no canvas element, and three reads only these members of one. */
function createCanvas(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  return {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  } as unknown as HTMLCanvasElement;
}

/** Draws a stage on one GL context, on demand. The constructor throws if the context is not WebGL 2. */
export class GlRenderer implements StageRenderer {
  private readonly renderer: WebGLRenderer;
  private frameRequestId: number | null = null;
  private previousFrameTimeMs: number | null = null;
  private isPaused = false;

  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    private readonly stage: GlStage,
    private readonly size: ViewSize,
  ) {
    this.renderer = new WebGLRenderer({ canvas: createCanvas(gl), context: gl });
    this.renderer.setClearColor(0x000000, 0);
    this.renderer.shadowMap.enabled = true;
    stage.camera.aspect = size.width / size.height;
    stage.camera.updateProjectionMatrix();
    stage.setRenderer(this);
    this.requestFrame();
  }

  requestFrame(): void {
    if (this.isPaused || this.frameRequestId !== null) return;
    this.frameRequestId = requestAnimationFrame((timeMs) => this.drawFrame(timeMs));
  }

  /** Draws again without presenting, because a presented frame's buffer is undefined. */
  async captureFrame(saveFrame: SaveFrame): Promise<CapturedFrame> {
    this.renderer.render(this.stage.scene, this.stage.camera);
    return { uri: await saveFrame(this.gl), size: this.size };
  }

  /** iOS terminates an app that calls GL in the background. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) this.cancelFrame();
    else this.requestFrame();
  }

  dispose(): void {
    this.cancelFrame();
    this.stage.setRenderer(null);
    releaseGpuObjects(this.stage.scene);
    this.renderer.dispose();
  }

  private cancelFrame(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.previousFrameTimeMs = null;
  }

  private drawFrame(timeMs: number): void {
    this.frameRequestId = null;
    const elapsedSeconds =
      this.previousFrameTimeMs === null ? FIRST_FRAME_SECONDS : (timeMs - this.previousFrameTimeMs) / 1000;
    const isAnimating = this.stage.prepareFrame({
      ...this.size,
      elapsedSeconds: Math.min(elapsedSeconds, MAX_FRAME_SECONDS),
    });
    this.renderer.render(this.stage.scene, this.stage.camera);
    this.gl.endFrameEXP();
    this.previousFrameTimeMs = isAnimating ? timeMs : null;
    if (isAnimating) this.requestFrame();
  }
}
