import type { Wall } from '@/types/plan';

import { getOffsetOnWall } from '../wall';
import type { IdFactory } from './repairIds';
import type { GraphEdge, SourceWall, WallGraph } from './WallGraph';

export interface WallChanges {
  walls: Wall[];
  deletedIds: string[];
}

function createSegment(wall: Wall, { start, end }: GraphEdge): Wall {
  // A connector can run against its wall, whose colours must stay on their sides.
  const isReversed = (end.x - start.x) * (wall.x2 - wall.x1) + (end.y - start.y) * (wall.y2 - wall.y1) < 0;
  const [first, second] = isReversed ? [end, start] : [start, end];
  return { ...wall, x1: first.x, y1: first.y, x2: second.x, y2: second.y };
}

/** The first segment keeps the id, so an offset along the wall still means the same position. */
function createSegments(wall: Wall, edges: GraphEdge[], createId: IdFactory): Wall[] {
  edges.sort(
    (a, b) =>
      Number(a.role === 'connector') - Number(b.role === 'connector') ||
      getOffsetOnWall(wall, a.start) - getOffsetOnWall(wall, b.start),
  );
  const isSplit = edges.length > 1 && edges[1].role !== 'connector';
  return edges.map((edge, index) => {
    const segment = createSegment(wall, edge);
    const { x1, y1, x2, y2 } = segment;
    if (index > 0) {
      const id = createId(() => [wall.id, wall.updatedAt, x1, y1, x2, y2].join());
      return { ...segment, id, lockedLength: null };
    }
    if (x1 === wall.x1 && y1 === wall.y1 && x2 === wall.x2 && y2 === wall.y2) return wall;
    // The typed length described a face that no longer exists.
    return isSplit || edge.absorbed.length > 0 ? { ...segment, lockedLength: null } : segment;
  });
}

/** The changes that turn the walls of `sources` into the edges of the settled `graph`. */
export function getWallChanges(
  graph: WallGraph,
  sources: readonly SourceWall[],
  createId: IdFactory,
): WallChanges {
  const edgesBySource = new Map<SourceWall, GraphEdge[]>();
  for (let index = 0; index < sources.length; index++) {
    if (sources[index].isModified) edgesBySource.set(sources[index], []);
  }
  const changes: WallChanges = { walls: [], deletedIds: [] };
  if (edgesBySource.size === 0) return changes;
  for (let index = 0; index < graph.edges.length; index++) {
    const edge = graph.edges[index];
    if (edge.source.isModified && !edge.isRemoved) edgesBySource.get(edge.source)?.push(edge);
  }
  edgesBySource.forEach((edges, { wall }) => {
    if (edges.length === 0) changes.deletedIds.push(wall.id);
    changes.walls.push(...createSegments(wall, edges, createId).filter((segment) => segment !== wall));
  });
  return changes;
}
