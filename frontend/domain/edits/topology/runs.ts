import { getDotProduct, scaleVector, type Point } from '@/domain/geometry';
import { getWallDirection, getWallNormal, type Junction } from '@/domain/plan';
import type { Plan, Wall, WallSide } from '@/types/plan';

import { findBranchToward, getFarJunction, getWallJunctions, type Branch } from './branches';

/** Collinear walls joined end to end. `walls[i]` lies between `junctions[i]` and `junctions[i + 1]`. */
export interface Run {
  walls: Wall[];
  junctions: Junction[];
  /** From the first junction to the last. It is the direction of the wall that the run was traced from. */
  direction: Point;
}

type ContinuationTest = (junction: Junction, nextWall: Wall) => boolean;

/** The collinear branches that follow one another from `origin` toward `direction`. */
function traceBranches(
  plan: Plan,
  origin: Junction,
  direction: Point,
  canContinue: ContinuationTest = () => true,
): Branch[] {
  const branches: Branch[] = [];
  let junction = origin;
  let branch = findBranchToward(plan, junction, direction);
  while (branch && canContinue(junction, branch.wall)) {
    branches.push(branch);
    junction = getFarJunction(plan, branch);
    branch = findBranchToward(plan, junction, direction);
  }
  return branches;
}

export function getRun(plan: Plan, wall: Wall, canContinue?: ContinuationTest): Run {
  const direction = getWallDirection(wall);
  const [start, end] = getWallJunctions(plan, wall.id);
  const before = traceBranches(plan, start, scaleVector(direction, -1), canContinue).reverse();
  const after = traceBranches(plan, end, direction, canContinue);
  const getWall = (branch: Branch): Wall => branch.wall;
  const getJunction = (branch: Branch): Junction => getFarJunction(plan, branch);
  return {
    walls: [...before.map(getWall), wall, ...after.map(getWall)],
    junctions: [...before.map(getJunction), start, end, ...after.map(getJunction)],
    direction,
  };
}

/** The distinct runs that contain `walls`. */
export function getRuns(plan: Plan, walls: readonly Wall[]): Run[] {
  const visitedIds = new Set<string>();
  const runs: Run[] = [];
  for (const wall of walls) {
    if (visitedIds.has(wall.id)) continue;
    const run = getRun(plan, wall);
    for (const { id } of run.walls) visitedIds.add(id);
    runs.push(run);
  }
  return runs;
}

export function getRunEnds({ junctions }: Run): [first: Junction, last: Junction] {
  return [junctions[0], junctions[junctions.length - 1]];
}

/** The side of `wall` that faces the half-plane of `normal`. */
export function getSideToward(wall: Wall, normal: Point): WallSide {
  return getDotProduct(getWallNormal(wall, 'left'), normal) > 0 ? 'left' : 'right';
}
