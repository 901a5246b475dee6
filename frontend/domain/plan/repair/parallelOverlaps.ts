import {
  compareEdges,
  FACE_TOLERANCE_CM,
  getDistanceAcross,
  getDistanceAlong,
  getPointAlong,
  getSine,
  ON_LINE_TOLERANCE_CM,
  PARALLEL_SINE,
} from './edgeMeasures';
import { MAX_EDGE_LENGTH_CM } from './lengthLimits';
import { moveNodeSquarely, shiftRunThrough } from './moveSquarely';
import type { GraphEdge, GraphNode, SourceWall, WallGraph } from './WallGraph';

const MIN_OVERLAP_CM = 1;
const EXACTLY_PARALLEL_SINE = 0.001;

function isBeside(edge: GraphEdge, node: GraphNode): boolean {
  const distanceAlong = getDistanceAlong(edge, node);
  return distanceAlong >= -ON_LINE_TOLERANCE_CM && distanceAlong <= edge.length + ON_LINE_TOLERANCE_CM;
}

/** Whether the centre line of one edge lies in the body of the other wherever the two run side by side. */
function isRunningAlong(host: GraphEdge, edge: GraphEdge): boolean {
  if (Math.abs(getSine(host, edge)) > PARALLEL_SINE) return false;
  const startAlong = getDistanceAlong(host, edge.start);
  const endAlong = getDistanceAlong(host, edge.end);
  const overlapStart = Math.max(Math.min(startAlong, endAlong), 0);
  const overlapEnd = Math.min(Math.max(startAlong, endAlong), host.length);
  if (overlapEnd - overlapStart < MIN_OVERLAP_CM) return false;
  const startAcross = getDistanceAcross(host, edge.start);
  const slope = (getDistanceAcross(host, edge.end) - startAcross) / (endAlong - startAlong);
  const reach = Math.max(host.halfThickness, edge.halfThickness) + FACE_TOLERANCE_CM;
  return (
    Math.abs(startAcross + slope * (overlapStart - startAlong)) <= reach &&
    Math.abs(startAcross + slope * (overlapEnd - startAlong)) <= reach
  );
}

/** Takes one step toward putting an edge that runs inside another onto its centre line, where they merge. */
export function alignOverlap(graph: WallGraph, a: GraphEdge, b: GraphEdge): boolean {
  const host = compareEdges(a, b) <= 0 ? a : b;
  const edge = host === a ? b : a;
  // Both ways round, so that the outcome at a threshold does not depend on which wall was edited.
  if (!isRunningAlong(host, edge) || !isRunningAlong(edge, host)) return false;
  if (Math.abs(getSine(host, edge)) < EXACTLY_PARALLEL_SINE) {
    const isOffLine = Math.abs(getDistanceAcross(edge, host.start)) > ON_LINE_TOLERANCE_CM;
    if (isOffLine && shiftRunThrough(graph, edge, host.start)) return true;
  }
  for (const node of [edge.start, edge.end]) {
    if (node === host.start || node === host.end || !isBeside(host, node)) continue;
    const target = graph.getNode(getPointAlong(host, getDistanceAlong(host, node)));
    if (target === node) continue;
    moveNodeSquarely(graph, node, target);
    return true;
  }
  for (const node of [host.start, host.end]) {
    if (node === edge.start || node === edge.end || !isBeside(edge, node)) continue;
    graph.splitEdge(edge, node, edge.moveCount + 1);
    return true;
  }
  return false;
}

function canExtend({ wall, status }: SourceWall, other: SourceWall): boolean {
  if (wall.kind !== other.wall.kind) return false;
  if (status !== 'added' && other.status === 'added') return true;
  return (
    wall.thicknessCm === other.wall.thicknessCm &&
    wall.heightCm === other.wall.heightCm &&
    wall.colorLeft === other.wall.colorLeft &&
    wall.colorRight === other.wall.colorRight
  );
}

function isContinuedBy(edge: GraphEdge, other: GraphEdge): boolean {
  if (edge.source === other.source) return edge.role !== 'connector' || other.role === 'connector';
  return edge.absorbed.includes(other.source) && canExtend(edge.source, other.source);
}

/**
 * Joins the two collinear edges of `node` into one when a single wall ran through it. This makes one wall of
 * an overlap, and keeps a split that the user made, because there both walls end at the node.
 */
export function dissolveNode(graph: WallGraph, node: GraphNode): boolean {
  if (node.edges.length !== 2) return false;
  const [a, b] = node.edges;
  const [kept, dropped] = isContinuedBy(a, b) ? [a, b] : [b, a];
  if (!isContinuedBy(kept, dropped) || a.length + b.length > MAX_EDGE_LENGTH_CM) return false;
  const farNode = dropped.start === node ? dropped.end : dropped.start;
  const nodeOffset = (Math.abs(getDistanceAcross(kept, farNode)) * kept.length) / (a.length + b.length);
  if (nodeOffset > ON_LINE_TOLERANCE_CM || isBeside(kept, farNode)) return false;
  graph.removeEdge(a);
  graph.removeEdge(b);
  graph.addEdge(kept.start === node ? farNode : kept.start, kept.end === node ? farNode : kept.end, {
    ...kept,
    absorbed: [...new Set([...kept.absorbed, ...dropped.absorbed])],
    moveCount: Math.max(a.moveCount, b.moveCount),
  });
  return true;
}
