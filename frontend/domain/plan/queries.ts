import {
  createGridIndex,
  getBoundsAround,
  getDistance,
  getSegmentBounds,
  type Bounds,
  type GridIndex,
  type Point,
} from '@/domain/geometry';
import type { Opening, Plan, Room, Wall } from '@/types/plan';

import { createJunction, getPlanGeometry } from './derived/planGeometry';
import type { HalfEdge, Vertex } from './topology/halfEdges';
import {
  createRegionIndex,
  findInnermostRegion,
  getTopology,
  type Region,
  type Topology,
} from './topology/topology';
import type { Junction } from './types';

const wallIndexCache = new WeakMap<Topology, GridIndex<HalfEdge>>();

function getWallIndex(walls: Plan['walls']): GridIndex<HalfEdge> {
  const topology = getTopology(walls);
  let wallIndex = wallIndexCache.get(topology);
  if (wallIndex === undefined) {
    const rightSides = topology.halfEdges.filter((halfEdge) => halfEdge.side === 'right');
    const boundsList = rightSides.map(({ wall, halfThickness }) =>
      getSegmentBounds(wall.x1, wall.y1, wall.x2, wall.y2, halfThickness),
    );
    wallIndex = createGridIndex(rightSides, boundsList);
    wallIndexCache.set(topology, wallIndex);
  }
  return wallIndex;
}

export function findRightSide(plan: Plan, wall: Wall): HalfEdge | undefined {
  return getWallIndex(plan.walls)
    .search({ minX: wall.x1, minY: wall.y1, maxX: wall.x1, maxY: wall.y1 })
    .find((halfEdge) => halfEdge.wall.id === wall.id);
}

/** The walls whose bounding box, body included, intersects `bounds`. */
export function findWallsInBounds(plan: Pick<Plan, 'walls'>, bounds: Bounds): Wall[] {
  return getWallIndex(plan.walls)
    .search(bounds)
    .map((halfEdge) => plan.walls[halfEdge.wall.id]);
}

/** The nearest junction or free wall end within `toleranceCm` of `point`. */
export function findJunctionAt(plan: Plan, point: Point, toleranceCm = 0.01): Junction | null {
  let nearest: Vertex | null = null;
  let nearestDistance = toleranceCm;
  for (const halfEdge of getWallIndex(plan.walls).search(getBoundsAround(point, toleranceCm))) {
    for (const vertex of [halfEdge.origin, halfEdge.twin.origin]) {
      const distance = getDistance(vertex, point);
      if (distance > nearestDistance) continue;
      nearest = vertex;
      nearestDistance = distance;
    }
  }
  return nearest === null ? null : createJunction(nearest);
}

const regionIndexCache = new WeakMap<Topology, GridIndex<Region>>();

/** The innermost enclosed room whose centre-line ring contains `point`. */
export function findRoomAt(plan: Plan, point: Point): Room | null {
  const topology = getTopology(plan.walls);
  const regionIndex = regionIndexCache.get(topology) ?? createRegionIndex(topology.regions);
  regionIndexCache.set(topology, regionIndex);
  const region = findInnermostRegion(regionIndex, point);
  if (region === null) return null;
  const { wall, side } = region.boundaries[0][0];
  const roomId = getPlanGeometry(plan).walls.get(wall.id)?.[side].roomId ?? null;
  return roomId === null ? null : plan.rooms[roomId];
}

const NO_OPENINGS: readonly Opening[] = [];
const openingGroupCache = new WeakMap<Plan['openings'], ReadonlyMap<string, readonly Opening[]>>();

/** The openings of each wall id, ordered by offset. Memoised per `openings` object. */
export function groupOpeningsByWall(openings: Plan['openings']): ReadonlyMap<string, readonly Opening[]> {
  const cached = openingGroupCache.get(openings);
  if (cached !== undefined) return cached;
  const groups = new Map<string, Opening[]>();
  for (const opening of Object.values(openings)) {
    const group = groups.get(opening.wallId);
    if (group === undefined) groups.set(opening.wallId, [opening]);
    else group.push(opening);
  }
  groups.forEach((group) => {
    if (group.length > 1) group.sort((a, b) => a.offsetCm - b.offsetCm);
  });
  openingGroupCache.set(openings, groups);
  return groups;
}

/** Ordered by offset. */
export function getOpeningsOfWall(plan: Plan, wallId: string): readonly Opening[] {
  return groupOpeningsByWall(plan.openings).get(wallId) ?? NO_OPENINGS;
}
