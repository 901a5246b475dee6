import { getDistance, getDistanceToSegment, getLeftNormal, getMidpoint, type Point } from '@/domain/geometry';
import { getWallDirection, getWallEnd, getWallStart, type Junction } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { arePerpendicular, getBranches, getWallsWithNeighbors } from '../topology/branches';
import { getRunEnds, getRuns, type Run } from '../topology/runs';
import { getWholeFace } from '../topology/wholeFaces';
import {
  fixClearLength,
  fixDirection,
  fixPosition,
  fixSeparation,
  fixStraightness,
  type Constraint,
  type FaceLength,
} from './constraints';

export interface LayoutRequest {
  /** What the edit asks for. These outrank everything but the straightness of runs. */
  requirements: Constraint[];
  /** The walls that `requirements` refer to. */
  wallIds: string[];
  locks: FaceLength[];
  /** Where something has to give, it is the wall nearest to this point. */
  origin: Point;
  /** Ranks `locks` above right angles. */
  prefersLocks?: boolean;
  /** Walls that the edit adds. They give way to the existing ones. */
  newWallIds?: ReadonlySet<string>;
  /** A wall whose run `requirements` give a new direction. */
  turnedWallId?: string;
}

/** Two junctions on the run of `wallId` that stay `distanceCm` apart, measured in that wall's direction. */
export interface HeldSeparation {
  wallId: string;
  junctions: Junction[];
  distanceCm: number;
}

export interface LayoutProblem {
  movableJunctions: Junction[];
  constraints: Constraint[];
}

function sortFarthestFirst<Item>(items: readonly Item[], getItemDistance: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, distance: getItemDistance(item) }))
    .sort((a, b) => b.distance - a.distance)
    .map(({ item }) => item);
}

function hasRightAngle(plan: Plan, run: Run): boolean {
  return run.junctions.some((junction) =>
    getBranches(plan, junction).some(({ direction }) => arePerpendicular(direction, run.direction)),
  );
}

/** A wall outside `runs` that ends at a movable junction stays on its line: the junction slides along it. */
function fixOuterWalls(plan: Plan, runs: readonly Run[], junctions: readonly Junction[]): Constraint[] {
  const runWallIds = new Set(runs.flatMap((run) => run.walls.map(({ id }) => id)));
  return junctions.flatMap((junction) =>
    getBranches(plan, junction)
      .filter(({ wall }) => !runWallIds.has(wall.id))
      .map(({ direction }) => fixPosition([junction], getLeftNormal(direction))),
  );
}

/**
 * Lists, from the most to the least important, everything that should hold after an edit. The last entries
 * ask every wall to stay where it is, so only what the earlier ones force to move does move.
 */
export function createLayoutProblem(
  plan: Plan,
  { requirements, wallIds, locks, origin, prefersLocks, newWallIds, turnedWallId }: LayoutRequest,
  heldSeparations: readonly HeldSeparation[],
): LayoutProblem {
  const heldWallEnds = heldSeparations.flatMap(({ junctions }) =>
    junctions.flatMap(({ wallEnds }) => wallEnds),
  );
  const lockedSegments = locks.flatMap((lock) => getWholeFace(plan, lock).segments);
  const constrainedIds = [...wallIds, ...[...lockedSegments, ...heldWallEnds].map(({ wallId }) => wallId)];
  const runs = sortFarthestFirst(getRuns(plan, getWallsWithNeighbors(plan, constrainedIds)), (run) => {
    const [first, last] = getRunEnds(run);
    // Of two runs that meet at the origin, the one that the edit measures counts as farther, so it turns last.
    const isMeasured = run.walls.some(({ id }) => wallIds.includes(id));
    return getDistanceToSegment(origin, first, last) + (isMeasured ? 1 : 0);
  });
  const movableJunctions = [...new Set(runs.flatMap((run) => run.junctions))];

  const isNewWall = (wallId: string): boolean => newWallIds?.has(wallId) ?? false;
  const newRuns = runs.filter((run) => run.walls.every(({ id }) => isNewWall(id)));
  const keptRuns = runs.filter(
    (run) => !newRuns.includes(run) && !run.walls.some(({ id }) => id === turnedWallId),
  );
  const squareRuns = keptRuns.filter((run) => hasRightAngle(plan, run));
  const slantedRuns = keptRuns.filter((run) => !squareRuns.includes(run));
  const getMiddle = (wall: Wall): Point => getMidpoint(getWallStart(wall), getWallEnd(wall));
  const sortedLocks = sortFarthestFirst(locks, ({ wallId }) =>
    getDistance(origin, getMiddle(plan.walls[wallId])),
  );
  const fixLock = (lock: FaceLength): Constraint => fixClearLength(plan, lock);
  const fixOffset = (run: Run): Constraint => fixPosition(getRunEnds(run), getLeftNormal(run.direction));

  const squareness = [
    ...fixOuterWalls(plan, runs, movableJunctions),
    ...squareRuns.map((run) => fixDirection(run)),
  ];
  const existingLocks = sortedLocks.filter(({ wallId }) => !isNewWall(wallId)).map(fixLock);

  const constraints = [
    ...runs.flatMap(fixStraightness),
    ...requirements,
    ...(prefersLocks ? [...existingLocks, ...squareness] : [...squareness, ...existingLocks]),
    ...heldSeparations.map(({ wallId, junctions, distanceCm }) =>
      fixSeparation(junctions, getWallDirection(plan.walls[wallId]), distanceCm),
    ),
    ...sortedLocks.filter(({ wallId }) => isNewWall(wallId)).map(fixLock),
    ...squareRuns.map(fixOffset),
    // A wall that is already out of square turns before a square one moves.
    ...slantedRuns.map((run) => fixDirection(run)),
    ...slantedRuns.map(fixOffset),
    ...newRuns.flatMap((run) => [fixDirection(run), fixOffset(run)]),
    ...runs.flatMap((run) => run.junctions.map((junction) => fixPosition([junction], run.direction))),
  ];
  return { movableJunctions, constraints };
}
