import type { Point } from '@/domain/geometry';

import { getDistanceAcross, getSine } from './edgeMeasures';
import { getOtherNode, type GraphEdge, type GraphNode, type WallGraph } from './WallGraph';

const SQUARE_TOLERANCE = 0.001;
const MIN_SHIFT_CM = 0.001;

/**
 * The nodes of the straight run that leaves `origin` along `first`. It is `null` unless they can all shift
 * sideways without bending anything: each is unpinned, and its other edges are perpendicular to the run.
 */
function getShiftableNodes(origin: GraphNode, first: GraphEdge): GraphNode[] | null {
  const nodes: GraphNode[] = [];
  let node = origin;
  for (let edge: GraphEdge | undefined = first; edge !== undefined;) {
    node = getOtherNode(edge, node);
    if (edge.source.status === 'fixed' || node.isPinned || node === origin || nodes.includes(node))
      return null;
    nodes.push(node);
    const arrival: GraphEdge = edge;
    edge = undefined;
    for (const other of node.edges) {
      if (other === arrival) continue;
      const cosine = first.directionX * other.directionX + first.directionY * other.directionY;
      if (Math.abs(getSine(first, other)) < SQUARE_TOLERANCE) edge = other;
      else if (Math.abs(cosine) > SQUARE_TOLERANCE) return null;
    }
  }
  return nodes;
}

function getShiftedPoint(point: Point, edge: GraphEdge, shiftCm: number): Point {
  return { x: point.x - edge.directionY * shiftCm, y: point.y + edge.directionX * shiftCm };
}

/** Whether moving `node` to `target` tilts no wall, because every wall across the move is free to shift. */
export function canMoveSquarely(node: GraphNode, target: Point): boolean {
  return node.edges.every(
    (edge) =>
      Math.abs(getDistanceAcross(edge, target)) < MIN_SHIFT_CM || getShiftableNodes(node, edge) !== null,
  );
}

/** Moves `node` to `target`. A wall that this would tilt moves parallel to itself where it is free to. */
export function moveNodeSquarely(graph: WallGraph, node: GraphNode, target: GraphNode): void {
  const shifts = new Map<GraphNode, Point>();
  for (const edge of node.edges) {
    const shiftCm = getDistanceAcross(edge, target);
    const runNodes = Math.abs(shiftCm) < MIN_SHIFT_CM ? null : getShiftableNodes(node, edge);
    if (runNodes === null || runNodes.includes(target)) continue;
    for (const runNode of runNodes) shifts.set(runNode, getShiftedPoint(runNode, edge, shiftCm));
  }
  graph.moveNode(node, target);
  shifts.forEach((point, runNode) => graph.moveNode(runNode, graph.getNode(point)));
}

/** Shifts the straight run of `edge` sideways until its line passes through `point`, if it is free to. */
export function shiftRunThrough(graph: WallGraph, edge: GraphEdge, point: Point): boolean {
  const forwardNodes = getShiftableNodes(edge.start, edge);
  const backwardNodes = getShiftableNodes(edge.end, edge);
  if (forwardNodes === null || backwardNodes === null) return false;
  const shiftCm = getDistanceAcross(edge, point);
  for (const node of [...forwardNodes, ...backwardNodes]) {
    const target = graph.getNode(getShiftedPoint(node, edge, shiftCm));
    target.isPinned = true;
    graph.moveNode(node, target);
  }
  return true;
}
