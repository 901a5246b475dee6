import {
  expandBounds,
  getBounds,
  getClosestPointOnSegment,
  getDistance,
  getMidpoint,
  interpolatePoints,
  isPointInPolygon,
  type Bounds,
  type Point,
} from '@/domain/geometry';

import type { CropCorners } from './crop';

/** The two ends of the wall whose length is known, as fractions of the whole photo's width and height. */
export type ScaleLine = readonly [Point, Point];

/** Of the crop's diagonal. A finger's error on a shorter line would distort the scale by more than a tenth. */
const MIN_LENGTH_RATIO = 0.05;

/** Of the crop's diagonal. A wall's length is printed about this close to it. */
const CLOSE_UP_MARGIN_RATIO = 0.1;

/** A line across the middle half of the crop. */
export function createScaleLine([topLeft, topRight, bottomRight, bottomLeft]: CropCorners): ScaleLine {
  const left = getMidpoint(topLeft, bottomLeft);
  const right = getMidpoint(topRight, bottomRight);
  return [interpolatePoints(left, right, 0.25), interpolatePoints(left, right, 0.75)];
}

export function clampToCrop(point: Point, corners: CropCorners): Point {
  if (isPointInPolygon(point, corners)) return point;
  return corners
    .map((corner, index) => getClosestPointOnSegment(point, corner, corners[(index + 1) % corners.length]))
    .reduce((a, b) => (getDistance(point, b) < getDistance(point, a) ? b : a));
}

/** The part of the photo that shows the marked wall and the figures printed beside it. */
export function getCloseUpRegion(line: ScaleLine, corners: CropCorners): Bounds {
  return expandBounds(getBounds(line), CLOSE_UP_MARGIN_RATIO * getDistance(corners[0], corners[2]));
}

export function isScaleLineLongEnough([start, end]: ScaleLine, corners: CropCorners): boolean {
  return getDistance(start, end) >= MIN_LENGTH_RATIO * getDistance(corners[0], corners[2]);
}
