import { getDotProduct, getLeftNormal, scaleVector, type Point } from '@/domain/geometry';
import {
  getBodyThickness,
  getWallDirection,
  getWallLength,
  getWallNormal,
  type EditDraft,
  type Junction,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { getBranchesOnSide, getWallJunctions, isFreeEnd, type Branch } from '../topology/branches';
import { getSideColor, setSideColor, WALL_SIDES } from '../topology/faces';
import { getRuns, getSideToward, type Run } from '../topology/runs';
import { draftMovedWalls, getMovedWalls, setWallEndpoints, type JunctionPositions } from './moveJunctions';

const MIN_GAP_BETWEEN_WALLS_CM = 5;
const MAX_WALL_SPACING_CM = LIMITS.maxWallThicknessCm + MIN_GAP_BETWEEN_WALLS_CM;

/** The least distance between the centre lines of two walls that stay apart. */
export function getMinWallSpacingCm(thicknessCm: number, otherThicknessCm: number): number {
  return Math.max(LIMITS.minWallLengthCm, (thicknessCm + otherThicknessCm) / 2 + MIN_GAP_BETWEEN_WALLS_CM);
}

function getMaxThickness(branches: Branch[]): number {
  return Math.max(...branches.map(({ wall }) => getBodyThickness(wall)));
}

/**
 * The least distance between two junctions on a line along `direction`, or `null` when they may pass each
 * other because their other walls are on opposite sides of that line.
 */
export function getMinSeparationCm(
  plan: Plan,
  first: Junction,
  second: Junction,
  direction: Point,
): number | null {
  if (isFreeEnd(first) || isFreeEnd(second)) return LIMITS.minWallLengthCm;
  const leftNormal = getLeftNormal(direction);
  let separationCm: number | null = null;
  for (const normal of [leftNormal, scaleVector(leftNormal, -1)]) {
    const firstBranches = getBranchesOnSide(plan, first, normal);
    const secondBranches = getBranchesOnSide(plan, second, normal);
    if (firstBranches.length === 0 || secondBranches.length === 0) continue;
    const spacingCm = getMinWallSpacingCm(getMaxThickness(firstBranches), getMaxThickness(secondBranches));
    separationCm = Math.max(separationCm ?? 0, spacingCm);
  }
  return separationCm;
}

/** The length of `movedWall`, negative when its ends have passed each other. */
export function getSignedLength(plan: Plan, movedWall: Wall): number {
  const { x1, y1, x2, y2 } = plan.walls[movedWall.id];
  const isReversed =
    (movedWall.x2 - movedWall.x1) * (x2 - x1) + (movedWall.y2 - movedWall.y1) * (y2 - y1) < 0;
  return isReversed ? -getWallLength(movedWall) : getWallLength(movedWall);
}

/** True when the ends of `movedWall` are closer than the walls that meet them allow. */
export function isWallOvercompressed(plan: Plan, movedWall: Wall): boolean {
  const wall = plan.walls[movedWall.id];
  const lengthCm = getSignedLength(plan, movedWall) + LENGTH_TOLERANCE_CM;
  if (lengthCm >= getWallLength(wall)) return false;
  const [start, end] = getWallJunctions(plan, wall.id);
  return lengthCm < (getMinSeparationCm(plan, start, end, getWallDirection(wall)) ?? -Infinity);
}

/** Lays the segments of `run` between its junctions in their new order. Colours follow the room corners. */
function reorderSegments(plan: Plan, run: Run, positions: JunctionPositions): Wall[] {
  const getPosition = (junction: Junction): Point => positions.get(junction) ?? junction;
  const junctions = [...run.junctions].sort(
    (a, b) => getDotProduct(getPosition(a), run.direction) - getDotProduct(getPosition(b), run.direction),
  );
  return run.walls.map((wall, index) => {
    const [from, to] = [getPosition(junctions[index]), getPosition(junctions[index + 1])];
    const isForward = getDotProduct(getWallDirection(wall), run.direction) > 0;
    let segment = isForward ? setWallEndpoints(wall, from, to) : setWallEndpoints(wall, to, from);
    for (const side of WALL_SIDES) {
      const normal = getWallNormal(wall, side);
      const corners = junctions
        .slice(0, index + 1)
        .filter((junction) => getBranchesOnSide(plan, junction, normal).length > 0);
      const source = run.walls[Math.max(0, run.junctions.indexOf(corners[corners.length - 1]))] ?? wall;
      if (junctions[index] !== run.junctions[index] || junctions[index + 1] !== run.junctions[index + 1]) {
        segment = setSideColor(segment, side, getSideColor(source, getSideToward(source, normal)));
      }
    }
    return segment;
  });
}

/** Moves junctions along their runs. A junction may pass another whose walls are on the opposite side. */
export function draftSlideJunctions(plan: Plan, positions: JunctionPositions): EditDraft {
  const movedWalls = getMovedWalls(plan, positions);
  const reversedWalls: Wall[] = [];
  let isOvercompressed = false;
  for (const wall of movedWalls.values()) {
    const lengthCm = getSignedLength(plan, wall);
    if (lengthCm >= MAX_WALL_SPACING_CM) continue;
    if (isWallOvercompressed(plan, wall)) isOvercompressed = true;
    else if (lengthCm < -LENGTH_TOLERANCE_CM) reversedWalls.push(plan.walls[wall.id]);
  }
  for (const run of getRuns(plan, reversedWalls)) {
    // A lone wall just points the other way, as the return of a bay does when the bay becomes a recess.
    if (run.walls.length === 1) continue;
    for (const segment of reorderSegments(plan, run, positions)) movedWalls.set(segment.id, segment);
  }
  const draft = draftMovedWalls(plan, movedWalls.values());
  return isOvercompressed ? { ...draft, limitReason: 'wall_too_short' } : draft;
}
