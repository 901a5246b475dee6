import {
  createGridIndex,
  getBounds,
  getBoundsAround,
  getSignedArea,
  isPointInPolygon,
  type GridIndex,
  type Point,
} from '@/domain/geometry';
import type { Plan } from '@/types/plan';

import { haveSameShape, type WallShape } from '../wall';
import { createHalfEdgeGraph, type HalfEdge, type HalfEdgeGraph } from './halfEdges';
import { getOuterRing } from './outerRing';

/** Separates an enclosed boundary from the rounding error in the area of a boundary around open walls. */
const MIN_REGION_AREA_CM2 = 0.01;

/** A bounded face of the wall graph. It is not named "face", which in this module is a wall's side. */
export interface Region {
  /** The clockwise outer boundary, then one boundary per free-standing group of walls inside it. */
  readonly boundaries: HalfEdge[][];
  /** The outer centre-line corners, as stored in `Room.polygon`. */
  readonly ring: readonly Point[];
  readonly ringArea: number;
}

export interface Topology extends HalfEdgeGraph {
  readonly regions: readonly Region[];
}

function getBoundaryArea(boundary: readonly HalfEdge[]): number {
  const { x: originX, y: originY } = boundary[0].origin;
  let doubleArea = 0;
  for (let index = 1; index < boundary.length; index++) {
    const { origin, directionX, directionY, length } = boundary[index];
    doubleArea += ((origin.x - originX) * directionY - (origin.y - originY) * directionX) * length;
  }
  return doubleArea / 2;
}

function traceBoundaries(halfEdges: readonly HalfEdge[]): HalfEdge[][] {
  const boundaries: HalfEdge[][] = [];
  const isVisited = new Uint8Array(halfEdges.length);
  for (let index = 0; index < halfEdges.length; index++) {
    if (isVisited[index] === 1) continue;
    const boundary: HalfEdge[] = [];
    for (let halfEdge = halfEdges[index]; isVisited[halfEdge.index] === 0; halfEdge = halfEdge.next) {
      isVisited[halfEdge.index] = 1;
      boundary.push(halfEdge);
    }
    boundaries.push(boundary);
  }
  return boundaries;
}

/** A point just outside a connected group of walls, and therefore in none of the group's own regions. */
function getPointOutside(boundary: readonly HalfEdge[]): Point {
  let leftmost = boundary[0].origin;
  for (const { origin } of boundary) if (origin.x < leftmost.x) leftmost = origin;
  return { x: leftmost.x - 0.005, y: leftmost.y };
}

export function createRegionIndex(regions: readonly Region[]): GridIndex<Region> {
  return createGridIndex(
    regions,
    regions.map((region) => getBounds(region.ring)),
  );
}

/** The smallest region whose ring contains `point`. */
export function findInnermostRegion(regionIndex: GridIndex<Region>, point: Point): Region | null {
  let innermost: Region | null = null;
  for (const region of regionIndex.search(getBoundsAround(point, 0))) {
    if (region.ringArea < (innermost?.ringArea ?? Infinity) && isPointInPolygon(point, region.ring)) {
      innermost = region;
    }
  }
  return innermost;
}

function attachHoles(regions: readonly Region[], groupBoundaries: readonly HalfEdge[][]): void {
  const regionIndex = createRegionIndex(regions);
  for (const boundary of groupBoundaries) {
    findInnermostRegion(regionIndex, getPointOutside(boundary))?.boundaries.push(boundary);
  }
}

function createTopology(walls: readonly WallShape[]): Topology {
  const { vertices, halfEdges } = createHalfEdgeGraph(walls);
  const regions: Region[] = [];
  const groupBoundaries: HalfEdge[][] = [];
  const boundaries = traceBoundaries(halfEdges);
  for (let index = 0; index < boundaries.length; index++) {
    const boundary = boundaries[index];
    if (getBoundaryArea(boundary) < MIN_REGION_AREA_CM2) {
      groupBoundaries.push(boundary);
      continue;
    }
    const ring = getOuterRing(boundary);
    if (ring.length >= 3) regions.push({ boundaries: [boundary], ring, ringArea: getSignedArea(ring) });
  }
  if (groupBoundaries.length > 1 && regions.length > 0) attachHoles(regions, groupBoundaries);
  return { vertices, halfEdges, regions };
}

function haveSameShapes(a: readonly WallShape[], b: readonly WallShape[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index] && !(a[index].id === b[index].id && haveSameShape(a[index], b[index])))
      return false;
  }
  return true;
}

const topologyCache = new WeakMap<Plan['walls'], Topology>();
let latest: { walls: readonly WallShape[]; topology: Topology } | undefined;

/**
 * The junctions and enclosed regions of joined walls. Memoised per `walls` object, and shared with the latest
 * walls when only colours, locks or timestamps differ, as they do each time the store stamps an edit.
 */
export function getTopology(walls: Plan['walls']): Topology {
  const cached = topologyCache.get(walls);
  if (cached !== undefined) return cached;
  const wallList = Object.values(walls);
  const topology =
    latest !== undefined && haveSameShapes(latest.walls, wallList)
      ? latest.topology
      : createTopology(wallList);
  latest = { walls: wallList, topology };
  topologyCache.set(walls, topology);
  return topology;
}
