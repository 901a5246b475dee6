import type { Point } from '@/domain/geometry';
import type { Plan, Wall } from '@/types/plan';

import { updateCollection } from '../changeSet';
import { getWallEnd, getWallStart, haveSameShape } from '../wall';
import { ON_LINE_TOLERANCE_CM } from './edgeMeasures';
import type { IdFactory } from './repairIds';
import { dropExcessEdges, settleGraph } from './settleGraph';
import { getWallChanges } from './wallChanges';
import { WallGraph, type SourceWall } from './WallGraph';

type Walls = Plan['walls'];

interface JoinResult {
  walls: Walls;
  /** The join rules settled only by dropping a wall. */
  hasDroppedWall: boolean;
  /** The join rules tilted a horizontal or vertical wall. */
  hasTiltedWall: boolean;
}

function isAxisAligned(start: Point, end: Point): boolean {
  return Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) <= 2 * ON_LINE_TOLERANCE_CM;
}

/** A wall that is drawn alone may turn as a whole, which is how it closes a gap between two corners. */
function hasTiltedEdge(graph: WallGraph, isSingleWallEdit: boolean): boolean {
  return graph.edges.some(
    ({ source, start, end, role, isRemoved }) =>
      source.isModified &&
      !isRemoved &&
      !(isSingleWallEdit && source.status === 'added' && role === 'whole') &&
      !isAxisAligned(start, end) &&
      isAxisAligned(getWallStart(source.wall), getWallEnd(source.wall)),
  );
}

function applyGraph(walls: Walls, graph: WallGraph, sources: SourceWall[], createId: IdFactory): Walls {
  const changes = getWallChanges(graph, sources, createId);
  return updateCollection(walls, changes.walls, changes.deletedIds);
}

/**
 * Joins every wall of `walls`, within the wall limit. Among equals, an earlier entry of `orderedWalls` takes
 * precedence. With the status `added`, a wall may shift parallel to itself to stay square.
 */
export function joinAllWalls(
  walls: Walls,
  orderedWalls: readonly Wall[],
  status: SourceWall['status'],
  createId: IdFactory,
): Walls {
  const sources = orderedWalls.map((wall, order) => ({ wall, status, order, isModified: false }));
  const graph = new WallGraph(sources);
  for (let index = 0; index < graph.edges.length; index++) graph.enqueue(graph.edges[index]);
  settleGraph(graph);
  dropExcessEdges(graph);
  return applyGraph(walls, graph, sources, createId);
}

/**
 * Joins the walls that an edit touched. `before` is repaired, `after` is the same walls with the edit applied,
 * and `editedIds` includes every id in which they differ. The result may exceed the wall limit.
 */
export function joinEditedWalls(
  before: Walls,
  after: Walls,
  editedIds: readonly string[],
  createId: IdFactory,
): JoinResult {
  const reshapedIds = new Set(
    editedIds.filter((id) =>
      id in before && id in after ? !haveSameShape(before[id], after[id]) : id in before || id in after,
    ),
  );
  if (reshapedIds.size === 0) return { walls: after, hasDroppedWall: false, hasTiltedWall: false };

  const sources = Object.values(after).map((wall, order): SourceWall => {
    const status = !reshapedIds.has(wall.id) ? 'fixed' : wall.id in before ? 'changed' : 'added';
    return { wall, status, order, isModified: false };
  });
  const graph = new WallGraph(sources);
  for (const edge of graph.edges) if (edge.source.status !== 'fixed') graph.enqueueWithJoined(edge);
  for (const id of reshapedIds) {
    if (!(id in before)) continue;
    for (const point of [getWallStart(before[id]), getWallEnd(before[id])]) {
      graph.getNode(point).isPinned = true;
      graph.enqueueAround(point);
    }
  }
  settleGraph(graph);
  return {
    walls: applyGraph(after, graph, sources, createId),
    hasDroppedWall: graph.hasDroppedEdge,
    hasTiltedWall: hasTiltedEdge(graph, reshapedIds.size === 1),
  };
}
