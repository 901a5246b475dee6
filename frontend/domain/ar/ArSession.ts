import { MathUtils, Quaternion, Vector3 } from 'three';

import type { ProductSize } from '@/domain/catalog';
import type { Point } from '@/domain/geometry';
import type { DeviceAttitude } from '@/types/ar';

import { getCameraRotation, smoothRotation } from './attitude';
import type { ScreenSize } from './fieldOfView';
import { DEFAULT_PHONE_HEIGHT_CM } from './phoneHeight';
import { createPlacement, doesRayHitPiece, type Placement } from './placement';
import { findFloorPoint, getScreenRay, projectToScreen, type CameraPose } from './projection';

export type TrackingStatus = 'starting' | 'searching' | 'aiming' | 'placed' | 'outOfView';

export const RETICLE_RADIUS_POINTS = 44;

/** The camera's pose and one piece on the floor, driven by motion samples and gestures. */
export class ArSession {
  pose: CameraPose = {
    rotation: new Quaternion(),
    heightCm: DEFAULT_PHONE_HEIGHT_CM,
    screenSize: { width: 1, height: 1 },
  };
  placement: Placement | null = null;
  size: ProductSize = { widthCm: 0, depthCm: 0, heightCm: 0 };
  /** The height, in screen points, that the controls cover. */
  private bottomInset = 0;
  private measuredRotation: Quaternion | null = null;
  /** From the finger to the piece's centre on the screen, while it is dragged. */
  private dragOffset: Point | null = null;

  setAttitude(attitude: DeviceAttitude): void {
    const rotation = getCameraRotation(attitude);
    if (!this.measuredRotation) this.pose = { ...this.pose, rotation };
    this.measuredRotation = rotation;
  }

  /** Moves the camera toward the last attitude. Returns `true` until it has arrived. */
  advanceFrame(screenSize: ScreenSize, elapsedSeconds: number): boolean {
    const target = this.measuredRotation ?? this.pose.rotation;
    const rotation = smoothRotation(this.pose.rotation, target, elapsedSeconds);
    this.pose = { ...this.pose, rotation, screenSize };
    return rotation !== target;
  }

  setBottomInset(bottomInset: number): void {
    this.bottomInset = bottomInset;
  }

  /** The piece stays on the same spot of the picture, so only its apparent size changes. */
  setPhoneHeight(heightCm: number): void {
    const scale = heightCm / this.pose.heightCm;
    this.pose = { ...this.pose, heightCm };
    if (this.placement)
      this.placement = { ...this.placement, x: this.placement.x * scale, y: this.placement.y * scale };
  }

  /** The screen's centre, or above it where the controls reach that far. */
  getReticlePoint(): Point {
    const { width, height } = this.pose.screenSize;
    return { x: width / 2, y: Math.min(height / 2, height - this.bottomInset - RETICLE_RADIUS_POINTS) };
  }

  /** Where the piece would stand if it were placed at the reticle. */
  findAimedPlacement(): Placement | null {
    const floorPoint = findFloorPoint(this.pose, this.getReticlePoint());
    return floorPoint && createPlacement(floorPoint);
  }

  getStatus(): TrackingStatus {
    if (!this.measuredRotation) return 'starting';
    if (!this.placement) return this.findAimedPlacement() ? 'aiming' : 'searching';
    return this.isPieceVisible(this.placement) ? 'placed' : 'outOfView';
  }

  /** Returns `false`, and changes nothing, if `screenPoint` shows the piece itself or no floor. */
  placePiece(screenPoint: Point): boolean {
    const floorPoint = findFloorPoint(this.pose, screenPoint);
    if (!this.measuredRotation || !floorPoint || this.isPieceAt(screenPoint)) return false;
    this.placement =
      this.placement && this.isPieceVisible(this.placement)
        ? { ...this.placement, ...floorPoint }
        : createPlacement(floorPoint);
    return true;
  }

  startDrag(screenPoint: Point): void {
    const { placement } = this;
    const center =
      placement && this.isPieceVisible(placement)
        ? projectToScreen(this.pose, new Vector3(placement.x, 0, placement.y))
        : null;
    this.dragOffset = center && { x: center.x - screenPoint.x, y: center.y - screenPoint.y };
  }

  /** The piece stops at the last floor point when the finger takes it toward the horizon. */
  dragPiece(screenPoint: Point): void {
    if (!this.placement || !this.dragOffset) return;
    const center = { x: screenPoint.x + this.dragOffset.x, y: screenPoint.y + this.dragOffset.y };
    this.placement = { ...this.placement, ...findFloorPoint(this.pose, center) };
  }

  rotatePiece(clockwiseDeg: number): void {
    if (this.placement)
      this.placement = { ...this.placement, rotationDeg: this.placement.rotationDeg + clockwiseDeg };
  }

  private isPieceAt(screenPoint: Point): boolean {
    return (
      this.placement !== null &&
      doesRayHitPiece(getScreenRay(this.pose, screenPoint), this.placement, this.size)
    );
  }

  /** Looks for the piece at the screen point nearest to its centre. */
  private isPieceVisible({ x, y }: Placement): boolean {
    const { width, height } = this.pose.screenSize;
    const center = projectToScreen(this.pose, new Vector3(x, this.size.heightCm / 2, y));
    return (
      center !== null &&
      this.isPieceAt({ x: MathUtils.clamp(center.x, 0, width), y: MathUtils.clamp(center.y, 0, height) })
    );
  }
}
