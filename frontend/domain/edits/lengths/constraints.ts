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
import { getWallGeometries, getWallNormal, type Junction, type WallSideReference } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { setWallEndpoints } from '../movement/moveJunctions';
import { getBranches, getBranchesOnSide, getWallJunctions } from '../topology/branches';
import { getRunEnds, type Run } from '../topology/runs';
import { getWholeFace, getWholeFaceJunctions, type WholeFace } from '../topology/wholeFaces';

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

/** The length of the whole face that this wall side is part of. */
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

/** Measures the segments of `face` as one wall, so the result holds when a corner passes a far-side junction. */
function measureWholeFace(plan: Plan, face: WholeFace, layout: Layout): number {
  if (face.segments.length === 1) return layout.getClearLength(face);
  const wall = plan.walls[face.wallId];
  const junctions = getWholeFaceJunctions(plan, face);
  const neighbors = junctions.flatMap((junction) => {
    const nearBranches = getBranchesOnSide(plan, junction, getWallNormal(wall, face.side));
    return (nearBranches.length > 0 ? nearBranches : getBranches(plan, junction))
      .map((branch) => branch.wall)
      .filter(({ id }) => !face.segments.some(({ wallId }) => wallId === id));
  });
  const stretchWall = (source: Wall, [start, end]: Junction[]): Wall =>
    setWallEndpoints(source, layout.getPosition(start), layout.getPosition(end));
  const geometries = getWallGeometries([
    stretchWall(wall, junctions),
    ...neighbors.map((neighbor) => stretchWall(neighbor, getWallJunctions(plan, neighbor.id))),
  ]);
  return geometries.get(wall.id)?.[face.side].clearLengthCm ?? 0;
}

export function fixClearLength(plan: Plan, faceLength: FaceLength): Constraint {
  const face = getWholeFace(plan, faceLength);
  const [start, end] = getWholeFaceJunctions(plan, face);
  return (layout) => {
    const direction = getDirection(layout.getPosition(start), layout.getPosition(end));
    return {
      gradients: [
        [start, scaleVector(direction, -1)],
        [end, direction],
      ],
      errorCm: faceLength.lengthCm - measureWholeFace(plan, face, layout),
    };
  };
}
