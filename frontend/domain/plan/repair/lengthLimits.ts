import { LIMITS } from '@/types/limits.generated';

import { FACE_TOLERANCE_CM, getDistanceAcross, getDistanceAlong, getPointAlong } from './edgeMeasures';
import { moveNodeSquarely } from './moveSquarely';
import { getOtherNode, type GraphEdge, type GraphNode, type WallGraph } from './WallGraph';

// Half the server's tolerance, so that the two sides never disagree at the limit.
export const MIN_EDGE_LENGTH_CM = LIMITS.minWallLengthCm - LIMITS.geometryToleranceCm / 2;
export const MAX_EDGE_LENGTH_CM = LIMITS.maxWallLengthCm + LIMITS.geometryToleranceCm / 2;

const FIXED_WALL_WEIGHT = 1000;

/** The area that the other edges of `node` sweep when it moves along `edge` to the far end. */
function getContractionCost(edge: GraphEdge, node: GraphNode): number {
  const target = getOtherNode(edge, node);
  let cost = node.isPinned ? 1 : 0;
  for (const other of node.edges) {
    if (other === edge) continue;
    const weight = other.source.status === 'fixed' ? FIXED_WALL_WEIGHT : 1;
    cost += Math.abs(getDistanceAcross(other, target)) * other.length * weight;
  }
  return cost;
}

/** Absorbs an edge under the minimum length into the end that disturbs the other walls least. */
export function absorbRemnant(graph: WallGraph, edge: GraphEdge): void {
  if (edge.start.edges.length === 1 || edge.end.edges.length === 1) {
    graph.removeEdge(edge);
    return;
  }
  const node =
    getContractionCost(edge, edge.start) < getContractionCost(edge, edge.end) ? edge.start : edge.end;
  const target = getOtherNode(edge, node);
  target.isPinned = true;
  moveNodeSquarely(graph, node, target);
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

/** Splits an edge over the maximum length into equal parts, one part per call. */
export function splitLongEdge(graph: WallGraph, edge: GraphEdge): boolean {
  if (edge.length <= MAX_EDGE_LENGTH_CM) return false;
  const partCount = Math.ceil(edge.length / LIMITS.maxWallLengthCm);
  graph.splitEdge(edge, graph.getNode(getPointAlong(edge, edge.length / partCount)));
  return true;
}
