import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Component } from 'react';

/** What all stand-in contexts have been asked to do. */
export const glUsage = {
  frameCount: 0,
  drawCallCount: 0,
  /** Buffers, vertex arrays and textures with storage that were created and not deleted. */
  liveObjects: new Set<object>(),
  /** Set it to `false` to make the next view fail as on a device with no WebGL 2. */
  isSupported: true,
};

function trackObject(): object {
  const glObject = {};
  glUsage.liveObjects.add(glObject);
  return glObject;
}

/** A context that draws nothing, accepts every call and counts in `glUsage`. Constants equal their names. */
export function createGlStandIn(): ExpoWebGLRenderingContext {
  let boundTexture = {};
  const countDrawCall = (): number => glUsage.drawCallCount++;
  const forgetObject = (glObject: object): boolean => glUsage.liveObjects.delete(glObject);
  const members: Record<string | symbol, unknown> = {
    drawingBufferWidth: 390,
    drawingBufferHeight: 844,
    getContextAttributes: () => {
      if (!glUsage.isSupported) throw new Error('glUsage.isSupported is false.');
      return { alpha: true };
    },
    getParameter: (name: string) => {
      if (name === 'VERSION') return 'WebGL 2.0';
      return name === 'VIEWPORT' || name === 'SCISSOR_BOX' ? [0, 0, 390, 844] : 4096;
    },
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_program: object, name: string) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    createBuffer: trackObject,
    createVertexArray: trackObject,
    bindTexture: (_target: string, texture: object) => (boundTexture = texture),
    texStorage2D: () => glUsage.liveObjects.add(boundTexture),
    deleteBuffer: forgetObject,
    deleteVertexArray: forgetObject,
    deleteTexture: forgetObject,
    drawArrays: countDrawCall,
    drawElements: countDrawCall,
    endFrameEXP: () => glUsage.frameCount++,
  };
  return new Proxy(members, {
    get: (_target, name) => members[name] ?? (/^[A-Z]/.test(String(name)) ? name : () => ({})),
  }) as unknown as ExpoWebGLRenderingContext;
}

/** Stands in for expo-gl's view in Jest. */
export class GLView extends Component<{ onContextCreate(gl: ExpoWebGLRenderingContext): void }> {
  override componentDidMount(): void {
    this.props.onContextCreate(createGlStandIn());
  }

  override render(): null {
    return null;
  }
}
