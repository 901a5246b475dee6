import {
  clampNumber,
  getBoundsAround,
  getGridCellSize,
  getSegmentBounds,
  GridIndex,
  PointMap,
  roundCoordinate,
  type Bounds,
  type Point,
} from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';
import type { Wall } from '@/types/plan';

import { getBodyThickness } from '../wall';

/** The most by which a join rule reaches past the body of a wall. */
export const MAX_JOIN_GAP_CM = 15;
/** How far from a removed edge the outcome of a join rule can change. */
const RECHECK_RADIUS_CM = 120;
/** Rules that keep moving one wall back and forth end by dropping it, so repair always terminates. */
const MAX_MOVE_COUNT = 32;
/** One wall every 10°. The work at a junction grows with the square of this count. */
export const MAX_JUNCTION_WALL_COUNT = 36;

/** A wall that goes into the repair. */
export interface SourceWall {
  readonly wall: Wall;
  /** `fixed`: this edit leaves its shape alone. `changed`: the edit reshapes it. `added`: the edit adds it. */
  readonly status: 'fixed' | 'changed' | 'added';
  readonly order: number;
  /** Set once an edge of this wall has been removed or replaced. */
  isModified: boolean;
}

export interface GraphNode extends Point {
  readonly edges: GraphEdge[];
  /** A pinned node is never shifted just to keep another wall square. */
  isPinned: boolean;
}

/** What an edge passes on to the edges that replace it. */
export interface EdgeLineage {
  readonly source: SourceWall;
  /** The other walls that lay along this edge and were merged into it. */
  readonly absorbed: readonly SourceWall[];
  /** `connector`: added to bridge a gap at a join. `fragment`: part of a wall that was split. */
  readonly role: 'whole' | 'fragment' | 'connector';
  readonly moveCount: number;
}

/** A straight piece of a wall, in the wall's direction. To change an edge is to replace it. */
export interface GraphEdge extends EdgeLineage {
  readonly start: GraphNode;
  readonly end: GraphNode;
  readonly length: number;
  readonly directionX: number;
  readonly directionY: number;
  readonly halfThickness: number;
  readonly bounds: Bounds;
  isRemoved: boolean;
  isQueued: boolean;
}

const NO_SOURCES: readonly SourceWall[] = [];

export function getOtherNode(edge: GraphEdge, node: GraphNode): GraphNode {
  return edge.start === node ? edge.end : edge.start;
}

function isFull({ edges }: GraphNode): boolean {
  return edges.length >= MAX_JUNCTION_WALL_COUNT;
}

export function toStoredCoordinate(valueCm: number): number {
  return roundCoordinate(clampNumber(valueCm, -LIMITS.maxCoordinateCm, LIMITS.maxCoordinateCm));
}

/** The mutable graph on which the join rules work, with the queue of edges that they have yet to check. */
export class WallGraph {
  /** Every edge ever added, removed ones included. */
  readonly edges: GraphEdge[] = [];
  edgeCount = 0;
  /** Set once an edge has passed `MAX_MOVE_COUNT` or `MAX_JUNCTION_WALL_COUNT`. */
  hasDroppedEdge = false;
  private readonly nodes = new PointMap<GraphNode>();
  private readonly index: GridIndex<GraphEdge>;
  private readonly queue: GraphEdge[] = [];
  private queuePosition = 0;

  /** The coordinates of `sources` must be stored coordinates. No edge starts in the queue. */
  constructor(sources: readonly SourceWall[]) {
    const boundsList: Bounds[] = [];
    for (let index = 0; index < sources.length; index++) {
      const source = sources[index];
      const start = this.getExactNode(source.wall.x1, source.wall.y1);
      const end = this.getExactNode(source.wall.x2, source.wall.y2);
      if (source.status === 'fixed') start.isPinned = end.isPinned = true;
      if (start === end) source.isModified = true;
      else if (isFull(start) || isFull(end)) source.isModified = this.hasDroppedEdge = true;
      else boundsList.push(this.linkEdge(start, end, source, NO_SOURCES, 'whole', 0).bounds);
    }
    this.index = new GridIndex(getGridCellSize(boundsList));
    for (let index = 0; index < boundsList.length; index++)
      this.index.add(this.edges[index], boundsList[index]);
  }

  getNode(point: Point): GraphNode {
    return this.getExactNode(toStoredCoordinate(point.x), toStoredCoordinate(point.y));
  }

  /** The edges within reach of `bounds`. */
  search(bounds: Bounds): GraphEdge[] {
    return this.index.search(bounds);
  }

  /** Adds and queues an edge, unless it has zero length. */
  addEdge(start: GraphNode, end: GraphNode, { source, absorbed, role, moveCount }: EdgeLineage): void {
    source.isModified = true;
    if (start === end) return;
    if (moveCount > MAX_MOVE_COUNT || isFull(start) || isFull(end)) {
      this.hasDroppedEdge = true;
      return;
    }
    const edge = this.linkEdge(start, end, source, absorbed, role, moveCount);
    this.index.add(edge, edge.bounds);
    this.enqueueWithJoined(edge);
  }

  removeEdge(edge: GraphEdge): void {
    this.unlinkEdge(edge);
    this.enqueueAround(edge.start);
    this.enqueueAround(edge.end);
  }

  /** Removes `edge` without queuing its neighbours, for a caller that puts a wall back in its position. */
  unlinkEdge(edge: GraphEdge): void {
    edge.isRemoved = true;
    this.index.remove(edge, edge.bounds);
    edge.source.isModified = true;
    edge.start.edges.splice(edge.start.edges.indexOf(edge), 1);
    edge.end.edges.splice(edge.end.edges.indexOf(edge), 1);
    this.edgeCount--;
  }

  splitEdge(edge: GraphEdge, node: GraphNode, moveCount = edge.moveCount): void {
    if (node === edge.start || node === edge.end) return;
    const role = edge.role === 'connector' ? 'connector' : 'fragment';
    const lineage = { source: edge.source, absorbed: edge.absorbed, role, moveCount } as const;
    this.unlinkEdge(edge);
    this.addEdge(edge.start, node, lineage);
    this.addEdge(node, edge.end, lineage);
  }

  /** Re-attaches every edge of `node` to `target`. An edge between the two disappears. */
  moveNode(node: GraphNode, target: GraphNode): void {
    if (node === target) return;
    for (const edge of [...node.edges]) {
      this.removeEdge(edge);
      this.addEdge(edge.start === node ? target : edge.start, edge.end === node ? target : edge.end, {
        ...edge,
        moveCount: edge.moveCount + 1,
      });
    }
  }

  enqueue(edge: GraphEdge): void {
    if (edge.isQueued || edge.isRemoved) return;
    edge.isQueued = true;
    this.queue.push(edge);
  }

  /** Queues `edge` and the edges joined to it, whose mitres it may extend over another wall's end. */
  enqueueWithJoined({ start, end }: GraphEdge): void {
    for (const edge of [...start.edges, ...end.edges]) this.enqueue(edge);
  }

  /** Queues the edges whose joins may depend on a wall that ended at `point`. */
  enqueueAround(point: Point): void {
    for (const edge of this.index.search(getBoundsAround(point, RECHECK_RADIUS_CM))) this.enqueue(edge);
  }

  dequeue(): GraphEdge | undefined {
    while (this.queuePosition < this.queue.length) {
      const edge = this.queue[this.queuePosition++];
      edge.isQueued = false;
      if (!edge.isRemoved) return edge;
    }
    return undefined;
  }

  private getExactNode(x: number, y: number): GraphNode {
    let node = this.nodes.get(x, y);
    if (node === undefined) {
      node = { x, y, edges: [], isPinned: false };
      this.nodes.add(node);
    }
    return node;
  }

  private linkEdge(
    start: GraphNode,
    end: GraphNode,
    source: SourceWall,
    absorbed: readonly SourceWall[],
    role: EdgeLineage['role'],
    moveCount: number,
  ): GraphEdge {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const halfThickness = getBodyThickness(source.wall) / 2;
    const edge: GraphEdge = {
      start,
      end,
      source,
      absorbed,
      role,
      moveCount,
      length,
      directionX: deltaX / length,
      directionY: deltaY / length,
      halfThickness,
      bounds: getSegmentBounds(start.x, start.y, end.x, end.y, halfThickness + MAX_JOIN_GAP_CM),
      isRemoved: false,
      isQueued: false,
    };
    start.edges.push(edge);
    end.edges.push(edge);
    this.edges.push(edge);
    this.edgeCount++;
    return edge;
  }
}
