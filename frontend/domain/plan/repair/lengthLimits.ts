import { getMidpoint } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';

import {
  FACE_TOLERANCE_CM,
  getDistanceAcross,
  getDistanceAlong,
  getPointAlong,
  getSine,
  PARALLEL_SINE,
} from './edgeMeasures';
import { canMoveSquarely, moveNodeSquarely } from './moveSquarely';
import { getOtherNode, type GraphEdge, type GraphNode, type WallGraph } from './WallGraph';

// Half the server's tolerance, so that the two sides never disagree at the limit.
export const MIN_EDGE_LENGTH_CM = LIMITS.minWallLengthCm - LIMITS.geometryToleranceCm / 2;
export const MAX_EDGE_LENGTH_CM = LIMITS.maxWallLengthCm + LIMITS.geometryToleranceCm / 2;

const FIXED_WALL_WEIGHT = 1000;
/** Breaks the tie between two ends that can both move without disturbing a wall. */
const PINNED_COST = 1;

/** The area that the other edges of `node` sweep when it moves along `edge` to the far end. */
function getContractionCost(edge: GraphEdge, node: GraphNode): number {
  const target = getOtherNode(edge, node);
  let cost = node.isPinned ? PINNED_COST : 0;
  for (const other of node.edges) {
    if (other === edge) continue;
    const weight = other.source.status === 'fixed' ? FIXED_WALL_WEIGHT : 1;
    cost += Math.abs(getDistanceAcross(other, target)) * other.length * weight;
  }
  return cost;
}

/** A stub that only continues one wall lengthens that wall. Any other stub is an overshoot and is removed. */
function absorbStub(graph: WallGraph, edge: GraphEdge, tip: GraphNode): void {
  const base = getOtherNode(edge, tip);
  const isContinuation =
    base.edges.length === 2 && Math.abs(getSine(base.edges[0], base.edges[1])) < PARALLEL_SINE;
  if (isContinuation) graph.moveNode(base, tip);
  else graph.removeEdge(edge);
}

/** Absorbs an edge under the minimum length into the end that disturbs the other walls least. */
export function absorbRemnant(graph: WallGraph, edge: GraphEdge): void {
  const { start, end } = edge;
  if (start.edges.length === 1 || end.edges.length === 1) {
    absorbStub(graph, edge, start.edges.length === 1 ? start : end);
    return;
  }
  const startCost = getContractionCost(edge, start);
  const endCost = getContractionCost(edge, end);
  // Two new walls that nearly line up share the shift, which halves the error in the rooms beside them.
  const isShared =
    Math.min(startCost, endCost) > PINNED_COST && canMoveSquarely(start, end) && canMoveSquarely(end, start);
  const cheaperTarget = startCost < endCost ? end : start;
  const target = isShared ? graph.getNode(getMidpoint(start, end)) : cheaperTarget;
  target.isPinned = true;
  moveNodeSquarely(graph, start, target);
  moveNodeSquarely(graph, end, target);
}

/** Removes the piece that a wall leaves when it crosses a centre line but stops inside that wall's body. */
export function trimOvershoot(graph: WallGraph, edge: GraphEdge): boolean {
  if (edge.role === 'whole') return false;
  const tip = edge.start.edges.length === 1 ? edge.start : edge.end;
  if (tip.edges.length > 1) return false;
  const isInsideBody = getOtherNode(edge, tip).edges.some(
    (host) =>
      host.source !== edge.source &&
      Math.abs(getDistanceAcross(host, tip)) <= host.halfThickness + FACE_TOLERANCE_CM &&
      getDistanceAlong(host, tip) >= -FACE_TOLERANCE_CM &&
      getDistanceAlong(host, tip) <= host.length + FACE_TOLERANCE_CM,
  );
  if (isInsideBody) graph.removeEdge(edge);
  return isInsideBody;
}

/** Splits an edge over the maximum length near its middle, so that repeated calls give equal parts. */
export function splitLongEdge(graph: WallGraph, edge: GraphEdge): boolean {
  if (edge.length <= MAX_EDGE_LENGTH_CM) return false;
  const partCount = Math.ceil(edge.length / LIMITS.maxWallLengthCm);
  graph.splitEdge(
    edge,
    graph.getNode(getPointAlong(edge, (edge.length * Math.floor(partCount / 2)) / partCount)),
  );
  return true;
}
