import { Line3, Vector3 } from 'three';

import type { ProductSize } from '@/domain/catalog';

import { getPlacementMatrix, type Placement } from './placement';

export const DIMENSIONS = ['widthCm', 'depthCm', 'heightCm'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

const GAP_CM = 8;

/** World lines along the edges that the camera sees: two on the floor, and one up the outer corner. */
export function getDimensionLines(placement: Placement, size: ProductSize): Record<Dimension, Line3> {
  const matrix = getPlacementMatrix(placement);
  const cameraPosition = new Vector3().applyMatrix4(matrix.clone().invert());
  const nearX = (cameraPosition.x < 0 ? -1 : 1) * (size.widthCm / 2);
  const nearZ = (cameraPosition.z < 0 ? -1 : 1) * (size.depthCm / 2);
  const lineX = nearX + Math.sign(nearX) * GAP_CM;
  const lineZ = nearZ + Math.sign(nearZ) * GAP_CM;
  const createLine = (start: Vector3, end: Vector3): Line3 => new Line3(start, end).applyMatrix4(matrix);
  return {
    widthCm: createLine(new Vector3(-nearX, 0, lineZ), new Vector3(nearX, 0, lineZ)),
    depthCm: createLine(new Vector3(lineX, 0, -nearZ), new Vector3(lineX, 0, nearZ)),
    heightCm: createLine(new Vector3(lineX, 0, -nearZ), new Vector3(lineX, size.heightCm, -nearZ)),
  };
}
