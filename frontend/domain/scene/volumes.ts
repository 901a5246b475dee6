import { getContentBounds } from '@/domain/drawing';
import { memoizeByEntity } from '@/domain/drawing/entityCache';
import { expandBounds, getBounds, type Bounds } from '@/domain/geometry';
import { getItemBounds, getItemTopCm } from '@/domain/items';
import { getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import type { Volume } from './orbit';

const EMPTY_BOUNDS: Bounds = { minX: -150, minY: -150, maxX: 150, maxY: 150 };
/** How much of an item's surroundings stays in view while it is selected. */
const ITEM_CONTEXT_CM = 70;

export function isPlanEmpty(plan: Plan): boolean {
  return Object.keys(plan.walls).length === 0 && Object.keys(plan.items).length === 0;
}

/** The box around all walls and items. */
export const getPlanVolume = memoizeByEntity((plan: Plan): Volume => {
  const heightsCm = [
    ...Object.values(plan.walls).map((wall) => wall.heightCm),
    ...Object.values(plan.items).map(getItemTopCm),
  ];
  return { ...(getContentBounds(plan) ?? EMPTY_BOUNDS), heightCm: Math.max(0, ...heightsCm) };
});

/** What the camera frames for `selection`: an item with its surroundings, or a room. */
export function getFocusVolume(plan: Plan, selection: Selection | null): Volume | null {
  if (selection?.type === 'item' && selection.itemId in plan.items) {
    const item = plan.items[selection.itemId];
    const bounds = expandBounds(getItemBounds(item), ITEM_CONTEXT_CM);
    return { ...bounds, heightCm: getItemTopCm(item) };
  }
  const { walls, rooms } = getPlanGeometry(plan);
  const wallRoomId = selection?.type === 'wall' ? walls.get(selection.wallId)?.[selection.side].roomId : null;
  const roomId = selection?.type === 'room' ? selection.roomId : wallRoomId;
  const ring = roomId ? rooms.get(roomId)?.floorRings[0] : null;
  return ring ? { ...getBounds(ring), heightCm: getPlanVolume(plan).heightCm } : null;
}
