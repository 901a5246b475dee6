import { clampNumber } from '@/domain/geometry';
import { getOffsetOnWall, getOpeningsOfWall, getWallLength, type EditLimitReason } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, Plan, Wall } from '@/types/plan';

import { FIT_TOLERANCE_CM } from '../tolerances';
import { getFace } from '../topology/faces';

/** A range of offsets along a wall's centre line. */
export interface Interval {
  startCm: number;
  endCm: number;
}

/** The part of `wall` that is clear of the corners on both of its faces. */
export function getClearInterval(plan: Plan, wall: Wall): Interval {
  const left = getFace(plan, { wallId: wall.id, side: 'left' });
  const right = getFace(plan, { wallId: wall.id, side: 'right' });
  return {
    startCm: Math.max(0, getOffsetOnWall(wall, left.start), getOffsetOnWall(wall, right.start)),
    endCm: Math.min(getWallLength(wall), getOffsetOnWall(wall, left.end), getOffsetOnWall(wall, right.end)),
  };
}

/** The parts of the clear interval that no opening other than `ignoredId` occupies. */
export function getFreeIntervals(plan: Plan, wall: Wall, ignoredId?: string): Interval[] {
  if (wall.kind !== 'wall') return [];
  const { startCm, endCm } = getClearInterval(plan, wall);
  const intervals: Interval[] = [];
  let freeStartCm = startCm;
  for (const opening of getOpeningsOfWall(plan, wall.id)) {
    if (opening.id === ignoredId) continue;
    intervals.push({ startCm: freeStartCm, endCm: Math.min(opening.offsetCm, endCm) });
    freeStartCm = Math.max(freeStartCm, opening.offsetCm + opening.widthCm);
  }
  intervals.push({ startCm: freeStartCm, endCm });
  return intervals.filter((interval) => interval.endCm > interval.startCm);
}

export function isOpeningInInterval(opening: Opening, { startCm, endCm }: Interval): boolean {
  return (
    opening.offsetCm >= startCm - FIT_TOLERANCE_CM &&
    opening.offsetCm + opening.widthCm <= endCm + FIT_TOLERANCE_CM
  );
}

export function isOpeningBetweenCorners(plan: Plan, opening: Opening): boolean {
  return isOpeningInInterval(opening, getClearInterval(plan, plan.walls[opening.wallId]));
}

export function doesOpeningFitHeight(opening: Opening, wallHeightCm: number): boolean {
  return opening.sillCm >= 0 && opening.sillCm + opening.heightCm <= wallHeightCm + FIT_TOLERANCE_CM;
}

/** Why `opening` cannot be exactly where it is. */
export function findOpeningViolation(plan: Plan, opening: Opening): EditLimitReason | undefined {
  const wall = plan.walls[opening.wallId];
  const fitsWall =
    wall.kind === 'wall' &&
    Math.min(opening.widthCm, opening.heightCm) >= LIMITS.minOpeningSizeCm &&
    doesOpeningFitHeight(opening, wall.heightCm) &&
    isOpeningBetweenCorners(plan, opening);
  if (!fitsWall) return 'opening_does_not_fit';
  const isFree = getFreeIntervals(plan, wall, opening.id).some((interval) =>
    isOpeningInInterval(opening, interval),
  );
  return isFree ? undefined : 'opening_overlaps';
}

/** `opening` at the nearest offset on its wall where it fits in length, or unchanged when there is none. */
export function moveToNearestFreeOffset(plan: Plan, opening: Opening): Opening {
  const [offsetCm = opening.offsetCm] = getFreeIntervals(plan, plan.walls[opening.wallId], opening.id)
    .filter(({ startCm, endCm }) => endCm - startCm >= opening.widthCm - FIT_TOLERANCE_CM)
    .map(({ startCm, endCm }) =>
      clampNumber(opening.offsetCm, startCm, Math.max(startCm, endCm - opening.widthCm)),
    )
    .sort((a, b) => Math.abs(a - opening.offsetCm) - Math.abs(b - opening.offsetCm));
  return { ...opening, offsetCm };
}

/** Why `opening` fits at no offset on its wall, given that it does not fit at its own. */
export function getNoSpaceReason(plan: Plan, opening: Opening): EditLimitReason {
  const { startCm } = getClearInterval(plan, plan.walls[opening.wallId]);
  return findOpeningViolation(plan, { ...opening, offsetCm: startCm }) ?? 'opening_overlaps';
}
