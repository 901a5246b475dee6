import { Box3, MathUtils, Matrix4, Vector3, type Ray } from 'three';

import type { ProductSize } from '@/domain/catalog';
import type { Point } from '@/domain/geometry';

/** The centre of a piece on the floor, and its clockwise rotation seen from above, as in a plan. */
export interface Placement extends Point {
  rotationDeg: number;
}

/** A new piece shows its front and one side. */
const INITIAL_TURN_DEG = 20;

/** The clockwise angle from the world's -Z to `floorPoint`. At this rotation a piece faces the camera. */
export function getBearingDeg({ x, y }: Point): number {
  return MathUtils.radToDeg(Math.atan2(x, -y));
}

export function createPlacement(floorPoint: Point): Placement {
  return { ...floorPoint, rotationDeg: getBearingDeg(floorPoint) + INITIAL_TURN_DEG };
}

/** From the piece's own axes (origin at the centre of its footprint, front toward +Z) to the world. */
export function getPlacementMatrix({ x, y, rotationDeg }: Placement): Matrix4 {
  return new Matrix4().makeRotationY(-MathUtils.degToRad(rotationDeg)).setPosition(x, 0, y);
}

export function doesRayHitPiece(ray: Ray, placement: Placement, size: ProductSize): boolean {
  const bounds = new Box3(
    new Vector3(-size.widthCm / 2, 0, -size.depthCm / 2),
    new Vector3(size.widthCm / 2, size.heightCm, size.depthCm / 2),
  );
  return ray.clone().applyMatrix4(getPlacementMatrix(placement).invert()).intersectsBox(bounds);
}
