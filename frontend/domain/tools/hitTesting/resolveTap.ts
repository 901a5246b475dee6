import { arePointsClose, type Point } from '@/domain/geometry';
import { findRoomAt, getWallEnd, getWallStart } from '@/domain/plan';
import type { Wall } from '@/types/plan';

import type { LengthTarget, Selection, ToolContext, ToolEffect } from '../types';
import { findHits, getSelectionKey, type Hit } from './findHits';
import { isOnRotationHandle } from './findItemHits';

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

function isItemHit({ selection }: Hit): boolean {
  return selection.type === 'item';
}

function isRivalHit(nearest: Hit, other: Hit): boolean {
  // A picture is too thin to hit without hitting its wall, and a lamp without hitting its table.
  if (isItemHit(other))
    return isItemHit(nearest) || other.distancePx - nearest.distancePx < AMBIGUITY_MARGIN_PX;
  if (nearest.distancePx === 0 && other.distancePx > 0) return false;
  if (other.distancePx - nearest.distancePx >= AMBIGUITY_MARGIN_PX) return false;
  if (nearest.wall && other.wall) return !areWallsJoined(nearest.wall, other.wall);
  return isItemHit(nearest) || (nearest.wall === null && other.wall === null);
}

/** The pills of the selection are drawn over furniture and stay tappable there. Plain labels give way to it. */
function doesLabelWin({ selection }: ToolContext, target: LengthTarget, hits: readonly Hit[]): boolean {
  const isPill =
    target.type === 'openingDistance' || (selection?.type === 'wall' && selection.wallId === target.wallId);
  return hits.every((hit) => hit.distancePx > LABEL_PRIORITY_PX || (isPill && isItemHit(hit)));
}

/** What a tap at `point` selects or opens. */
export function resolveTap(context: ToolContext, point: Point): ToolEffect {
  if (isOnRotationHandle(context, point)) return { type: 'select', selection: context.selection };
  const hits = findHits(context, point);
  const nearest = hits.at(0);
  const target = context.isReadOnly ? null : context.findLabelAt(point);
  if (target && doesLabelWin(context, target, hits)) return { type: 'lengthPress', target };

  const room = findRoomAt(context.plan, point);
  const floor: Selection | null = room && { type: 'room', roomId: room.id };
  if (!nearest) return { type: 'select', selection: floor };
  if (!hits.slice(1).some((hit) => isRivalHit(nearest, hit)))
    return { type: 'select', selection: nearest.selection };

  // Among furniture, a wall that is merely within reach is not under the finger.
  const candidates = hits
    .filter((hit) => !(isItemHit(nearest) && hit.wall && !isRivalHit(nearest, hit)))
    .map(({ selection }) => selection);
  if (floor && !candidates.map(getSelectionKey).includes(getSelectionKey(floor))) candidates.push(floor);
  return { type: 'ambiguousTap', candidates, point };
}
