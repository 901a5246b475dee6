import polylabel from 'polylabel';

import { getBounds, interpolatePoints, isPointInRings, type Point } from '@/domain/geometry';

type Rings = readonly (readonly Point[])[];

export interface BoxSize {
  widthPx: number;
  heightPx: number;
}

export interface BoxPosition {
  anchor: Point;
  /** The view scale from which the box is inside the floor. */
  minScale: number;
}

/** The scale at which a house fills a phone. A label that fits at this scale needs no compromise. */
export const OVERVIEW_SCALE = 0.28;
/** The scale at which a flat fills a phone. */
export const TYPICAL_SCALE = 0.36;
/** A box moves off the obstacles if that raises its minimum scale by no more than this ratio. */
const MAX_AVOIDANCE_COST_RATIO = 1.15;
/** Fractions of the way from the middle of the floor to the point furthest from every obstacle. */
const AVOIDANCE_STEPS = [0.25, 0.5, 0.75];
const POLYLABEL_PRECISION_RATIO = 0.07;

/** The least view scale at which a box centred on `center` crosses no edge of `rings`. */
export function getClearScale(center: Point, { widthPx, heightPx }: BoxSize, rings: Rings): number {
  // In units of the box's half size the box is a square, and the separating axes give its largest size.
  let clearance = Infinity;
  for (const ring of rings) {
    const points = ring.map(({ x, y }) => ({
      x: (2 * (x - center.x)) / widthPx,
      y: (2 * (y - center.y)) / heightPx,
    }));
    for (let index = 0, previousIndex = ring.length - 1; index < ring.length; previousIndex = index++) {
      const a = points[previousIndex];
      const b = points[index];
      const gapX = Math.max(Math.min(a.x, b.x), -Math.max(a.x, b.x));
      const gapY = Math.max(Math.min(a.y, b.y), -Math.max(a.y, b.y));
      const gapNormal = Math.abs(a.x * b.y - a.y * b.x) / (Math.abs(b.x - a.x) + Math.abs(b.y - a.y) || 1);
      clearance = Math.min(clearance, Math.max(gapX, gapY, gapNormal));
    }
  }
  return 1 / clearance;
}

/** The pole of inaccessibility for a box of this shape rather than for a circle. */
function findAnchor(rings: Rings, { widthPx, heightPx }: BoxSize): Point {
  const aspectRatio = widthPx / heightPx;
  const { minX, minY, maxX, maxY } = getBounds(rings[0]);
  const precision = Math.min((maxX - minX) / aspectRatio, maxY - minY) * POLYLABEL_PRECISION_RATIO;
  const [x, y] = polylabel(
    rings.map((ring) => ring.map((point) => [point.x / aspectRatio, point.y])),
    Math.max(precision, 0.5),
  );
  return { x: x * aspectRatio, y };
}

/** The most central position inside `floorRings` for a level box, moved as little as clears `obstacles`. */
export function findBoxPosition(size: BoxSize, floorRings: Rings, obstacles: Rings): BoxPosition {
  const toPosition = (anchor: Point): BoxPosition => ({
    anchor,
    minScale: isPointInRings(anchor, floorRings) ? getClearScale(anchor, size, floorRings) : Infinity,
  });
  const central = toPosition(findAnchor(floorRings, size));
  const acceptableScale = Math.max(OVERVIEW_SCALE, central.minScale * MAX_AVOIDANCE_COST_RATIO);
  const isClear = ({ anchor }: BoxPosition): boolean =>
    !isPointInRings(anchor, obstacles) && getClearScale(anchor, size, obstacles) <= acceptableScale;
  if (isClear(central)) return central;

  const furthest = toPosition(findAnchor([...floorRings, ...obstacles], size));
  const nearerPositions = AVOIDANCE_STEPS.map((ratio) =>
    toPosition(interpolatePoints(central.anchor, furthest.anchor, ratio)),
  );
  const candidates = [...nearerPositions.filter(isClear), furthest];
  return candidates.find(({ minScale }) => minScale <= acceptableScale) ?? central;
}
