import { getDistance, getLeftNormal, getVectorLength, scaleVector, type Point } from '@/domain/geometry';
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
import { getSlideVector, type RunShift } from './shiftRun';
import { getMinSeparationCm } from './slideJunctions';

/** What lies ahead of a run in one direction, as distances of shift. */
interface ShiftRange {
  maxDistanceCm: number;
  limitReason: EditLimitReason;
  /** The junctions that the run can pass, and how near to each a remnant would be left. */
  crossings: { distanceCm: number; marginCm: number }[];
}

// The range does not depend on the distance, so every frame of a drag shares it.
const shiftRanges = new WeakMap<Plan, Map<string, ShiftRange>>();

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

/** Narrows `range` by the walls that `junction` slides along. */
function addObstaclesAhead(plan: Plan, junction: Junction, normal: Point, range: ShiftRange): void {
  const slideVector = getSlideVector(plan, junction, normal);
  const slideRatio = getVectorLength(slideVector);
  const direction = scaleVector(slideVector, 1 / slideRatio);
  const addLimit = (slideCm: number, limitReason: EditLimitReason): void => {
    if (slideCm / slideRatio >= range.maxDistanceCm) return;
    range.maxDistanceCm = Math.max(0, slideCm / slideRatio);
    range.limitReason = limitReason;
  };

  let branch = findBranchToward(plan, junction, direction);
  while (branch) {
    addLimit(getDistanceToOpening(plan, junction, direction, branch.wall), 'opening_blocks_edit');
    const next = getFarJunction(plan, branch);
    const gapCm = getDistance(junction, next);
    const minSeparationCm = getMinSeparationCm(plan, junction, next, direction);
    if (minSeparationCm !== null) return addLimit(gapCm - minSeparationCm, 'wall_too_short');
    range.crossings.push({ distanceCm: gapCm / slideRatio, marginCm: LIMITS.minWallLengthCm / slideRatio });
    branch = findBranchToward(plan, next, direction);
  }
}

function getShiftRange(plan: Plan, run: Run, normal: Point): ShiftRange {
  const ranges = shiftRanges.get(plan) ?? new Map<string, ShiftRange>();
  shiftRanges.set(plan, ranges);
  const key = [run.walls[0].id, run.walls.length, run.junctions.length, normal.x, normal.y].join(' ');
  let range = ranges.get(key);
  if (!range) {
    range = {
      maxDistanceCm: getClearanceCm(plan, run, normal),
      limitReason: 'wall_too_short',
      crossings: [],
    };
    for (const junction of run.junctions) addObstaclesAhead(plan, junction, normal, range);
    ranges.set(key, range);
  }
  return range;
}

/**
 * Stops a shift before the run reaches another wall or an opening, and lands it exactly on a junction that
 * it would otherwise miss by less than the minimum wall length.
 */
export function limitRunShift(
  plan: Plan,
  { run, distanceCm }: RunShift,
): { distanceCm: number; limitReason?: EditLimitReason } {
  if (distanceCm === 0) return { distanceCm };
  const sign = Math.sign(distanceCm);
  const { maxDistanceCm, limitReason, crossings } = getShiftRange(
    plan,
    run,
    scaleVector(getLeftNormal(run.direction), sign),
  );
  const requestedCm = Math.abs(distanceCm);
  const landingCm =
    crossings.find((crossing) => Math.abs(crossing.distanceCm - requestedCm) < crossing.marginCm)
      ?.distanceCm ?? requestedCm;
  return landingCm > maxDistanceCm
    ? { distanceCm: sign * maxDistanceCm, limitReason }
    : { distanceCm: sign * landingCm };
}
