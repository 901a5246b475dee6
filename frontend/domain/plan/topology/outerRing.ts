import { getSignedArea, type Point } from '@/domain/geometry';

import type { HalfEdge, Vertex } from './halfEdges';

/** A vertex nearer than this to the line through its neighbours is not a corner. */
const STRAIGHT_TOLERANCE_CM = 0.001;

/** A boundary passes a vertex twice at a stub, or where an island hangs on it. The outer loop is the largest. */
function getLargestLoop(vertices: readonly Vertex[]): readonly Vertex[] {
  if (new Set(vertices).size === vertices.length) return vertices;
  const path: Vertex[] = [];
  const positions = new Map<Vertex, number>();
  let largestLoop: Vertex[] = [];
  let largestArea = 0;
  for (const vertex of [...vertices, vertices[0]]) {
    const position = positions.get(vertex);
    if (position !== undefined) {
      const loop = path.splice(position);
      for (const loopVertex of loop) positions.delete(loopVertex);
      const area = getSignedArea(loop);
      if (area > largestArea) {
        largestLoop = loop;
        largestArea = area;
      }
    }
    positions.set(vertex, path.length);
    path.push(vertex);
  }
  return largestLoop;
}

function isCorner(previous: Point, point: Point, next: Point): boolean {
  const deltaX = next.x - previous.x;
  const deltaY = next.y - previous.y;
  const doubleArea = (point.x - previous.x) * deltaY - (point.y - previous.y) * deltaX;
  return doubleArea * doubleArea > STRAIGHT_TOLERANCE_CM ** 2 * (deltaX * deltaX + deltaY * deltaY);
}

/**
 * The corners of the outer loop of a clockwise boundary, starting at the leftmost (then topmost) one.
 * The same shape gives the same ring, however its walls are split, directed or ordered.
 */
export function getOuterRing(boundary: readonly HalfEdge[]): Point[] {
  const vertices: Vertex[] = [];
  for (let index = 0; index < boundary.length; index++) vertices.push(boundary[index].origin);
  const loop = getLargestLoop(vertices);
  const count = loop.length;
  let firstIndex = 0;
  for (let index = 1; index < count; index++) {
    const { x, y } = loop[index];
    const first = loop[firstIndex];
    if (x < first.x || (x === first.x && y < first.y)) firstIndex = index;
  }
  const ring: Point[] = [];
  for (let index = firstIndex; index < firstIndex + count; index++) {
    const vertex = loop[index % count];
    if (isCorner(loop[(index + count - 1) % count], vertex, loop[(index + 1) % count])) ring.push(vertex);
  }
  return ring;
}
