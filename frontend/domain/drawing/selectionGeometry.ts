import { getBounds, type Bounds, type Point } from '@/domain/geometry';
import { getOpeningSpan, getPlanGeometry, getWallEnd, getWallStart } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan, WallEnd } from '@/types/plan';

import { getDoorSwingPolygons } from './doorSymbol';
import { getOpeningRing } from './openingFrame';

export type SelectionHandle =
  { type: 'corner'; point: Point } | { type: 'openingEdge'; openingId: string; end: WallEnd; point: Point };

/** Empty when the selected entity is no longer in `plan`. */
export function getSelectionHandles(plan: Plan, selection: Selection | null): SelectionHandle[] {
  if (selection?.type === 'corner') return [{ type: 'corner', point: selection.point }];
  if (selection?.type === 'wall' && selection.wallId in plan.walls) {
    const wall = plan.walls[selection.wallId];
    return [getWallStart(wall), getWallEnd(wall)].map((point) => ({ type: 'corner', point }));
  }
  if (selection?.type === 'opening' && selection.openingId in plan.openings) {
    const { openingId } = selection;
    const opening = plan.openings[openingId];
    const span = getOpeningSpan(plan.walls[opening.wallId], opening);
    return (['start', 'end'] as const).map((end) => ({
      type: 'openingEdge',
      openingId,
      end,
      point: span[end],
    }));
  }
  return [];
}

/** The ids of the selected entity and of the wall that carries it. */
export function getSelectionIds(plan: Plan, selection: Selection | null): string[] {
  switch (selection?.type) {
    case 'wall':
      return [selection.wallId];
    case 'room':
      return [selection.roomId];
    case 'opening': {
      const { openingId } = selection;
      return openingId in plan.openings ? [openingId, plan.openings[openingId].wallId] : [];
    }
    default:
      return [];
  }
}

function getEntityPoints(plan: Plan, id: string): Point[] {
  if (id in plan.openings) {
    const opening = plan.openings[id];
    const wall = plan.walls[opening.wallId];
    return [...getOpeningRing(wall, opening), ...getDoorSwingPolygons(wall, opening).flat()];
  }
  const { walls, rooms } = getPlanGeometry(plan);
  const wallGeometry = walls.get(id);
  if (!wallGeometry) return rooms.get(id)?.floorRings[0] ?? [];
  const { left, right } = wallGeometry;
  return [left.start, left.end, right.start, right.end];
}

/** `null` when no id names a drawn entity. */
export function getEntityBounds(plan: Plan, ids: readonly string[]): Bounds | null {
  const points = ids.flatMap((id) => getEntityPoints(plan, id));
  return points.length > 0 ? getBounds(points) : null;
}

/** The bounds of an opening include its wall, along which its distances are shown. */
export function getSelectionBounds(plan: Plan, selection: Selection | null): Bounds | null {
  return selection?.type === 'corner'
    ? getBounds([selection.point])
    : getEntityBounds(plan, getSelectionIds(plan, selection));
}
