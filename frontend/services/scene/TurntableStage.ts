import { MathUtils, Vector3 } from 'three';

import { METERS_PER_CM } from '@/domain/scene/units';
import type { Product } from '@/types/catalog';

import { Daylight, GlStage, GroundedPiece, type Frame, type ProductModel } from '../gl';

const FOV_DEG = 26;
const PITCH_DEG = 18;
const INITIAL_ROTATION_DEG = -28;
const SPIN_DEG_PER_SECOND = 36;
const SHADOW_OPACITY = 0.1;
/** The share of the view that the piece fills at its widest rotation. */
const FILL_RATIO = 0.9;

/** One piece that turns about its vertical axis under a fixed camera. */
export class TurntableStage extends GlStage {
  private readonly daylight = new Daylight();
  private readonly platter = new GroundedPiece(SHADOW_OPACITY);
  private radiusMeters = 1;
  private heightMeters = 1;
  private remainingSpinDeg = 0;

  constructor() {
    super();
    this.platter.rotation.y = MathUtils.degToRad(INITIAL_ROTATION_DEG);
    this.scene.add(this.daylight, this.platter);
    this.camera.fov = FOV_DEG;
  }

  setPiece(product: Product, model: ProductModel): void {
    this.platter.setModel(model, product, product.colors[0]);
    this.radiusMeters = (Math.hypot(product.widthCm, product.depthCm) / 2) * METERS_PER_CM;
    this.heightMeters = product.heightCm * METERS_PER_CM;
    const center = new Vector3(0, this.heightMeters / 2, 0);
    this.daylight.fitToSphere(center, 1.2 * Math.hypot(this.radiusMeters, center.y));
    this.requestFrame();
  }

  /** One revolution, after which no frame is drawn until the user turns the piece. */
  startSpin(): void {
    this.remainingSpinDeg = 360;
    this.requestFrame();
  }

  /** Ends the spin. */
  rotateBy(angleDeg: number): void {
    this.remainingSpinDeg = 0;
    this.rotatePlatter(angleDeg);
    this.requestFrame();
  }

  override prepareFrame({ width, height, elapsedSeconds }: Frame): boolean {
    const stepDeg = Math.min(this.remainingSpinDeg, SPIN_DEG_PER_SECOND * elapsedSeconds);
    this.remainingSpinDeg -= stepDeg;
    this.rotatePlatter(stepDeg);
    this.fitCamera(width / height);
    return this.remainingSpinDeg > 0;
  }

  private rotatePlatter(angleDeg: number): void {
    this.platter.rotation.y += MathUtils.degToRad(angleDeg);
    this.daylight.invalidateShadows();
  }

  /** Fits the cylinder that the piece sweeps. */
  private fitCamera(aspectRatio: number): void {
    const { radiusMeters, heightMeters, camera } = this;
    const [sine, cosine] = [Math.sin, Math.cos].map((project) => project(MathUtils.degToRad(PITCH_DEG)));
    const slope = FILL_RATIO * Math.tan(MathUtils.degToRad(FOV_DEG / 2));
    const halfHeight = (heightMeters / 2) * cosine + radiusMeters * sine;
    const distance = Math.max(
      halfHeight / slope + radiusMeters * cosine,
      Math.hypot(radiusMeters / (slope * aspectRatio), radiusMeters) + (heightMeters / 2) * sine,
    );
    camera.position.set(0, heightMeters / 2 + distance * sine, distance * cosine);
    camera.lookAt(0, heightMeters / 2, 0);
    camera.near = distance / 10;
    camera.far = distance * 10;
    camera.updateProjectionMatrix();
  }
}
