import { arePointsClose, type Point } from '@/domain/geometry';
import { findRoomAt, getWallEnd, getWallStart } from '@/domain/plan';
import type { Wall } from '@/types/plan';

import type { Selection, ToolContext, ToolEffect } from '../types';
import { findHits, getSelectionKey, type Hit } from './findHits';

/** Two things whose distances from the finger differ by less than this are equally likely. */
const AMBIGUITY_MARGIN_PX = 3;
/** A label's target is larger than its text, so a wall this close to the finger wins over it. */
const LABEL_PRIORITY_PX = 6;

function areWallsJoined(wall: Wall, otherWall: Wall): boolean {
  const otherEnds = [getWallStart(otherWall), getWallEnd(otherWall)];
  return [getWallStart(wall), getWallEnd(wall)].some((end) =>
    otherEnds.some((other) => arePointsClose(end, other)),
  );
}

function isRivalHit(nearest: Hit, other: Hit): boolean {
  if (nearest.distancePx === 0 && other.distancePx > 0) return false;
  if (other.distancePx - nearest.distancePx >= AMBIGUITY_MARGIN_PX) return false;
  if (nearest.wall && other.wall) return !areWallsJoined(nearest.wall, other.wall);
  return nearest.wall === null && other.wall === null;
}

/** What a tap at `point` selects or opens. */
export function resolveTap(context: ToolContext, point: Point): ToolEffect {
  const hits = findHits(context, point);
  const nearest = hits.at(0);
  const target = context.isReadOnly ? null : context.findLabelAt(point);
  if (target && (!nearest || nearest.distancePx > LABEL_PRIORITY_PX)) return { type: 'lengthPress', target };

  const room = findRoomAt(context.plan, point);
  const floor: Selection | null = room && { type: 'room', roomId: room.id };
  if (!nearest) return { type: 'select', selection: floor };
  if (!hits.slice(1).some((hit) => isRivalHit(nearest, hit)))
    return { type: 'select', selection: nearest.selection };

  const candidates = hits.map(({ selection }) => selection);
  if (floor && !candidates.map(getSelectionKey).includes(getSelectionKey(floor))) candidates.push(floor);
  return { type: 'ambiguousTap', candidates };
}
