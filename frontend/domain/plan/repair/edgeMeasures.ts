import type { Point } from '@/domain/geometry';

import type { GraphEdge, SourceWall } from './WallGraph';

/** A point nearer than this to a centre line lies on it. */
export const ON_LINE_TOLERANCE_CM = 0.01;
/** A point this far outside a face still touches it. */
export const FACE_TOLERANCE_CM = 1;
/** Walls within 5° of each other run along each other. */
export const PARALLEL_SINE = 0.087;

/** The distance along the line of `edge` from its start to the projection of `point`. */
export function getDistanceAlong(edge: GraphEdge, point: Point): number {
  return (point.x - edge.start.x) * edge.directionX + (point.y - edge.start.y) * edge.directionY;
}

/** The distance from the line of `edge` to `point`: positive on its right. */
export function getDistanceAcross(edge: GraphEdge, point: Point): number {
  return (point.y - edge.start.y) * edge.directionX - (point.x - edge.start.x) * edge.directionY;
}

export function getPointAlong(edge: GraphEdge, distance: number): Point {
  return { x: edge.start.x + edge.directionX * distance, y: edge.start.y + edge.directionY * distance };
}

/** The sine of the clockwise angle from `a` to `b`. */
export function getSine(a: GraphEdge, b: GraphEdge): number {
  return a.directionX * b.directionY - a.directionY * b.directionX;
}

const KIND_RANKS = { wall: 0, railing: 1, divider: 2 } as const;
const STATUS_RANKS = { fixed: 0, changed: 1, added: 2 } as const;

/** Negative when `a` takes precedence: it keeps its position, id and colours, and `b` gives way. */
export function compareSources(a: SourceWall, b: SourceWall): number {
  return (
    STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
    a.wall.updatedAt - b.wall.updatedAt ||
    b.wall.thicknessCm - a.wall.thicknessCm ||
    a.order - b.order
  );
}

/** Like `compareSources`, except that a connector always gives way. */
export function compareEdges(a: GraphEdge, b: GraphEdge): number {
  return (
    Number(a.role === 'connector') - Number(b.role === 'connector') || compareSources(a.source, b.source)
  );
}

/** Negative when `a` has the more solid kind: a wall replaces a railing, and both replace a divider. */
export function compareKinds(a: GraphEdge, b: GraphEdge): number {
  return KIND_RANKS[a.source.wall.kind] - KIND_RANKS[b.source.wall.kind];
}
