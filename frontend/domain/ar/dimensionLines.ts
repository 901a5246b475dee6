import { Line3, Vector3 } from 'three';

import type { ProductSize } from '@/domain/catalog';
import { clampNumber, getDirection, type Point } from '@/domain/geometry';

import { getPlacementMatrix, type Placement } from './placement';
import { projectToScreen, type CameraPose } from './projection';

export const DIMENSIONS = ['widthCm', 'depthCm', 'heightCm'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

const GAP_CM = 8;
/** Half the size of a label, in screen points, with a margin. */
const LABEL_RADIUS = { x: 32, y: 15 };

/** World lines along the edges that the camera sees: two on the floor, and one up the other end. */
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
    heightCm: createLine(new Vector3(-lineX, 0, nearZ), new Vector3(-lineX, size.heightCm, nearZ)),
  };
}

/** Beside `line`, away from the piece, so that the labels of a small piece do not hide it. */
export function findLabelPoint(pose: CameraPose, placement: Placement, line: Line3): Point | null {
  const lineCenter = line.getCenter(new Vector3());
  const linePoint = projectToScreen(pose, lineCenter);
  const piecePoint = projectToScreen(pose, new Vector3(placement.x, lineCenter.y, placement.y));
  const { width } = pose.screenSize;
  if (!linePoint || !piecePoint || linePoint.x < 0 || linePoint.x > width) return null;
  const direction = getDirection(piecePoint, linePoint);
  return {
    x: clampNumber(linePoint.x + direction.x * LABEL_RADIUS.x, LABEL_RADIUS.x, width - LABEL_RADIUS.x),
    y: linePoint.y + direction.y * LABEL_RADIUS.y,
  };
}
