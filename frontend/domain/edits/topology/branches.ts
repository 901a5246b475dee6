import { getCrossProduct, getDotProduct, scaleVector, type Point } from '@/domain/geometry';
import {
  findJunctionAt,
  getOppositeEnd,
  getPlanGeometry,
  getWallDirection,
  type Junction,
} from '@/domain/plan';
import type { Plan, Wall, WallEnd } from '@/types/plan';

import { DIRECTION_TOLERANCE } from '../tolerances';

/** A wall seen from the junction at its `end`. `direction` points from that junction along the wall. */
export interface Branch {
  wall: Wall;
  end: WallEnd;
  direction: Point;
}

interface JunctionIndex extends Record<WallEnd, Map<string, Junction>> {
  branches: Map<Junction, readonly Branch[]>;
}

// Every frame of a drag starts from the same plan, so only its first frame pays for the index.
const junctionIndexes = new WeakMap<Plan, JunctionIndex>();

function getJunctionIndex(plan: Plan): JunctionIndex {
  let index = junctionIndexes.get(plan);
  if (!index) {
    index = { start: new Map(), end: new Map(), branches: new Map() };
    for (const junction of getPlanGeometry(plan).junctions) {
      for (const { wallId, end } of junction.wallEnds) index[end].set(wallId, junction);
    }
    junctionIndexes.set(plan, index);
  }
  return index;
}

/** Within one plan a junction is always the same object, so it can key a `Map`. */
export function getWallJunction(plan: Plan, wallId: string, end: WallEnd): Junction {
  const junction = getJunctionIndex(plan)[end].get(wallId);
  if (!junction) throw new Error(`wallId ${wallId} has no junction at its ${end}`);
  return junction;
}

export function getWallJunctions(plan: Plan, wallId: string): [start: Junction, end: Junction] {
  return [getWallJunction(plan, wallId, 'start'), getWallJunction(plan, wallId, 'end')];
}

/** The junction at `point`, as the object that `getWallJunction` returns. */
export function findCorner(plan: Plan, point: Point): Junction | null {
  const wallEnd = findJunctionAt(plan, point)?.wallEnds[0];
  return wallEnd ? getWallJunction(plan, wallEnd.wallId, wallEnd.end) : null;
}

export function getFarJunction(plan: Plan, branch: Branch): Junction {
  return getWallJunction(plan, branch.wall.id, getOppositeEnd(branch.end));
}

export function createBranch(wall: Wall, end: WallEnd): Branch {
  const direction = getWallDirection(wall);
  return { wall, end, direction: end === 'start' ? direction : scaleVector(direction, -1) };
}

export function getBranches(plan: Plan, junction: Junction): readonly Branch[] {
  const index = getJunctionIndex(plan);
  let branches = index.branches.get(junction);
  if (!branches) {
    branches = junction.wallEnds.map(({ wallId, end }) => createBranch(plan.walls[wallId], end));
    index.branches.set(junction, branches);
  }
  return branches;
}

export function isFreeEnd(junction: Junction): boolean {
  return junction.wallEnds.length === 1;
}

export function areParallel(directionA: Point, directionB: Point): boolean {
  return Math.abs(getCrossProduct(directionA, directionB)) < DIRECTION_TOLERANCE;
}

export function arePerpendicular(directionA: Point, directionB: Point): boolean {
  return Math.abs(getDotProduct(directionA, directionB)) < DIRECTION_TOLERANCE;
}

export function findBranchToward(plan: Plan, junction: Junction, direction: Point): Branch | undefined {
  return getBranches(plan, junction).find(
    (branch) => getDotProduct(branch.direction, direction) > 0 && areParallel(branch.direction, direction),
  );
}

/** The branches of `junction` that leave toward the half-plane of the unit vector `normal`. */
export function getBranchesOnSide(plan: Plan, junction: Junction, normal: Point): Branch[] {
  return getBranches(plan, junction).filter(
    (branch) => getDotProduct(branch.direction, normal) >= DIRECTION_TOLERANCE,
  );
}

/** True where exactly two walls meet in a straight line, as they do after `splitWall`. */
export function isSplitPoint(plan: Plan, junction: Junction): boolean {
  if (junction.wallEnds.length !== 2) return false;
  const [first, second] = getBranches(plan, junction);
  return areParallel(first.direction, second.direction);
}

/** The given walls and every wall that shares a junction with one of them. */
export function getWallsWithNeighbors(plan: Plan, wallIds: readonly string[]): Wall[] {
  const junctions = new Set(wallIds.flatMap((wallId) => getWallJunctions(plan, wallId)));
  const neighborIds = [...junctions].flatMap((junction) => junction.wallEnds.map(({ wallId }) => wallId));
  return [...new Set(neighborIds)].map((wallId) => plan.walls[wallId]);
}

/** The junctions connected to `origin` by walls other than `excludedWallId`, `origin` included. */
export function getConnectedJunctions(plan: Plan, origin: Junction, excludedWallId?: string): Set<Junction> {
  const junctions = new Set([origin]);
  for (const junction of junctions) {
    for (const { wallId, end } of junction.wallEnds) {
      if (wallId !== excludedWallId) junctions.add(getWallJunction(plan, wallId, getOppositeEnd(end)));
    }
  }
  return junctions;
}
