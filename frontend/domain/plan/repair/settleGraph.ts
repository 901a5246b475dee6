import { LIMITS } from '@/types/limits.generated';

import { compareEdges, getDistanceAcross } from './edgeMeasures';
import { resolveIntersection } from './intersections';
import { absorbRemnant, MIN_EDGE_LENGTH_CM, splitLongEdge, trimOvershoot } from './lengthLimits';
import { isLooseIn, joinLooseEnd } from './looseEnds';
import { alignOverlap, dissolveNode } from './parallelOverlaps';
import { MAX_JOIN_GAP_CM, type GraphEdge, type WallGraph } from './WallGraph';

/** Whether two edges share one node and leave it at about 90° or more, so that no rule applies to them. */
function areCleanlyJoined(a: GraphEdge, b: GraphEdge): boolean {
  const cosine = a.directionX * b.directionX + a.directionY * b.directionY;
  if (a.start === b.start || a.end === b.end) return cosine < 0.5;
  return (a.start === b.end || a.end === b.start) && cosine > -0.5;
}

function isOnOneSide(edge: GraphEdge, other: GraphEdge, clearanceCm: number): boolean {
  const startAcross = getDistanceAcross(edge, other.start);
  const endAcross = getDistanceAcross(edge, other.end);
  return Math.min(startAcross, endAcross) > clearanceCm || Math.max(startAcross, endAcross) < -clearanceCm;
}

/** Whether some rule may apply to two edges whose bounds intersect. */
function canInteract(a: GraphEdge, b: GraphEdge): boolean {
  if (a === b || areCleanlyJoined(a, b)) return false;
  const clearanceCm = a.halfThickness + b.halfThickness + 2 * MAX_JOIN_GAP_CM;
  return !isOnOneSide(a, b, clearanceCm) && !isOnOneSide(b, a, clearanceCm);
}

/** Checks `edge` against its neighbours. Returns whether it is still there and needs the join rules. */
function resolveIntersections(graph: WallGraph, edge: GraphEdge): boolean {
  let needsJoinRules = edge.role !== 'whole';
  const neighbors = graph.search(edge.bounds);
  const count = neighbors.length;
  // Starting in the middle halves a wall with many junctions each time, where an end would peel off one.
  for (let index = count >> 1, endIndex = index + count; index < endIndex; index++) {
    const other = neighbors[index % count];
    // A queued neighbour checks this pair when its turn comes.
    if (other.isQueued || !canInteract(edge, other)) continue;
    if (resolveIntersection(graph, edge, other)) {
      graph.enqueue(edge);
      return false;
    }
    needsJoinRules = true;
  }
  return needsJoinRules;
}

function joinFirstLooseEnd(graph: WallGraph, edge: GraphEdge, host: GraphEdge): boolean {
  const node = isLooseIn(edge.start, host) ? edge.start : isLooseIn(edge.end, host) ? edge.end : null;
  if (node !== null) joinLooseEnd(graph, node, host);
  return node !== null;
}

/** Applies the first rule that changes the graph, and returns whether there was one. */
function applyJoinRule(graph: WallGraph, edge: GraphEdge): boolean {
  if (trimOvershoot(graph, edge)) return true;
  const neighbors = graph.search(edge.bounds).filter((other) => canInteract(edge, other));
  return (
    neighbors.some((other) => alignOverlap(graph, edge, other)) ||
    neighbors.some((other) => joinFirstLooseEnd(graph, edge, other) || joinFirstLooseEnd(graph, other, edge))
  );
}

/** The queue is drained and the remnants are absorbed first, so each join rule sees a graph that is valid. */
function applyRules(graph: WallGraph): void {
  const remnants: GraphEdge[] = [];
  const candidates = new Set<GraphEdge>();
  for (;;) {
    for (let edge = graph.dequeue(); edge !== undefined; edge = graph.dequeue()) {
      if (splitLongEdge(graph, edge)) continue;
      const needsJoinRules = resolveIntersections(graph, edge);
      if (edge.length < MIN_EDGE_LENGTH_CM) remnants.push(edge);
      else if (needsJoinRules) candidates.add(edge);
    }
    const remnant = remnants.pop();
    if (remnant !== undefined) {
      if (!remnant.isRemoved) absorbRemnant(graph, remnant);
      continue;
    }
    const [candidate] = candidates;
    if (candidate === undefined) return;
    candidates.delete(candidate);
    if (!candidate.isRemoved && applyJoinRule(graph, candidate)) graph.enqueue(candidate);
  }
}

function dissolveNodes(graph: WallGraph, firstEdgeIndex: number): boolean {
  let hasChanged = false;
  for (let index = firstEdgeIndex; index < graph.edges.length; index++) {
    const edge = graph.edges[index];
    if (!edge.isRemoved && (dissolveNode(graph, edge.start) || dissolveNode(graph, edge.end)))
      hasChanged = true;
  }
  return hasChanged;
}

/** Applies the rules to the queued edges, and to whatever they disturb, until none applies. */
export function settleGraph(graph: WallGraph): void {
  const originalEdgeCount = graph.edges.length;
  do applyRules(graph);
  while (dissolveNodes(graph, originalEdgeCount));
}

/** Removes the edges of lowest precedence until the settled graph is within the wall limit. */
export function dropExcessEdges(graph: WallGraph): void {
  while (graph.edgeCount > LIMITS.maxWallCount) {
    const edges = graph.edges.filter((edge) => !edge.isRemoved).sort(compareEdges);
    for (const edge of edges.slice(LIMITS.maxWallCount)) graph.removeEdge(edge);
    settleGraph(graph);
  }
}
