import {
  expandBounds,
  getBounds,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  getSignedDistanceToLine,
  intersectSegments,
  isPointInPolygon,
  movePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import {
  findWallsInBounds,
  getBodyThickness,
  getWallDirection,
  getWallEnd,
  getWallStart,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { areParallel } from '../topology/branches';
import { createWallBetween } from '../walls/addWall';
import type { WallStyle } from '../walls/wallDefaults';

// An outline here is a clockwise ring with right-angled corners, so its left normals point outwards.

function getEdges(outline: readonly Point[]): [start: Point, end: Point][] {
  return outline.map((start, index) => [start, outline[(index + 1) % outline.length]]);
}

/** The outline with edge `i` moved outwards by `distancesCm[i]`. */
export function offsetOutline(outline: readonly Point[], distancesCm: readonly number[]): Point[] {
  const normals = getEdges(outline).map((edge) => getLeftNormal(getDirection(...edge)));
  return outline.map((corner, index) => {
    const previousIndex = (index + outline.length - 1) % outline.length;
    return movePoint(
      movePoint(corner, normals[index], distancesCm[index]),
      normals[previousIndex],
      distancesCm[previousIndex],
    );
  });
}

export function createRingWalls(ring: readonly Point[], style: Partial<WallStyle>): Wall[] {
  return getEdges(ring).map(([start, end]) => createWallBetween(start, end, style));
}

function findWallsNear(plan: Plan, points: readonly Point[]): Wall[] {
  return findWallsInBounds(plan, expandBounds(getBounds(points), LIMITS.maxWallThicknessCm));
}

/** True when the centre line of an existing wall enters `outline`. */
export function doesOutlineCrossWalls(plan: Plan, outline: readonly Point[]): boolean {
  const interior = offsetOutline(
    outline,
    outline.map(() => -LENGTH_TOLERANCE_CM),
  );
  return findWallsNear(plan, outline).some((wall) => {
    const [start, end] = [getWallStart(wall), getWallEnd(wall)];
    return (
      isPointInPolygon(start, interior) ||
      getEdges(interior).some((edge) => intersectSegments(start, end, ...edge))
    );
  });
}

/**
 * Where the wall behind an inside face goes. It shares an existing wall that is already there. Otherwise
 * its thickness is the nearest to `thicknessCm` that leaves no remnant beside an existing corner.
 */
function getWallBehindFace(
  plan: Plan,
  start: Point,
  end: Point,
  thicknessCm: number,
): { offsetCm: number; thicknessCm: number } {
  const direction = getDirection(start, end);
  const getOffset = (point: Point): number => getSignedDistanceToLine(point, start, end);
  const getPosition = (point: Point): number => getDotProduct(subtractPoints(point, start), direction);
  const lengthCm = getDistance(start, end);
  const nearbyWalls = findWallsNear(plan, [start, end]);

  const sharedWall = nearbyWalls.find((wall) => {
    const positions = [getPosition(getWallStart(wall)), getPosition(getWallEnd(wall))];
    const offsetCm = getOffset(getWallStart(wall));
    return (
      areParallel(getWallDirection(wall), direction) &&
      Math.max(...positions) > 0 &&
      Math.min(...positions) < lengthCm &&
      offsetCm > -LENGTH_TOLERANCE_CM &&
      offsetCm < thicknessCm + getBodyThickness(wall) / 2
    );
  });
  if (sharedWall)
    return { offsetCm: getOffset(getWallStart(sharedWall)), thicknessCm: sharedWall.thicknessCm };

  const reachCm = LIMITS.maxWallThicknessCm / 2;
  const cornerOffsets = nearbyWalls
    .flatMap((wall) => [getWallStart(wall), getWallEnd(wall)])
    .filter((corner) => getPosition(corner) >= -reachCm && getPosition(corner) <= lengthCm + reachCm)
    .map(getOffset);
  const leavesNoRemnant = (offsetCm: number): boolean =>
    cornerOffsets.every((cornerCm) => {
      const gapCm = Math.abs(cornerCm - offsetCm);
      return gapCm < LENGTH_TOLERANCE_CM || gapCm >= LIMITS.minWallLengthCm;
    });
  const [offsetCm = thicknessCm / 2] = [
    thicknessCm / 2,
    ...cornerOffsets.flatMap((cornerCm) => [
      cornerCm,
      cornerCm - LIMITS.minWallLengthCm,
      cornerCm + LIMITS.minWallLengthCm,
    ]),
  ]
    .filter(
      (candidateCm) =>
        2 * candidateCm >= LIMITS.minWallThicknessCm &&
        candidateCm <= reachCm &&
        leavesNoRemnant(candidateCm),
    )
    .sort((a, b) => Math.abs(a - thicknessCm / 2) - Math.abs(b - thicknessCm / 2));
  return { offsetCm, thicknessCm: 2 * offsetCm };
}

/** Walls whose right faces lie on `outline`. */
export function createWallsAroundOutline(plan: Plan, outline: readonly Point[], style: WallStyle): Wall[] {
  const edges = getEdges(outline).map(([start, end]) =>
    getWallBehindFace(plan, start, end, style.thicknessCm),
  );
  const ring = offsetOutline(
    outline,
    edges.map(({ offsetCm }) => offsetCm),
  );
  return createRingWalls(ring, style).map((wall, index) => ({
    ...wall,
    thicknessCm: edges[index].thicknessCm,
  }));
}
