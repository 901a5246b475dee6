import { getDirection, movePoint, type Point } from '@/domain/geometry';
import { getOpeningSpan, getWallNormal } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

/**
 * The local coordinates of an opening: `along` runs from the hinge jamb to the other jamb, and `across`
 * from the wall's centre line toward the swing side. One symbol so serves all four orientations.
 */
export interface OpeningFrame {
  widthCm: number;
  halfThicknessCm: number;
  toPoint(alongCm: number, acrossCm: number): Point;
  toRectangle(startAlongCm: number, endAlongCm: number, startAcrossCm: number, endAcrossCm: number): Point[];
}

export function getOpeningFrame(wall: Wall, opening: Opening): OpeningFrame {
  const { start, end } = getOpeningSpan(wall, opening);
  const [hingeJamb, otherJamb] = opening.hingeSide === 'start' ? [start, end] : [end, start];
  const direction = getDirection(hingeJamb, otherJamb);
  const normal = getWallNormal(wall, opening.swingDirection);
  const toPoint = (alongCm: number, acrossCm: number): Point =>
    movePoint(movePoint(hingeJamb, direction, alongCm), normal, acrossCm);
  return {
    widthCm: opening.widthCm,
    halfThicknessCm: wall.thicknessCm / 2,
    toPoint,
    toRectangle: (startAlongCm, endAlongCm, startAcrossCm, endAcrossCm) => [
      toPoint(startAlongCm, startAcrossCm),
      toPoint(endAlongCm, startAcrossCm),
      toPoint(endAlongCm, endAcrossCm),
      toPoint(startAlongCm, endAcrossCm),
    ],
  };
}

/** The gap that `opening` cuts in `wall`. */
export function getOpeningRing(wall: Wall, opening: Opening): Point[] {
  const { toRectangle, widthCm, halfThicknessCm } = getOpeningFrame(wall, opening);
  return toRectangle(0, widthCm, -halfThicknessCm, halfThicknessCm);
}
