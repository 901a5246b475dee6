import {
  addPoints,
  getDistance,
  getDotProduct,
  getLeftNormal,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import type { EditLimitReason, Junction } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan } from '@/types/plan';

import { findBranchToward, getBranches, getFarJunction } from '../topology/branches';
import type { Run } from '../topology/runs';
import { getClearanceCm } from './clearance';
import type { JunctionPositions } from './moveJunctions';
import { getMinSeparationCm } from './slideJunctions';

/** A wall that meets a run at under 14° would be stretched over four times the shift, so it turns instead. */
const MIN_GUIDE_SINE = 0.24;

/** A move of `run` parallel to itself, positive toward its left side. */
export interface RunShift {
  run: Run;
  distanceCm: number;
}

/** The displacement of `junction` per centimetre of shift: along the crossing wall nearest to square. */
function getSlideVector(plan: Plan, junction: Junction, normal: Point): Point {
  let slideVector = normal;
  let maxSine = MIN_GUIDE_SINE;
  for (const { direction } of getBranches(plan, junction)) {
    const sine = getDotProduct(direction, normal);
    if (Math.abs(sine) > maxSine) {
      maxSine = Math.abs(sine);
      slideVector = scaleVector(direction, 1 / sine);
    }
  }
  return slideVector;
}

export function getShiftedPositions(plan: Plan, shifts: readonly RunShift[]): JunctionPositions {
  const positions: JunctionPositions = new Map();
  for (const { run, distanceCm } of shifts) {
    if (distanceCm === 0) continue;
    const normal = getLeftNormal(run.direction);
    for (const junction of run.junctions) {
      const displacement = scaleVector(getSlideVector(plan, junction, normal), distanceCm);
      positions.set(junction, addPoints(positions.get(junction) ?? junction, displacement));
    }
  }
  return positions;
}

/**
 * Stops a shift before the run reaches another wall, and lands it exactly on a junction that it would
 * otherwise miss by less than the minimum wall length.
 */
export function limitRunShift(
  plan: Plan,
  { run, distanceCm }: RunShift,
): { distanceCm: number; limitReason?: EditLimitReason } {
  const sign = Math.sign(distanceCm);
  const normal = scaleVector(getLeftNormal(run.direction), sign);
  let requestedCm = Math.abs(distanceCm);
  let maxDistanceCm = getClearanceCm(plan, run, normal);
  for (const junction of run.junctions) {
    const slideVector = getSlideVector(plan, junction, normal);
    const slideRatio = Math.hypot(slideVector.x, slideVector.y);
    const direction = scaleVector(slideVector, 1 / slideRatio);
    let branch = findBranchToward(plan, junction, direction);
    while (branch) {
      const next = getFarJunction(plan, branch);
      const gapCm = getDistance(junction, next);
      const remainingCm = gapCm - Math.abs(distanceCm) * slideRatio;
      if (remainingCm > 2 * LIMITS.maxWallThicknessCm) break;
      const minSeparationCm = getMinSeparationCm(plan, junction, next, direction);
      if (minSeparationCm !== null) {
        maxDistanceCm = Math.min(maxDistanceCm, Math.max(0, gapCm - minSeparationCm) / slideRatio);
        break;
      }
      if (Math.abs(remainingCm) < LIMITS.minWallLengthCm) requestedCm = gapCm / slideRatio;
      branch = findBranchToward(plan, next, direction);
    }
  }
  return requestedCm > maxDistanceCm
    ? { distanceCm: sign * maxDistanceCm, limitReason: 'wall_too_short' }
    : { distanceCm: sign * requestedCm };
}
