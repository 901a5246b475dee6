import {
  addPoints,
  getDistance,
  getDotProduct,
  getLeftNormal,
  getVectorLength,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import {
  getBodyThickness,
  getOpeningsOfWall,
  getOpeningSpan,
  type EditLimitReason,
  type Junction,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { areParallel, findBranchToward, getBranches, getFarJunction } from '../topology/branches';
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

interface ShiftLimit {
  distanceCm: number;
  limitReason?: EditLimitReason;
}

/** How far `junction` can slide toward `direction` before the walls across it touch an opening of `wall`. */
function getDistanceToOpening(plan: Plan, junction: Junction, direction: Point, wall: Wall): number {
  const openings = getOpeningsOfWall(plan, wall.id);
  if (openings.length === 0) return Infinity;
  const edges = openings.flatMap((opening) => Object.values(getOpeningSpan(wall, opening)));
  const crossingThicknesses = getBranches(plan, junction)
    .filter((branch) => !areParallel(branch.direction, direction))
    .map((branch) => getBodyThickness(branch.wall));
  return (
    Math.min(...edges.map((edge) => getDistance(junction, edge))) - Math.max(0, ...crossingThicknesses) / 2
  );
}

/** Follows the walls ahead of `junction` for a slide of `distanceCm`, and returns where the slide ends. */
function limitSlide(plan: Plan, junction: Junction, direction: Point, distanceCm: number): ShiftLimit {
  let slideCm = distanceCm;
  let branch = findBranchToward(plan, junction, direction);
  while (branch) {
    const openingCm = getDistanceToOpening(plan, junction, direction, branch.wall);
    if (slideCm > openingCm)
      return { distanceCm: Math.max(0, openingCm), limitReason: 'opening_blocks_edit' };
    const next = getFarJunction(plan, branch);
    const gapCm = getDistance(junction, next);
    if (gapCm - slideCm > 2 * LIMITS.maxWallThicknessCm) break;
    const minSeparationCm = getMinSeparationCm(plan, junction, next, direction);
    if (minSeparationCm !== null) {
      if (slideCm <= gapCm - minSeparationCm) break;
      return { distanceCm: Math.max(0, gapCm - minSeparationCm), limitReason: 'wall_too_short' };
    }
    if (Math.abs(gapCm - distanceCm) < LIMITS.minWallLengthCm) slideCm = gapCm;
    branch = findBranchToward(plan, next, direction);
  }
  return { distanceCm: slideCm };
}

/**
 * Stops a shift before the run reaches another wall or an opening, and lands it exactly on a junction that
 * it would otherwise miss by less than the minimum wall length.
 */
export function limitRunShift(plan: Plan, { run, distanceCm }: RunShift): ShiftLimit {
  const sign = Math.sign(distanceCm);
  const normal = scaleVector(getLeftNormal(run.direction), sign);
  let requestedCm = Math.abs(distanceCm);
  let limit: ShiftLimit = { distanceCm: getClearanceCm(plan, run, normal), limitReason: 'wall_too_short' };
  for (const junction of run.junctions) {
    const slideVector = getSlideVector(plan, junction, normal);
    const slideRatio = getVectorLength(slideVector);
    const slideCm = Math.abs(distanceCm) * slideRatio;
    const slide = limitSlide(plan, junction, scaleVector(slideVector, 1 / slideRatio), slideCm);
    const shiftCm = slide.distanceCm / slideRatio;
    if (!slide.limitReason && slide.distanceCm !== slideCm) requestedCm = shiftCm;
    if (slide.limitReason && shiftCm < limit.distanceCm) limit = { ...slide, distanceCm: shiftCm };
  }
  return requestedCm > limit.distanceCm
    ? { ...limit, distanceCm: sign * limit.distanceCm }
    : { distanceCm: sign * requestedCm };
}
