import { clampNumber, getBoundsAround, getDistanceToSegment } from '@/domain/geometry';

import {
  compareEdges,
  FACE_TOLERANCE_CM,
  getDistanceAcross,
  getDistanceAlong,
  getPointAlong,
  getSine,
  PARALLEL_SINE,
} from './edgeMeasures';
import { moveNodeSquarely } from './moveSquarely';
import { getOtherNode, MAX_JOIN_GAP_CM, type GraphEdge, type GraphNode, type WallGraph } from './WallGraph';

const MIN_JOIN_GAP_CM = 2;
/** A node that is this many reaches away along the walls is part of the same corner, jog or curve. */
const JOINED_PATH_FACTOR = 2;

/** How far a node may stop short of a body and still join it: for a free end, about half its own thickness. */
function getJoinGap(node: GraphNode, host: GraphEdge): number {
  if (node.edges.length > 1) return FACE_TOLERANCE_CM;
  const [edge] = node.edges;
  const isBesideHost = Math.abs(getSine(edge, host)) <= PARALLEL_SINE && !isFacingEnd(node, host);
  return isBesideHost ? FACE_TOLERANCE_CM : clampNumber(edge.halfThickness, MIN_JOIN_GAP_CM, MAX_JOIN_GAP_CM);
}

/** Whether the only edge of `node` lies wholly beyond one end of `host`. */
function isFacingEnd(node: GraphNode, host: GraphEdge): boolean {
  const nearAlong = getDistanceAlong(host, node);
  const farAlong = getDistanceAlong(host, getOtherNode(node.edges[0], node));
  return (
    Math.max(nearAlong, farAlong) <= FACE_TOLERANCE_CM ||
    Math.min(nearAlong, farAlong) >= host.length - FACE_TOLERANCE_CM
  );
}

/** How far the body of `host` extends past its `end`, through the mitre there or the one that `node` would form. */
function getEndExtension(host: GraphEdge, end: GraphNode, node: GraphNode): number {
  let extension = 0;
  for (const edge of node.edges.length === 1 ? [...end.edges, ...node.edges] : end.edges) {
    extension = Math.max(extension, edge.halfThickness * Math.abs(getSine(host, edge)));
  }
  return extension;
}

function isConnectedWithin(
  node: GraphNode,
  host: GraphEdge,
  maxLength: number,
  arrival?: GraphEdge,
): boolean {
  return node.edges.some((edge) => {
    if (edge === arrival) return false;
    const neighbor = getOtherNode(edge, node);
    const isHostEnd = neighbor === host.start || neighbor === host.end;
    if (edge.length > maxLength) return isHostEnd && arrival === undefined;
    return isHostEnd || isConnectedWithin(neighbor, host, maxLength - edge.length, edge);
  });
}

/** A wall that passes straight through a node does not stop there. */
function isPassedThrough({ edges }: GraphNode): boolean {
  return edges.some((a, index) =>
    edges.slice(index + 1).some((b) => Math.abs(getSine(a, b)) < PARALLEL_SINE),
  );
}

/** Whether `node` stops in the body of `host`, or on its face, without being joined to it. */
export function isLooseIn(node: GraphNode, host: GraphEdge): boolean {
  if (node === host.start || node === host.end) return false;
  const distanceAcross = Math.abs(getDistanceAcross(host, node));
  if (distanceAcross > host.halfThickness + MAX_JOIN_GAP_CM) return false;
  const gap = getJoinGap(node, host);
  if (distanceAcross > host.halfThickness + gap) return false;
  const distanceAlong = getDistanceAlong(host, node);
  const overhang = Math.max(-distanceAlong, distanceAlong - host.length, 0);
  const extension = overhang > 0 ? getEndExtension(host, distanceAlong < 0 ? host.start : host.end, node) : 0;
  if (overhang > extension + gap || isPassedThrough(node)) return false;
  const reach = Math.max(host.halfThickness, extension) + gap;
  return !isConnectedWithin(node, host, JOINED_PATH_FACTOR * reach);
}

function findNearestHost(graph: WallGraph, node: GraphNode, firstHost: GraphEdge): GraphEdge {
  let nearest = firstHost;
  for (const host of graph.search(getBoundsAround(node, MAX_JOIN_GAP_CM))) {
    if (!isLooseIn(node, host)) continue;
    const distance = getDistanceToSegment(node, host.start, host.end);
    if (distance < getDistanceToSegment(node, nearest.start, nearest.end)) nearest = host;
  }
  return nearest;
}

/** The distance along `host` at which `edge` meets its line when lengthened or shortened at `node`. */
function getMeetingDistance(host: GraphEdge, edge: GraphEdge, node: GraphNode): number {
  const distanceAlong = getDistanceAlong(host, node);
  const sine = getSine(host, edge);
  if (Math.abs(sine) <= PARALLEL_SINE) return distanceAlong;
  const cosine = host.directionX * edge.directionX + host.directionY * edge.directionY;
  const meetingDistance = distanceAlong - (getDistanceAcross(host, node) * cosine) / sine;
  const maxOverhang = host.halfThickness + edge.halfThickness + MAX_JOIN_GAP_CM;
  const isOnHost = meetingDistance >= -maxOverhang && meetingDistance <= host.length + maxOverhang;
  return isOnHost ? meetingDistance : distanceAlong;
}

/** Joins `node`, which is loose in `firstHost`, to the nearest wall that it is loose in. */
export function joinLooseEnd(graph: WallGraph, node: GraphNode, firstHost: GraphEdge): void {
  const host = findNearestHost(graph, node, firstHost);
  const edge = node.edges.reduce((a, b) => (Math.abs(getSine(host, b)) > Math.abs(getSine(host, a)) ? b : a));
  const meetingDistance = getMeetingDistance(host, edge, node);
  const isPastHost = meetingDistance < 0 || meetingDistance > host.length;
  const hostEnd = meetingDistance < host.length / 2 ? host.start : host.end;
  const connector = {
    absorbed: [],
    role: 'connector',
    moveCount: Math.max(host.moveCount, edge.moveCount) + 1,
  } as const;

  if (node.edges.length > 1 && edge.source.status === 'fixed' && host.source.status !== 'fixed') {
    // An existing corner stays where it is, and the edited wall comes to it.
    if (isPastHost) moveNodeSquarely(graph, hostEnd, node);
    else graph.splitEdge(host, node, host.moveCount + 1);
  } else if (Math.abs(getSine(host, edge)) <= PARALLEL_SINE && isFacingEnd(node, host)) {
    // End to end: a connector under the minimum length is then absorbed into the better end.
    const { source } = compareEdges(edge, host) > 0 ? edge : host;
    graph.addEdge(node, hostEnd, { ...connector, source });
  } else {
    const target = graph.getNode(getPointAlong(host, meetingDistance));
    if (isPastHost) graph.addEdge(hostEnd, target, { ...connector, source: host.source });
    moveNodeSquarely(graph, node, target);
  }
  if (!edge.isRemoved) {
    // `node` did not move, but the attempt counts toward the limit that ends a cycle of rules.
    graph.removeEdge(edge);
    graph.addEdge(edge.start, edge.end, { ...edge, moveCount: edge.moveCount + 1 });
  }
}
