import { getDistance } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';

import {
  compareEdges,
  compareKinds,
  getDistanceAcross,
  getDistanceAlong,
  getPointAlong,
  ON_LINE_TOLERANCE_CM,
} from './edgeMeasures';
import type { GraphEdge, GraphNode, WallGraph } from './WallGraph';

// These rules make the graph planar. Each returns whether it changed the graph.

/** Past this count, a crossing drops one of its edges: n walls could otherwise split into n² pieces. */
const MAX_EDGE_COUNT = 2 * LIMITS.maxWallCount;

function mergeDuplicates(graph: WallGraph, a: GraphEdge, b: GraphEdge): void {
  const [kept, dropped] = (compareKinds(a, b) || compareEdges(a, b)) <= 0 ? [a, b] : [b, a];
  graph.unlinkEdge(a);
  graph.unlinkEdge(b);
  const absorbed = [...new Set([...kept.absorbed, dropped.source, ...dropped.absorbed])];
  graph.addEdge(kept.start, kept.end, { ...kept, absorbed, moveCount: Math.max(a.moveCount, b.moveCount) });
}

function splitAtNode(graph: WallGraph, edge: GraphEdge, node: GraphNode, distanceAcross: number): boolean {
  if (distanceAcross > ON_LINE_TOLERANCE_CM || distanceAcross < -ON_LINE_TOLERANCE_CM) return false;
  if (node === edge.start || node === edge.end) return false;
  const distanceAlong = getDistanceAlong(edge, node);
  if (distanceAlong < -ON_LINE_TOLERANCE_CM || distanceAlong > edge.length + ON_LINE_TOLERANCE_CM)
    return false;
  const nearestEnd = distanceAlong < edge.length / 2 ? edge.start : edge.end;
  if (getDistance(nearestEnd, node) > 2 * ON_LINE_TOLERANCE_CM) graph.splitEdge(edge, node);
  else if (node.isPinned) graph.moveNode(nearestEnd, node);
  else graph.moveNode(node, nearestEnd);
  return true;
}

/** Merges two edges with the same ends, and splits where one ends on the other or where they cross. */
export function resolveIntersection(graph: WallGraph, a: GraphEdge, b: GraphEdge): boolean {
  const hasSharedStart = a.start === b.start || a.start === b.end;
  const hasSharedEnd = a.end === b.start || a.end === b.end;
  if (hasSharedStart && hasSharedEnd) {
    mergeDuplicates(graph, a, b);
    return true;
  }
  const aStartAcross = getDistanceAcross(b, a.start);
  const aEndAcross = getDistanceAcross(b, a.end);
  const bStartAcross = getDistanceAcross(a, b.start);
  const bEndAcross = getDistanceAcross(a, b.end);
  if (
    splitAtNode(graph, b, a.start, aStartAcross) ||
    splitAtNode(graph, b, a.end, aEndAcross) ||
    splitAtNode(graph, a, b.start, bStartAcross) ||
    splitAtNode(graph, a, b.end, bEndAcross)
  ) {
    return true;
  }
  if (hasSharedStart || hasSharedEnd || aStartAcross * aEndAcross >= 0 || bStartAcross * bEndAcross >= 0) {
    return false;
  }
  const distanceAlongA = (a.length * aStartAcross) / (aStartAcross - aEndAcross);
  const crossing = getPointAlong(a, distanceAlongA);
  // Rounding error alone can give collinear edges opposite signs, even when they are far apart.
  const distanceAlongB = getDistanceAlong(b, crossing);
  if (distanceAlongB <= 0 || distanceAlongB >= b.length) return false;
  if (graph.edgeCount >= MAX_EDGE_COUNT) {
    graph.removeEdge(compareEdges(a, b) <= 0 ? b : a);
    return true;
  }
  const node = graph.getNode(crossing);
  graph.splitEdge(a, node);
  graph.splitEdge(b, node);
  return true;
}
