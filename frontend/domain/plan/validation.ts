import { LIMITS } from '@/types/limits.generated';
import type { Opening, PlacedItem, Plan, Room, Wall } from '@/types/plan';

import { groupOpeningsByWall } from './queries';
import type { EditLimitReason } from './types';
import { getWallLength } from './wall';

/** Half the server's tolerance, so that the two sides never disagree at a limit. */
export const FIT_TOLERANCE_CM = LIMITS.geometryToleranceCm / 2;
/** A mitred face can be longer than its centre line. */
export const MAX_LOCKED_LENGTH_CM = 2 * LIMITS.maxWallLengthCm;

export interface PlanViolation {
  reason: EditLimitReason | 'invalid_value';
  /** `null` for a limit on the number of entities. */
  entityId: string | null;
}

type Reason = PlanViolation['reason'];

const ID_PATTERN = /^[A-Za-z0-9_-]{1,36}$/;
const COLOR_PATTERN = /^#[0-9A-F]{6}$/;

export function isValidColor(color: string): boolean {
  return COLOR_PATTERN.test(color);
}

/** `label` without control characters and lone surrogates, cut to the limit in code points. */
export function toStoredLabel(label: string): string {
  return [...label]
    .filter((character) => {
      const codePoint = character.codePointAt(0) ?? 0;
      return codePoint >= 0x20 && codePoint !== 0x7f && !isWithin(codePoint, 0xd800, 0xdfff);
    })
    .slice(0, LIMITS.maxRoomLabelLength)
    .join('');
}

/** False for NaN. */
function isWithin(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

export function isValidCoordinate(valueCm: number): boolean {
  return valueCm >= -LIMITS.maxCoordinateCm && valueCm <= LIMITS.maxCoordinateCm;
}

export function isWallInsidePlanBounds({ x1, y1, x2, y2 }: Wall): boolean {
  return isValidCoordinate(x1) && isValidCoordinate(y1) && isValidCoordinate(x2) && isValidCoordinate(y2);
}

export function isWallTooLong(wall: Wall): boolean {
  return getWallLength(wall) > LIMITS.maxWallLengthCm + FIT_TOLERANCE_CM;
}

export function doesOpeningFit(opening: Opening, wall: Wall | undefined): boolean {
  const minSizeCm = LIMITS.minOpeningSizeCm - FIT_TOLERANCE_CM;
  return (
    wall?.kind === 'wall' &&
    opening.offsetCm >= -FIT_TOLERANCE_CM &&
    opening.sillCm >= 0 &&
    isWithin(opening.widthCm, minSizeCm, getWallLength(wall) - opening.offsetCm + FIT_TOLERANCE_CM) &&
    isWithin(opening.heightCm, minSizeCm, wall.heightCm - opening.sillCm + FIT_TOLERANCE_CM)
  );
}

export function doOpeningsOverlap(a: Opening, b: Opening): boolean {
  return (
    a.offsetCm + a.widthCm > b.offsetCm + FIT_TOLERANCE_CM &&
    b.offsetCm + b.widthCm > a.offsetCm + FIT_TOLERANCE_CM
  );
}

function getWallViolation(wall: Wall): Reason | null {
  if (!isWallInsidePlanBounds(wall)) return 'outside_plan_bounds';
  if (getWallLength(wall) < LIMITS.minWallLengthCm - FIT_TOLERANCE_CM) return 'wall_too_short';
  if (isWallTooLong(wall)) return 'wall_too_long';
  const isValid =
    isWithin(wall.thicknessCm, LIMITS.minWallThicknessCm, LIMITS.maxWallThicknessCm) &&
    isWithin(wall.heightCm, LIMITS.minWallHeightCm, LIMITS.maxWallHeightCm) &&
    isWithin(wall.lockedLength?.lengthCm ?? 1, Number.MIN_VALUE, MAX_LOCKED_LENGTH_CM) &&
    isValidColor(wall.colorLeft) &&
    isValidColor(wall.colorRight);
  return isValid ? null : 'invalid_value';
}

function getRoomViolation({ polygon, label, floorColor }: Room): Reason | null {
  if (!polygon.every((pair) => pair.every(isValidCoordinate))) return 'outside_plan_bounds';
  const isValid =
    polygon.length >= 3 && (label === null || label === toStoredLabel(label)) && isValidColor(floorColor);
  return isValid ? null : 'invalid_value';
}

export function isItemInsidePlanBounds({ x, y }: PlacedItem): boolean {
  return isValidCoordinate(x) && isValidCoordinate(y);
}

/** The least size depends on the product, which only the server and `domain/items` know. */
function getItemViolation(item: PlacedItem): Reason | null {
  if (!isItemInsidePlanBounds(item)) return 'outside_plan_bounds';
  const isValid =
    [item.widthCm, item.depthCm, item.heightCm].every((sizeCm) =>
      isWithin(sizeCm, Number.MIN_VALUE, LIMITS.maxItemSizeCm),
    ) &&
    isWithin(item.rotationDeg, 0, 360) &&
    isWithin(item.elevationCm, 0, LIMITS.maxItemElevationCm) &&
    isValidColor(item.color);
  return isValid ? null : 'invalid_value';
}

function findEntityViolation<Entity extends { id: string }>(
  entities: readonly Entity[],
  getViolation: (entity: Entity) => Reason | null,
): PlanViolation | null {
  for (const entity of entities) {
    const reason = ID_PATTERN.test(entity.id) ? getViolation(entity) : 'invalid_value';
    if (reason !== null) return { reason, entityId: entity.id };
  }
  return null;
}

/** The first of `openings`, which lie on `wall` in order of offset, that does not fit or overlaps another. */
export function findOpeningViolation(
  openings: readonly Opening[],
  wall: Wall | undefined,
): { reason: 'opening_does_not_fit' | 'opening_overlaps'; entityId: string } | null {
  for (let index = 0; index < openings.length; index++) {
    const opening = openings[index];
    if (!doesOpeningFit(opening, wall)) return { reason: 'opening_does_not_fit', entityId: opening.id };
    if (index > 0 && doOpeningsOverlap(openings[index - 1], opening)) {
      return { reason: 'opening_overlaps', entityId: opening.id };
    }
  }
  return null;
}

export function findCountViolation(plan: Plan): EditLimitReason | null {
  if (Object.keys(plan.walls).length > LIMITS.maxWallCount) return 'too_many_walls';
  if (Object.keys(plan.openings).length > LIMITS.maxOpeningCount) return 'too_many_openings';
  if (Object.keys(plan.items).length > LIMITS.maxItemCount) return 'too_many_items';
  return Object.keys(plan.rooms).length > LIMITS.maxRoomCount ? 'too_many_rooms' : null;
}

/** The first reason for which the server would reject `plan`, or `null` when it accepts it. */
export function findPlanViolation(plan: Plan): PlanViolation | null {
  const countReason = findCountViolation(plan);
  if (countReason !== null) return { reason: countReason, entityId: null };
  let violation =
    findEntityViolation(Object.values(plan.walls), getWallViolation) ??
    findEntityViolation(Object.values(plan.rooms), getRoomViolation) ??
    findEntityViolation(Object.values(plan.items), getItemViolation) ??
    findEntityViolation(Object.values(plan.openings), () => null);
  groupOpeningsByWall(plan.openings).forEach((openings, wallId) => {
    violation ??= findOpeningViolation(openings, plan.walls[wallId]);
  });
  return violation;
}
