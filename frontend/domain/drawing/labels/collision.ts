import {
  getDirectionFromAngle,
  getDotProduct,
  getLeftNormal,
  subtractPoints,
  type Point,
} from '@/domain/geometry';

import type { LabelBox } from './types';

const LABEL_GAP_PX = 2;
const EPSILON = 1e-9;

function getHalfExtentPx(box: LabelBox, direction: Point, axis: Point): number {
  const along = Math.abs(getDotProduct(direction, axis));
  const across = Math.abs(getDotProduct(getLeftNormal(direction), axis));
  return (along * box.widthPx + across * box.heightPx) / 2;
}

/**
 * The view scale above which `a` and `b` never overlap, or 0 when they never do. On each separating axis
 * the distance between their centres is linear in the scale, so they overlap over one interval of scales.
 */
function getSeparationScale(a: LabelBox, b: LabelBox): number {
  const directionA = getDirectionFromAngle(a.angleDeg);
  const directionB = getDirectionFromAngle(b.angleDeg);
  const anchorDelta = subtractPoints(b.anchor, a.anchor);
  const offsetDelta = subtractPoints(b.offsetPx, a.offsetPx);
  let minScale = 0;
  let maxScale = Infinity;
  for (const axis of [directionA, getLeftNormal(directionA), directionB, getLeftNormal(directionB)]) {
    const reachPx =
      getHalfExtentPx(a, directionA, axis) + getHalfExtentPx(b, directionB, axis) + LABEL_GAP_PX;
    const slope = getDotProduct(anchorDelta, axis);
    const interceptPx = getDotProduct(offsetDelta, axis);
    if (Math.abs(slope) < EPSILON) {
      if (Math.abs(interceptPx) >= reachPx) return 0;
      continue;
    }
    const firstScale = (-reachPx - interceptPx) / slope;
    const secondScale = (reachPx - interceptPx) / slope;
    minScale = Math.max(minScale, Math.min(firstScale, secondScale));
    maxScale = Math.min(maxScale, Math.max(firstScale, secondScale));
  }
  return minScale < maxScale ? maxScale : 0;
}

/** An upper bound on the screen distance from a label's anchor to any point of its box. */
function getRadiusPx({ offsetPx, widthPx, heightPx }: LabelBox): number {
  return Math.hypot(offsetPx.x, offsetPx.y) + Math.hypot(widthPx, heightPx) / 2 + LABEL_GAP_PX;
}

/**
 * Raises the `minScale` of each label until it overlaps no earlier label at any scale at which both show.
 * Zooming in therefore only ever adds labels. An unchanged label keeps its object identity.
 */
export function resolveCollisions<Box extends LabelBox>(labelsByPriority: readonly Box[]): Box[] {
  const radiiPx = labelsByPriority.map(getRadiusPx);
  const resolved: Box[] = [];
  labelsByPriority.forEach((label, labelIndex) => {
    const { x, y } = label.anchor;
    let { minScale } = label;
    for (let index = 0; index < labelIndex; index++) {
      const other = resolved[index];
      const sharedMinScale = minScale > other.minScale ? minScale : other.minScale;
      const deltaX = (other.anchor.x - x) * sharedMinScale;
      const deltaY = (other.anchor.y - y) * sharedMinScale;
      const reachPx = radiiPx[index] + radiiPx[labelIndex];
      if (deltaX * deltaX + deltaY * deltaY > reachPx * reachPx) continue;
      const separationScale = getSeparationScale(label, other);
      if (separationScale > sharedMinScale) minScale = separationScale;
    }
    resolved.push(minScale === label.minScale ? label : { ...label, minScale });
  });
  return resolved;
}
