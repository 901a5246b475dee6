import { getContentBounds } from '@/domain/drawing';
import { memoizeByEntity } from '@/domain/drawing/entityCache';
import { expandBounds, getAngleDeg, getBounds, type Bounds } from '@/domain/geometry';
import { getItemBounds, getItemTopCm } from '@/domain/items';
import { getPlanGeometry, getWallNormal } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import type { Focus, Volume } from './orbit';

const EMPTY_BOUNDS: Bounds = { minX: -150, minY: -150, maxX: 150, maxY: 150 };
/** How much of its surroundings stays in view around a selection. */
const CONTEXT_CM = 70;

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

/** What the camera frames for `selection`: a room, or an item or wall face with its surroundings. */
export function getFocus(plan: Plan, selection: Selection | null): Focus | null {
  if (selection?.type === 'item' && selection.itemId in plan.items) {
    const item = plan.items[selection.itemId];
    const bounds = expandBounds(getItemBounds(item), CONTEXT_CM);
    return { ...bounds, heightCm: getItemTopCm(item) };
  }
  const { walls, rooms } = getPlanGeometry(plan);
  const face = selection?.type === 'wall' ? walls.get(selection.wallId)?.[selection.side] : null;
  if (face) {
    const wall = plan.walls[face.wallId];
    const bounds = expandBounds(getBounds([face.start, face.end]), CONTEXT_CM);
    return { ...bounds, heightCm: wall.heightCm, facingDeg: getAngleDeg(getWallNormal(wall, face.side)) };
  }
  const ring = selection?.type === 'room' ? rooms.get(selection.roomId)?.floorRings[0] : null;
  return ring ? { ...getBounds(ring), heightCm: getPlanVolume(plan).heightCm } : null;
}
