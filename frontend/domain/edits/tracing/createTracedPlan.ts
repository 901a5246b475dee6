import { clampNumber, getDistance, roundCoordinate } from '@/domain/geometry';
import {
  createOpening,
  createPlanFromWalls,
  getOffsetOnWall,
  getPlanGeometry,
  getPointOnWall,
  getWallLength,
  repairPlan,
} from '@/domain/plan';
import type { PhotoPlanResult, TracedOpening } from '@/types/jobs';
import { LIMITS } from '@/types/limits.generated';
import type { Opening, OpeningStyle, Plan, Units, WallSide } from '@/types/plan';

import { getClearInterval } from '../openings/openingFit';
import { getDefaultOpeningSize } from '../openings/openingSizes';
import { findNearestFace, getFace } from '../topology/faces';

/** The same result gives the same ids, so two devices that claim it at once merge into one set of walls. */
const TRACED_WALL_ID_PREFIX = 'traced-wall-';
const TRACED_OPENING_ID_PREFIX = 'traced-opening-';
const MAX_SINGLE_WIDTH_CM = 125;
const MAX_DOUBLE_WIDTH_CM = 190;

export function hasTracedWalls(plan: Plan): boolean {
  return Object.keys(plan.walls).some((wallId) => wallId.startsWith(TRACED_WALL_ID_PREFIX));
}

function getOpeningStyle(widthCm: number): OpeningStyle {
  if (widthCm <= MAX_SINGLE_WIDTH_CM) return 'single';
  return widthCm <= MAX_DOUBLE_WIDTH_CM ? 'double' : 'sliding';
}

/** The detector does not read a door's swing. An outer door opens inwards, and another into the smaller room. */
function getSwingDirection(plan: Plan, wallId: string): WallSide {
  function getAreaCm2(side: WallSide): number {
    const { roomId } = getFace(plan, { wallId, side });
    return (roomId && getPlanGeometry(plan).rooms.get(roomId)?.floorAreaCm2) || Infinity;
  }
  return getAreaCm2('left') < getAreaCm2('right') ? 'left' : 'right';
}

/** Returns `null` when no wall has space at the opening's position. */
function placeTracedOpening(plan: Plan, traced: TracedOpening, id: string, units: Units): Opening | null {
  const wall = plan.walls[findNearestFace(plan, traced).wallId];
  const { startCm, endCm } = getClearInterval(plan, wall);
  const centerCm = clampNumber(getOffsetOnWall(wall, traced), 0, getWallLength(wall));
  const widthCm = roundCoordinate(Math.min(Math.round(traced.widthCm), endCm - startCm));
  const isOnWall = getDistance(traced, getPointOnWall(wall, centerCm)) <= LIMITS.maxWallThicknessCm;
  if (!isOnWall || widthCm < LIMITS.minOpeningSizeCm) return null;

  const style = getOpeningStyle(widthCm);
  return createOpening({
    ...getDefaultOpeningSize(traced.type, style, units, wall.heightCm),
    id,
    wallId: wall.id,
    type: traced.type,
    style,
    widthCm,
    offsetCm: roundCoordinate(clampNumber(centerCm - widthCm / 2, startCm, endCm - widthCm)),
    hingeSide: centerCm <= getWallLength(wall) / 2 ? 'start' : 'end',
    swingDirection: getSwingDirection(plan, wall.id),
  });
}

/** Joins the walls that were read from a photo, finds their rooms and adds the doors and windows. */
export function createTracedPlan(
  { walls, openings }: Pick<PhotoPlanResult, 'walls' | 'openings'>,
  units: Units,
): Plan {
  const plan = createPlanFromWalls(
    walls.map((wall, index) => ({ ...wall, id: TRACED_WALL_ID_PREFIX + index })),
  );
  if (Object.keys(plan.walls).length === 0) return plan;
  const placedOpenings = openings
    .map((opening, index) => placeTracedOpening(plan, opening, TRACED_OPENING_ID_PREFIX + index, units))
    .filter((opening) => opening !== null);
  return repairPlan({
    ...plan,
    openings: Object.fromEntries(placedOpenings.map((opening) => [opening.id, opening])),
  });
}
