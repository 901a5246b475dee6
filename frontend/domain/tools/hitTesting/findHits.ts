import { getDoorSwingPolygons } from '@/domain/drawing';
import { getBoundsAround, getDistance, isPointInPolygon, type Point } from '@/domain/geometry';
import {
  findJunctionAt,
  findRoomAt,
  findWallsInBounds,
  getBodyThickness,
  getOffsetOnWall,
  getOpeningsOfWall,
  getWallEndpoint,
  getWallLength,
} from '@/domain/plan';
import { findSolidBlockOfWall } from '@/domain/edits';
import type { Opening, Wall } from '@/types/plan';

import { findNearbyWalls, getDistanceToWall } from '../snapping/snapTargets';
import type { Selection, ToolContext } from '../types';
import { findItemHits } from './findItemHits';
import { getTouchedSide } from './wallSide';

/** With the wall's own thickness this makes a target of about 44 points. */
export const TOUCH_TOLERANCE_PX = 18;
const CORNER_RADIUS_PX = 18;
/** The share of a short wall that each of its corners may take, so that its middle stays tappable. */
const MAX_CORNER_SHARE = 0.25;
/** An opening that is narrower on the screen than this takes touches beside it too. */
const MIN_OPENING_TARGET_PX = 32;
/** A swing ranks as if it were this far away: below a wall under the finger, above a wall nearby. */
const SWING_DISTANCE_PX = 7;
const MAX_SWING_RADIUS_CM = 250;

export interface Hit {
  selection: Selection;
  /** 0 for a touch on the thing itself. */
  distancePx: number;
  /** The wall whose body was touched, or `null` for an item, a door swing or a floor. */
  wall: Wall | null;
}

export function getSelectionKey(selection: Selection): string {
  switch (selection.type) {
    case 'wall':
      return selection.wallId;
    case 'opening':
      return selection.openingId;
    case 'room':
      return selection.roomId;
    case 'item':
      return selection.itemId;
    case 'corner':
      return `${selection.point.x},${selection.point.y}`;
  }
}

function findOpeningAt({ plan, scale }: ToolContext, wall: Wall, point: Point): Opening | undefined {
  const offsetCm = getOffsetOnWall(wall, point);
  const getDistanceToCenter = (opening: Opening) =>
    Math.abs(opening.offsetCm + opening.widthCm / 2 - offsetCm);
  const minWidthCm = Math.min(MIN_OPENING_TARGET_PX / scale, getWallLength(wall) / 2);
  return getOpeningsOfWall(plan, wall.id)
    .filter((opening) => getDistanceToCenter(opening) <= Math.max(opening.widthCm, minWidthCm) / 2)
    .sort((a, b) => getDistanceToCenter(a) - a.widthCm / 2 - (getDistanceToCenter(b) - b.widthCm / 2))
    .at(0);
}

function findCornerAt({ plan, scale }: ToolContext, wall: Wall, point: Point): Point | null {
  const lengthCm = getWallLength(wall);
  const offsetCm = getOffsetOnWall(wall, point);
  const endpoint = getWallEndpoint(wall, offsetCm < lengthCm / 2 ? 'start' : 'end');
  const radiusCm = Math.max(CORNER_RADIUS_PX / scale, getBodyThickness(wall));
  const isNearEnd = Math.min(offsetCm, lengthCm - offsetCm) <= lengthCm * MAX_CORNER_SHARE;
  if (!isNearEnd || getDistance(endpoint, point) > radiusCm) return null;
  const { x, y } = findJunctionAt(plan, endpoint) ?? endpoint;
  return { x, y };
}

/** What a touch at `point` means on one wall: its solid block, an opening, a corner or one of its sides. */
function getSelectionOnWall(context: ToolContext, wall: Wall, point: Point): Selection {
  const blockId = findSolidBlockOfWall(context.plan, wall.id);
  if (blockId) return { type: 'room', roomId: blockId };
  const opening = findOpeningAt(context, wall, point);
  if (opening) return { type: 'opening', openingId: opening.id };
  const corner = findCornerAt(context, wall, point);
  if (corner) return { type: 'corner', point: corner };
  return { type: 'wall', wallId: wall.id, side: getTouchedSide(context, wall, point) };
}

function findSwingHits({ plan }: ToolContext, point: Point): Hit[] {
  return findWallsInBounds(plan, getBoundsAround(point, MAX_SWING_RADIUS_CM)).flatMap((wall) =>
    getOpeningsOfWall(plan, wall.id)
      .filter((opening) => getDoorSwingPolygons(wall, opening).some((ring) => isPointInPolygon(point, ring)))
      .map((opening): Hit => ({
        selection: { type: 'opening', openingId: opening.id },
        distancePx: SWING_DISTANCE_PX,
        wall: null,
      })),
  );
}

/** Everything within reach of a finger at `point`, nearest first. A floor is not a hit; a solid block is. */
export function findHits(context: ToolContext, point: Point): Hit[] {
  const hits = findNearbyWalls(context, point, TOUCH_TOLERANCE_PX).map((wall): Hit => ({
    selection: getSelectionOnWall(context, wall, point),
    distancePx: Math.max(0, getDistanceToWall(wall, point) * context.scale),
    wall,
  }));
  hits.push(...findSwingHits(context, point));
  for (const { item, distancePx } of findItemHits(context, point)) {
    hits.push({ selection: { type: 'item', itemId: item.id }, distancePx, wall: null });
  }
  const room = findRoomAt(context.plan, point);
  if (room?.kind === 'solid')
    hits.push({ selection: { type: 'room', roomId: room.id }, distancePx: 0, wall: null });

  const keys = hits
    .sort((a, b) => a.distancePx - b.distancePx)
    .map(({ selection }) => getSelectionKey(selection));
  return hits.filter((_, index) => keys.indexOf(keys[index]) === index);
}
