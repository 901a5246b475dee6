import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PerspectiveCamera, Scene } from 'three';

/** A size in screen points. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface Frame extends ViewSize {
  /** The time since the previous frame of the same animation. */
  elapsedSeconds: number;
}

export interface CapturedFrame {
  uri: string;
  size: ViewSize;
}

/** Saves what a context has drawn, and resolves to the picture's URI. */
export type SaveFrame = (gl: ExpoWebGLRenderingContext) => Promise<string>;

export interface StageRenderer {
  requestFrame(): void;
  captureFrame(saveFrame: SaveFrame): Promise<CapturedFrame>;
}

/** What a GL surface draws. It outlives the GL context, which the system may replace at any time. */
export class GlStage {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera();
  private renderer: StageRenderer | null = null;

  setRenderer(renderer: StageRenderer | null): void {
    this.renderer = renderer;
  }

  /** Frames are drawn only on request. Requests before the next frame are coalesced. */
  requestFrame(): void {
    this.renderer?.requestFrame();
  }

  async captureFrame(saveFrame: SaveFrame): Promise<CapturedFrame> {
    if (!this.renderer) throw new Error('The stage is not on screen');
    return this.renderer.captureFrame(saveFrame);
  }

  /** Runs before each frame. Returns `true` while an animation needs another frame. */
  prepareFrame(_frame: Frame): boolean {
    return false;
  }
}
