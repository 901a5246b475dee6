import { areaPathsD, FillRule, intersectD, unionD } from 'clipper2-ts';

import { getSignedArea } from './polygon';
import type { Point } from './types';

/** Clipper works on integers. At 0.01 cm, their products stay exact in a double for the largest plan. */
const DECIMAL_COUNT = 2;

/** The area that two rings have in common. */
export function getOverlapArea(ringA: readonly Point[], ringB: readonly Point[]): number {
  return Math.abs(areaPathsD(intersectD([[...ringA]], [[...ringB]], FillRule.NonZero, DECIMAL_COUNT)));
}

/**
 * Simple rings around the part of self-intersecting `rings` with a positive (clockwise) winding number.
 * `boundary`, a clockwise ring, clips the result. The largest outer ring comes first, and holes run
 * anticlockwise.
 */
export function getPositiveRings(rings: Point[][], boundary?: readonly Point[]): Point[][] {
  const result =
    boundary === undefined
      ? unionD(rings, FillRule.Positive, DECIMAL_COUNT)
      : intersectD(rings, [[...boundary]], FillRule.Positive, DECIMAL_COUNT);
  return result
    .map((ring) => ring.map(({ x, y }) => ({ x, y })))
    .sort((a, b) => getSignedArea(b) - getSignedArea(a));
}
