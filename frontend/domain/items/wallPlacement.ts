import {
  clampNumber,
  getAngleDeg,
  getBoundsAround,
  getDirection,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  movePoint,
  normalizeAngleDeg,
  roundCoordinate,
  subtractPoints,
} from '@/domain/geometry';
import type { WallFace } from '@/domain/plan';
import type { PlacedItem, Plan } from '@/types/plan';

import { getItemAxes } from './footprint';
import { findSolidFaces, toSolidFace, type SolidFace } from './wallFaces';

/** The cosine of 1°. */
export const PARALLEL_COSINE = 0.99985;
/** A shorter face, such as a column's, takes only an item that is no wider than it. */
const MIN_BACKING_LENGTH_CM = 60;

/** A deeper item, such as a bed, often stands with its side along a wall. */
const MAX_FREELY_TURNING_DEPTH_CM = 120;

export interface WallPlacement {
  item: PlacedItem;
  face: SolidFace;
}

function getOffsetOnFace({ start, end }: SolidFace, item: PlacedItem): number {
  return getDotProduct(subtractPoints(item, start), getDirection(start, end));
}

/** The distance from the face's line to the centre of `item`. It is negative behind the face. */
function getDistanceFromFace({ start, normal }: SolidFace, item: PlacedItem): number {
  return getDotProduct(subtractPoints(item, start), normal);
}

function canFaceBackItem(face: SolidFace, item: PlacedItem): boolean {
  return (
    getDistanceFromFace(face, item) >= -face.wall.thicknessCm / 2 &&
    getDistance(face.start, face.end) >= Math.min(item.widthCm, MIN_BACKING_LENGTH_CM)
  );
}

function placeOnFace(item: PlacedItem, face: SolidFace, offsetCm: number): WallPlacement {
  const backCenter = movePoint(face.start, getDirection(face.start, face.end), offsetCm);
  const rotationDeg = normalizeAngleDeg(roundCoordinate(getAngleDeg(face.normal) - 90));
  return { face, item: { ...item, ...movePoint(backCenter, face.normal, item.depthCm / 2), rotationDeg } };
}

/** Turns `item` and moves it straight toward or away from `wallFace` until its back is on it. */
export function placeAgainstWall(plan: Plan, item: PlacedItem, wallFace: WallFace): PlacedItem {
  const face = toSolidFace(plan.walls[wallFace.wallId], wallFace);
  return placeOnFace(item, face, getOffsetOnFace(face, item)).item;
}

/** The distance from `face` within which the centre of `item` is taken. A deep item turns only when pushed in. */
function getBackingReachCm(face: SolidFace, item: PlacedItem, maxGapCm: number): number {
  const isSideOn = Math.abs(getDotProduct(face.normal, getItemAxes(item).right)) >= PARALLEL_COSINE;
  const isDeep = item.depthCm > Math.max(item.widthCm, MAX_FREELY_TURNING_DEPTH_CM);
  return isSideOn && isDeep ? item.widthCm / 2 - maxGapCm : item.depthCm / 2 + maxGapCm;
}

/**
 * Turns `item` and moves its back onto a face that would be at most `maxGapCm` behind it. In a corner, the
 * face that it need not turn for wins.
 */
export function snapBackToWall(plan: Plan, item: PlacedItem, maxGapCm: number): WallPlacement | null {
  const reachCm = item.depthCm / 2 + maxGapCm;
  const faces = findSolidFaces(plan, getBoundsAround(item, reachCm * Math.SQRT2))
    .filter((face) => {
      const offsetCm = getOffsetOnFace(face, item);
      const isBesideFace = offsetCm >= 0 && offsetCm <= getDistance(face.start, face.end);
      return (
        isBesideFace &&
        canFaceBackItem(face, item) &&
        getDistanceFromFace(face, item) <= getBackingReachCm(face, item, maxGapCm)
      );
    })
    .sort((a, b) => getDistanceFromFace(a, item) - getDistanceFromFace(b, item));
  const { front } = getItemAxes(item);
  const face = faces.find(({ normal }) => getDotProduct(normal, front) >= PARALLEL_COSINE) ?? faces.at(0);
  return face ? placeOnFace(item, face, getOffsetOnFace(face, item)) : null;
}

/** Hangs `item` on the nearest wall within `reachCm`, clear of the face's ends where it is long enough. */
export function hangOnNearestWall(plan: Plan, item: PlacedItem, reachCm: number): WallPlacement | null {
  const nearest = findSolidFaces(plan, getBoundsAround(item, reachCm))
    .filter((face) => face.wall.kind === 'wall' && canFaceBackItem(face, item))
    .map((face) => ({ face, distanceCm: getDistanceToSegment(item, face.start, face.end) }))
    .sort((a, b) => a.distanceCm - b.distanceCm)
    .at(0);
  if (!nearest || nearest.distanceCm > reachCm) return null;
  const { face } = nearest;
  const lengthCm = getDistance(face.start, face.end);
  const marginCm = Math.min(item.widthCm, lengthCm) / 2;
  return placeOnFace(item, face, clampNumber(getOffsetOnFace(face, item), marginCm, lengthCm - marginCm));
}
