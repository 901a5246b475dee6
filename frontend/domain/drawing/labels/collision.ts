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
const X_AXIS = { x: 1, y: 0 };
const Y_AXIS = { x: 0, y: 1 };

interface Extent extends Point {
  offsetX: number;
  offsetY: number;
  halfWidthPx: number;
  halfHeightPx: number;
}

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

/** The axis-aligned box around a label, with half of the gap, in a flat form that is quick to read. */
function getExtent(label: LabelBox): Extent {
  const direction = getDirectionFromAngle(label.angleDeg);
  return {
    x: label.anchor.x,
    y: label.anchor.y,
    offsetX: label.offsetPx.x,
    offsetY: label.offsetPx.y,
    halfWidthPx: getHalfExtentPx(label, direction, X_AXIS) + LABEL_GAP_PX / 2,
    halfHeightPx: getHalfExtentPx(label, direction, Y_AXIS) + LABEL_GAP_PX / 2,
  };
}

/** True if the extents are apart at `scale` along an axis on which a higher scale only parts them further. */
function areApartFromScale(a: Extent, b: Extent, scale: number): boolean {
  const gapX = Math.sign(b.x - a.x) * ((b.x - a.x) * scale + b.offsetX - a.offsetX);
  if (gapX > a.halfWidthPx + b.halfWidthPx) return true;
  const gapY = Math.sign(b.y - a.y) * ((b.y - a.y) * scale + b.offsetY - a.offsetY);
  return gapY > a.halfHeightPx + b.halfHeightPx;
}

/**
 * Raises the `minScale` of each label until it overlaps no earlier label at any scale at which both show.
 * Zooming in therefore only ever adds labels. An unchanged label keeps its object identity.
 */
export function resolveCollisions<Box extends LabelBox>(labelsByPriority: readonly Box[]): Box[] {
  const extents = labelsByPriority.map(getExtent);
  const anchorXs = extents.map(({ x }) => x);
  const maxReachPx =
    2 * Math.max(...extents.map(({ offsetX, halfWidthPx }) => Math.abs(offsetX) + halfWidthPx));
  const resolved: Box[] = [];
  labelsByPriority.forEach((label, labelIndex) => {
    let { minScale } = label;
    const leftX = label.anchor.x - maxReachPx / minScale;
    const rightX = label.anchor.x + maxReachPx / minScale;
    for (let index = 0; index < labelIndex; index++) {
      // Most pairs are far apart, and two cheap tests reject them before the exact one.
      if (anchorXs[index] < leftX || anchorXs[index] > rightX) continue;
      const other = resolved[index];
      const sharedMinScale = minScale > other.minScale ? minScale : other.minScale;
      if (areApartFromScale(extents[labelIndex], extents[index], sharedMinScale)) continue;
      const separationScale = getSeparationScale(label, other);
      if (separationScale > sharedMinScale) minScale = separationScale;
    }
    resolved.push(minScale === label.minScale ? label : { ...label, minScale });
  });
  return resolved;
}
