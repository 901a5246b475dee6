import { addPoints, getDotProduct, getLeftNormal, scaleVector, type Point } from '@/domain/geometry';
import type { Junction } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { getBranches } from '../topology/branches';
import type { Run } from '../topology/runs';
import type { JunctionPositions } from './moveJunctions';

/** A wall that meets a run at under 14° would be stretched over four times the shift, so it turns instead. */
const MIN_GUIDE_SINE = 0.24;

/** A move of `run` parallel to itself, positive toward its left side. */
export interface RunShift {
  run: Run;
  distanceCm: number;
}

/** The displacement of `junction` per centimetre of shift: along the crossing wall nearest to square. */
export function getSlideVector(plan: Plan, junction: Junction, normal: Point): Point {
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
