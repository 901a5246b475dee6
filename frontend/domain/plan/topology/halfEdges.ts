import { PointMap, type Point } from '@/domain/geometry';
import type { WallSide } from '@/types/plan';

import { getBodyThickness, getWallLength, type WallShape } from '../wall';

export interface Vertex extends Point {
  /** The half-edges that start here, in clockwise order on the screen. */
  readonly outgoing: HalfEdge[];
}

/** One side of a wall, directed so that the space that it looks into lies on its right. */
export interface HalfEdge {
  /** The position in `HalfEdgeGraph.halfEdges`. */
  readonly index: number;
  readonly wall: WallShape;
  /** The wall's right side runs from (x1, y1) to (x2, y2), and its left side runs back. */
  readonly side: WallSide;
  readonly origin: Vertex;
  readonly directionX: number;
  readonly directionY: number;
  readonly angleRad: number;
  readonly length: number;
  readonly halfThickness: number;
  /** The other side of the same wall. */
  twin: HalfEdge;
  /** The neighbours along the boundary of the same space. At a free end, `next` is `twin`. */
  next: HalfEdge;
  previous: HalfEdge;
}

export interface HalfEdgeGraph {
  readonly vertices: readonly Vertex[];
  /** Each wall's right side, at an even index, followed by its left side. */
  readonly halfEdges: readonly HalfEdge[];
}

function createHalfEdge(
  index: number,
  wall: WallShape,
  side: WallSide,
  origin: Vertex,
  destination: Vertex,
  length: number,
): HalfEdge {
  const directionX = (destination.x - origin.x) / length;
  const directionY = (destination.y - origin.y) / length;
  const angleRad = Math.atan2(directionY, directionX);
  // The links form cycles, so `createHalfEdgeGraph` assigns them once every half-edge exists.
  const unlinked = null as unknown as HalfEdge;
  const halfEdge: HalfEdge = {
    index,
    wall,
    side,
    origin,
    directionX,
    directionY,
    angleRad,
    length,
    halfThickness: getBodyThickness(wall) / 2,
    twin: unlinked,
    next: unlinked,
    previous: unlinked,
  };
  const { outgoing } = origin;
  let position = outgoing.length;
  for (; position > 0 && outgoing[position - 1].angleRad > angleRad; position--) {
    outgoing[position] = outgoing[position - 1];
  }
  outgoing[position] = halfEdge;
  return halfEdge;
}

/** Links the walls that share an endpoint exactly. Walls of zero length are left out. */
export function createHalfEdgeGraph(walls: readonly WallShape[]): HalfEdgeGraph {
  const vertexMap = new PointMap<Vertex>();
  const vertices: Vertex[] = [];
  const halfEdges: HalfEdge[] = [];

  function addVertex(x: number, y: number): Vertex {
    const vertex: Vertex = { x, y, outgoing: [] };
    vertexMap.add(vertex);
    vertices.push(vertex);
    return vertex;
  }

  for (let index = 0; index < walls.length; index++) {
    const wall = walls[index];
    const length = getWallLength(wall);
    if (length === 0) continue;
    const start = vertexMap.get(wall.x1, wall.y1) ?? addVertex(wall.x1, wall.y1);
    const end = vertexMap.get(wall.x2, wall.y2) ?? addVertex(wall.x2, wall.y2);
    const right = createHalfEdge(halfEdges.length, wall, 'right', start, end, length);
    const left = createHalfEdge(halfEdges.length + 1, wall, 'left', end, start, length);
    right.twin = left;
    left.twin = right;
    halfEdges.push(right, left);
  }

  for (let index = 0; index < vertices.length; index++) {
    const { outgoing } = vertices[index];
    let next = outgoing[outgoing.length - 1];
    for (let position = 0; position < outgoing.length; position++) {
      const incoming = outgoing[position].twin;
      incoming.next = next;
      next.previous = incoming;
      next = outgoing[position];
    }
  }
  return { vertices, halfEdges };
}
