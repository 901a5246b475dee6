import type { Point } from '@/domain/geometry';

import type { HalfEdge } from '../topology/halfEdges';

/** An outside mitre may extend this many half-thicknesses past the junction, which a 45° corner needs. */
const MITER_LIMIT = 2.5;
/** At an obtuse angle, a mitre that reaches further than this many half-thicknesses becomes a step. */
const OBTUSE_MITER_LIMIT = 2;
const STRAIGHT_SINE = 1e-6;

/**
 * Where the faces of two consecutive half-edges end. An inset is the distance from the junction along the
 * wall: positive in an inside corner and negative around an outside corner.
 */
export interface Corner {
  readonly incomingInset: number;
  readonly outgoingInset: number;
  /** `miter`: the faces meet in a point. `step`: they end on the bisector. `bevel`: a spike is cut off. */
  readonly shape: 'miter' | 'step' | 'bevel';
}

const FLUSH_CORNER: Corner = { incomingInset: 0, outgoingInset: 0, shape: 'miter' };
export const SQUARE_END: Corner = { incomingInset: 0, outgoingInset: 0, shape: 'step' };

/** `incoming` ends at the junction where `outgoing` starts. */
export function getCorner(incoming: HalfEdge, outgoing: HalfEdge): Corner {
  if (incoming.twin === outgoing) return SQUARE_END;
  const incomingHalf = incoming.halfThickness;
  const outgoingHalf = outgoing.halfThickness;
  // Of the angle between the walls, measured through the space that the faces look into.
  const sine = incoming.directionX * outgoing.directionY - incoming.directionY * outgoing.directionX;
  const cosine = -(incoming.directionX * outgoing.directionX + incoming.directionY * outgoing.directionY);
  if (sine < STRAIGHT_SINE && sine > -STRAIGHT_SINE) {
    return cosine < 0 && incomingHalf === outgoingHalf ? FLUSH_CORNER : SQUARE_END;
  }

  const incomingInset = (outgoingHalf + incomingHalf * cosine) / sine;
  const outgoingInset = (incomingHalf + outgoingHalf * cosine) / sine;
  const largerHalf = incomingHalf > outgoingHalf ? incomingHalf : outgoingHalf;
  const reach = Math.max(Math.abs(incomingInset), Math.abs(outgoingInset));
  if (cosine < 0 && reach > OBTUSE_MITER_LIMIT * largerHalf) {
    // Nearly straight with unequal thicknesses: the faces would meet far along one of the walls.
    const bisectorCotangent = sine / (1 - cosine);
    return {
      incomingInset: incomingHalf * bisectorCotangent,
      outgoingInset: outgoingHalf * bisectorCotangent,
      shape: 'step',
    };
  }
  if (sine < 0 && reach > MITER_LIMIT * largerHalf) {
    return { incomingInset: -largerHalf, outgoingInset: -largerHalf, shape: 'bevel' };
  }
  return { incomingInset, outgoingInset, shape: 'miter' };
}

/** The point on the face of `halfEdge` at `inset` from its origin. */
export function getFaceStart(halfEdge: HalfEdge, inset: number): Point {
  const { origin, directionX, directionY, halfThickness } = halfEdge;
  return {
    x: origin.x + directionX * inset - directionY * halfThickness,
    y: origin.y + directionY * inset + directionX * halfThickness,
  };
}

/** The point on the face of `halfEdge` at `inset` from its destination. */
export function getFaceEnd(halfEdge: HalfEdge, inset: number): Point {
  const { directionX, directionY, halfThickness } = halfEdge;
  const destination = halfEdge.twin.origin;
  return {
    x: destination.x - directionX * inset - directionY * halfThickness,
    y: destination.y - directionY * inset + directionX * halfThickness,
  };
}
