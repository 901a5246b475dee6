import {
  getAngleDeg,
  getDirectionFromAngle,
  getDistance,
  normalizeAngleDeg,
  subtractPoints,
  toRadians,
  type Point,
} from '@/domain/geometry';

import { getPointKey, type SnapLine } from './snapTargets';

const ANGLE_STEP_DEG = 15;
/** A square direction wins within this distance, or within `SQUARE_SNAP_DEG`, over any other step. */
const SQUARE_SNAP_PX = 14;
const SQUARE_SNAP_DEG = 9;

function findNearestStepDeg(angleDeg: number, baseAnglesDeg: readonly number[], stepDeg: number): number {
  return baseAnglesDeg
    .map((baseDeg) => baseDeg + Math.round((angleDeg - baseDeg) / stepDeg) * stepDeg)
    .reduce((best, next) => (Math.abs(next - angleDeg) < Math.abs(best - angleDeg) - 0.01 ? next : best));
}

/**
 * The line from `origin` at the 15° step nearest to `point`. Steps count from the x axis and from each
 * of `referenceAnglesDeg`.
 */
export function findAngleLine(
  origin: Point,
  point: Point,
  referenceAnglesDeg: readonly number[],
  scale: number,
): SnapLine {
  const angleDeg = getAngleDeg(subtractPoints(point, origin));
  const baseAnglesDeg = [0, ...referenceAnglesDeg];
  const squareDeg = findNearestStepDeg(angleDeg, baseAnglesDeg, 90);
  const deviationDeg = Math.abs(squareDeg - angleDeg);
  const deviationPx = Math.sin(toRadians(deviationDeg)) * getDistance(origin, point) * scale;
  const isSquare = deviationDeg <= SQUARE_SNAP_DEG || deviationPx <= SQUARE_SNAP_PX;
  const stepDeg = normalizeAngleDeg(
    isSquare ? squareDeg : findNearestStepDeg(angleDeg, baseAnglesDeg, ANGLE_STEP_DEG),
  );
  return {
    source: origin,
    direction: getDirectionFromAngle(stepDeg),
    kind: isSquare ? 'square' : 'angle',
    targetKey: `${getPointKey(origin)}@${stepDeg.toFixed(1)}`,
  };
}
