import { getMidpoint, intersectSegments, type Point } from '@/domain/geometry';

import type { HalfEdge } from '../topology/halfEdges';
import { getCorner, getFaceEnd, getFaceStart, SQUARE_END, type Corner } from './corners';

// A divider has no body, so a body is mitred against the next wall that has one.

function getNextBody(halfEdge: HalfEdge): HalfEdge {
  let next = halfEdge.next;
  while (next.halfThickness === 0) next = next.twin.next;
  return next;
}

function getPreviousBody(halfEdge: HalfEdge): HalfEdge {
  let previous = halfEdge.previous;
  while (previous.halfThickness === 0) previous = previous.twin.previous;
  return previous;
}

/** A mitre past the far end of either wall would cut a notch, so the two bodies overlap there instead. */
function getBodyCorner(incoming: HalfEdge, outgoing: HalfEdge): Corner {
  const corner = getCorner(incoming, outgoing);
  return corner.incomingInset > incoming.length || corner.outgoingInset > outgoing.length
    ? SQUARE_END
    : corner;
}

/** Appends one side of the body, from the junction at the destination of `halfEdge` back to its origin. */
function appendSide(outline: Point[], halfEdge: HalfEdge): void {
  const previous = getPreviousBody(halfEdge);
  const next = getNextBody(halfEdge);
  const startCorner = getBodyCorner(previous, halfEdge);
  const endCorner = getBodyCorner(halfEdge, next);
  const start = getFaceStart(halfEdge, startCorner.outgoingInset);
  const end = getFaceEnd(halfEdge, endCorner.incomingInset);
  const { origin } = halfEdge;
  const destination = halfEdge.twin.origin;

  if (next !== halfEdge.twin) outline.push({ x: destination.x, y: destination.y });
  if (endCorner.shape === 'bevel')
    outline.push(getMidpoint(end, getFaceStart(next, endCorner.outgoingInset)));
  // On a short wall between thick ones the two mitre lines cross before they reach the face.
  const isFaceCovered = startCorner.outgoingInset + endCorner.incomingInset > halfEdge.length;
  const apex = isFaceCovered ? intersectSegments(origin, start, destination, end) : null;
  if (apex === null) outline.push(end, start);
  else outline.push(apex);
  if (startCorner.shape === 'bevel') {
    outline.push(getMidpoint(start, getFaceEnd(previous, startCorner.incomingInset)));
  }
}

/** The clockwise body of a wall. It passes through the centre of each junction, so joined bodies tile it. */
export function createWallOutline(rightSide: HalfEdge): Point[] {
  const outline: Point[] = [];
  if (rightSide.halfThickness === 0) return outline;
  appendSide(outline, rightSide.twin);
  appendSide(outline, rightSide);
  return outline;
}
