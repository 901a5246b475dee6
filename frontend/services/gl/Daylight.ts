import {
  DirectionalLight,
  Group,
  HemisphereLight,
  Mesh,
  PlaneGeometry,
  ShadowMaterial,
  Vector3,
} from 'three';

import { getDirectionFromAngle } from '@/domain/geometry';

/**
 * Each intensity is the share of a surface's own colour that the light returns when it strikes head on.
 * On a floor they add up to 1, and there is no tone mapping, so a surface matches its swatch.
 */
const LIGHTING = {
  outdoors: { sky: 0.64, sun: 0.42, fill: 0.28, sunDirection: new Vector3(0.57, 0.81, 0.14) },
  // A ceiling blocks the sun, so the sky does the work and a lower sun reaches in through the windows.
  indoors: { sky: 0.9, sun: 0.6, fill: 0.22, sunDirection: new Vector3(0.62, 0.6, 0.5) },
};
const DEFAULT_FILL_AZIMUTH_DEG = 117;
const FILL_HEIGHT_RATIO = 0.2;
const SHADOW_MAP_SIZE = 2048;
const SHADOW_BLUR_METERS = 0.04;
const MAX_SHADOW_BLUR_TEXELS = 6;

/** A warm sun that casts soft shadows, a sky, and a fill that tells one wall from the next. */
export class Daylight extends Group {
  private readonly sky = new HemisphereLight('#FEFEFF', '#E0DCD3');
  private readonly sun = new DirectionalLight('#FFF5E6');
  private readonly fill = new DirectionalLight('#FFFDF8');
  private lighting = LIGHTING.outdoors;
  private radiusMeters = 1;

  constructor() {
    super();
    this.sun.castShadow = true;
    this.sun.shadow.autoUpdate = false;
    this.sun.shadow.mapSize.set(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE);
    this.aimFill();
    this.add(this.sky, this.sun, this.sun.target, this.fill);
    this.updateLights();
  }

  setIndoors(isIndoors: boolean): void {
    this.lighting = isIndoors ? LIGHTING.indoors : LIGHTING.outdoors;
    this.updateLights();
  }

  /** `azimuthDeg` is the plan direction from which the fill shines. */
  aimFill(azimuthDeg = DEFAULT_FILL_AZIMUTH_DEG): void {
    const { x, y } = getDirectionFromAngle(azimuthDeg);
    this.fill.position.set(x, FILL_HEIGHT_RATIO, y);
  }

  /** Shadows are cast within this sphere. */
  fitToSphere(center: Vector3, radiusMeters: number): void {
    this.sun.target.position.copy(center);
    this.radiusMeters = radiusMeters;
    this.updateLights();
  }

  /** The shadow map is kept between frames until a caster changes. */
  invalidateShadows(): void {
    this.sun.shadow.needsUpdate = true;
  }

  private updateLights(): void {
    const { sun, lighting, radiusMeters } = this;
    // three divides irradiance by π.
    this.sky.intensity = lighting.sky * Math.PI;
    this.fill.intensity = lighting.fill * Math.PI;
    sun.intensity = lighting.sun * Math.PI;
    sun.position.copy(sun.target.position).addScaledVector(lighting.sunDirection, 2 * radiusMeters);

    const { camera } = sun.shadow;
    camera.left = camera.bottom = -radiusMeters;
    camera.right = camera.top = radiusMeters;
    camera.near = radiusMeters / 2;
    camera.far = 5 * radiusMeters;
    camera.updateProjectionMatrix();
    const texelMeters = (2 * radiusMeters) / SHADOW_MAP_SIZE;
    sun.shadow.radius = Math.max(1, Math.min(SHADOW_BLUR_METERS / texelMeters, MAX_SHADOW_BLUR_TEXELS));
    sun.shadow.normalBias = sun.shadow.radius * texelMeters * 1.2;
    this.invalidateShadows();
  }
}

/** An invisible square at y = 0 that shows only the shadows that fall on it. */
export function createShadowGround(sizeMeters: number, opacity = 0.16): Mesh {
  const geometry = new PlaneGeometry(sizeMeters, sizeMeters).rotateX(-Math.PI / 2);
  const ground = new Mesh(geometry, new ShadowMaterial({ opacity, depthWrite: false }));
  ground.receiveShadow = true;
  ground.renderOrder = -2;
  return ground;
}
