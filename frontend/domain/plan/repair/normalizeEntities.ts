import { clampNumber } from '@/domain/geometry';
import { LIMITS } from '@/types/limits.generated';
import type { Room, Wall } from '@/types/plan';

import { DEFAULT_WALL_HEIGHT_CM, DEFAULT_WALL_THICKNESS_CM } from '../entities';
import { isValidCoordinate, MAX_LOCKED_LENGTH_CM } from '../validation';
import { toStoredCoordinate } from './WallGraph';

const { minWallThicknessCm, maxWallThicknessCm, minWallHeightCm, maxWallHeightCm } = LIMITS;

function clampSize(valueCm: number, minCm: number, maxCm: number, defaultCm: number): number {
  if (valueCm >= minCm && valueCm <= maxCm) return valueCm;
  return Number.isNaN(valueCm) ? defaultCm : clampNumber(valueCm, minCm, maxCm);
}

/**
 * Rounds the coordinates and brings the sizes within the limits. Returns `wall` itself when it needs neither,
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
  const isNormalized =
    Object.is(x1, wall.x1) &&
    Object.is(y1, wall.y1) &&
    Object.is(x2, wall.x2) &&
    Object.is(y2, wall.y2) &&
    thicknessCm === wall.thicknessCm &&
    heightCm === wall.heightCm &&
    lockedLength === wall.lockedLength;
  return isNormalized ? wall : { ...wall, x1, y1, x2, y2, thicknessCm, heightCm, lockedLength };
}

/** Shortens an over-long label. Returns `null` for a room whose polygon cannot be stored. */
export function normalizeRoom(room: Room): Room | null {
  const { polygon, label } = room;
  if (
    polygon.length < 3 ||
    !polygon.every((pair) => isValidCoordinate(pair[0]) && isValidCoordinate(pair[1]))
  ) {
    return null;
  }
  if (label === null || label.length <= LIMITS.maxRoomLabelLength) return room;
  // The server counts code points.
  const shortLabel = [...label].slice(0, LIMITS.maxRoomLabelLength).join('');
  return shortLabel === label ? room : { ...room, label: shortLabel };
}
