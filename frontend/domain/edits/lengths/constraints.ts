import {
  getDirection,
  getDotProduct,
  getLeftNormal,
  getProjectionRatio,
  getSignedDistanceToLine,
  scaleVector,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import type { Junction, WallSideReference } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { getWallJunctions } from '../topology/branches';
import { getRunEnds, type Run } from '../topology/runs';

/** A trial position of the junctions. */
export interface Layout {
  getPosition(junction: Junction): Point;
  getClearLength(reference: WallSideReference): number;
}

/** To first order, steps of the junctions satisfy the constraint when the sum of `gradient · step` is `errorCm`. */
export interface Linearization {
  gradients: [junction: Junction, gradient: Point][];
  errorCm: number;
}

export type Constraint = (layout: Layout) => Linearization;

export interface FaceLength extends WallSideReference {
  lengthCm: number;
}

/** The mean position of `junctions` does not move along the unit vector `axis`. */
export function fixPosition(junctions: readonly Junction[], axis: Point): Constraint {
  return (layout) => ({
    gradients: junctions.map((junction) => [junction, axis]),
    errorCm: junctions.reduce(
      (total, junction) =>
        total + getDotProduct(subtractPoints(junction, layout.getPosition(junction)), axis),
      0,
    ),
  });
}

export function fixPoint(junctions: readonly Junction[]): Constraint[] {
  return [fixPosition(junctions, { x: 1, y: 0 }), fixPosition(junctions, { x: 0, y: 1 })];
}

/** `second` lies `distanceCm` beyond `first` along the unit vector `axis`. */
export function fixSeparation(
  [first, second]: readonly Junction[],
  axis: Point,
  distanceCm: number,
): Constraint {
  return (layout) => ({
    gradients: [
      [first, scaleVector(axis, -1)],
      [second, axis],
    ],
    errorCm:
      distanceCm - getDotProduct(subtractPoints(layout.getPosition(second), layout.getPosition(first)), axis),
  });
}

export function fixDirection(run: Run, direction: Point = getDirection(...getRunEnds(run))): Constraint {
  return fixSeparation(getRunEnds(run), getLeftNormal(direction), 0);
}

/** The inner junctions of `run` stay on the line between its ends. */
export function fixStraightness(run: Run): Constraint[] {
  const [first, last] = getRunEnds(run);
  return run.junctions.slice(1, -1).map((junction) => (layout) => {
    const [start, point, end] = [first, junction, last].map(layout.getPosition);
    const normal = getLeftNormal(getDirection(start, end));
    const ratio = getProjectionRatio(point, start, end);
    return {
      gradients: [
        [first, scaleVector(normal, ratio - 1)],
        [junction, normal],
        [last, scaleVector(normal, -ratio)],
      ],
      errorCm: -getSignedDistanceToLine(point, start, end),
    };
  });
}

export function fixClearLength(plan: Plan, faceLength: FaceLength): Constraint {
  const [start, end] = getWallJunctions(plan, faceLength.wallId);
  return (layout) => {
    const direction = getDirection(layout.getPosition(start), layout.getPosition(end));
    return {
      gradients: [
        [start, scaleVector(direction, -1)],
        [end, direction],
      ],
      errorCm: faceLength.lengthCm - layout.getClearLength(faceLength),
    };
  };
}
