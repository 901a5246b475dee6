import { clampNumber, normalizeAngleDeg, roundCoordinate } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem, Room, Wall } from '@/types/plan';

import {
  DEFAULT_FLOOR_COLOR,
  DEFAULT_ITEM_COLOR,
  DEFAULT_WALL_COLOR,
  DEFAULT_WALL_HEIGHT_CM,
  DEFAULT_WALL_THICKNESS_CM,
} from '../entities';
import { areItemsEqual } from '../entityEquality';
import { isValidColor, isValidCoordinate, MAX_LOCKED_LENGTH_CM, toStoredLabel } from '../validation';
import { toStoredCoordinate } from './WallGraph';

const { minWallThicknessCm, maxWallThicknessCm, minWallHeightCm, maxWallHeightCm } = LIMITS;

function clampSize(valueCm: number, minCm: number, maxCm: number, defaultCm: number): number {
  if (valueCm >= minCm && valueCm <= maxCm) return valueCm;
  return Number.isNaN(valueCm) ? defaultCm : clampNumber(valueCm, minCm, maxCm);
}

function normalizeColor(color: string, defaultColor: string): string {
  if (color === defaultColor || isValidColor(color)) return color;
  return isValidColor(color.toUpperCase()) ? color.toUpperCase() : defaultColor;
}

/**
 * Rounds the coordinates and brings the other fields within the limits. Returns `wall` itself when it needs neither,
 * and `null` when a coordinate is not finite.
 */
export function normalizeWall(wall: Wall): Wall | null {
  if (!Number.isFinite(wall.x1 + wall.y1 + wall.x2 + wall.y2)) return null;
  const x1 = toStoredCoordinate(wall.x1);
  const y1 = toStoredCoordinate(wall.y1);
  const x2 = toStoredCoordinate(wall.x2);
  const y2 = toStoredCoordinate(wall.y2);
  const thicknessCm = clampSize(
    wall.thicknessCm,
    minWallThicknessCm,
    maxWallThicknessCm,
    DEFAULT_WALL_THICKNESS_CM,
  );
  const heightCm = clampSize(wall.heightCm, minWallHeightCm, maxWallHeightCm, DEFAULT_WALL_HEIGHT_CM);
  const lockedLengthCm = wall.lockedLength?.lengthCm ?? 0;
  const lockedLength =
    lockedLengthCm > 0 && lockedLengthCm <= MAX_LOCKED_LENGTH_CM ? wall.lockedLength : null;
  const colorLeft = normalizeColor(wall.colorLeft, DEFAULT_WALL_COLOR);
  const colorRight = normalizeColor(wall.colorRight, DEFAULT_WALL_COLOR);
  const isNormalized =
    Object.is(x1, wall.x1) &&
    Object.is(y1, wall.y1) &&
    Object.is(x2, wall.x2) &&
    Object.is(y2, wall.y2) &&
    thicknessCm === wall.thicknessCm &&
    heightCm === wall.heightCm &&
    colorLeft === wall.colorLeft &&
    colorRight === wall.colorRight &&
    lockedLength === wall.lockedLength;
  return isNormalized
    ? wall
    : { ...wall, x1, y1, x2, y2, thicknessCm, heightCm, colorLeft, colorRight, lockedLength };
}

/** Corrects the label and the colour. Returns `null` for a room whose polygon cannot be stored. */
export function normalizeRoom(room: Room): Room | null {
  const { polygon } = room;
  if (
    polygon.length < 3 ||
    !polygon.every((pair) => isValidCoordinate(pair[0]) && isValidCoordinate(pair[1]))
  ) {
    return null;
  }
  const label = room.label === null ? null : toStoredLabel(room.label);
  const floorColor = normalizeColor(room.floorColor, DEFAULT_FLOOR_COLOR);
  return label === room.label && floorColor === room.floorColor ? room : { ...room, label, floorColor };
}

/** Rounds the position and the angle, and limits the elevation. Returns `null` when one of them is not finite. */
export function normalizeItem(item: PlacedItem): PlacedItem | null {
  if (!Number.isFinite(item.x + item.y + item.rotationDeg + item.elevationCm)) return null;
  const normalized = {
    ...item,
    x: toStoredCoordinate(item.x),
    y: toStoredCoordinate(item.y),
    rotationDeg: roundCoordinate(normalizeAngleDeg(item.rotationDeg)) % 360,
    elevationCm: roundCoordinate(clampNumber(item.elevationCm, 0, LIMITS.maxItemElevationCm)),
    color: normalizeColor(item.color, DEFAULT_ITEM_COLOR),
  };
  return areItemsEqual(normalized, item) ? item : normalized;
}
