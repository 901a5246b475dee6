import { getLabeledFace, getWholeFaceJunctions } from '@/domain/edits';
import {
  getBounds,
  getDirectionFromAngle,
  mergeBounds,
  scaleVector,
  type Bounds,
  type Point,
} from '@/domain/geometry';
import { getItemBounds, getItemFootprint } from '@/domain/items';
import { getOpeningSpan, getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { PlacedItem, Plan, WallEnd } from '@/types/plan';

import { getDoorSwingPolygons } from './doorSymbol';
import { getOpeningRing } from './openingFrame';

export type SelectionHandle =
  { type: 'corner'; point: Point } | { type: 'openingEdge'; openingId: string; end: WallEnd; point: Point };

/** A handle of constant screen size, centred at `anchor * scale + offsetPx`. */
export interface RotationHandle {
  anchor: Point;
  offsetPx: Point;
}

const ROTATION_HANDLE_DISTANCE_PX = 22;

/** Off the front right corner, which is clear of the wall behind the item and of its clearance lines. */
export function getRotationHandle(item: PlacedItem): RotationHandle {
  const offsetPx = scaleVector(getDirectionFromAngle(item.rotationDeg + 45), ROTATION_HANDLE_DISTANCE_PX);
  return { anchor: getItemFootprint(item)[2], offsetPx };
}

export function findSelectedItem(plan: Plan, selection: Selection | null): PlacedItem | undefined {
  return selection?.type === 'item' ? plan.items[selection.itemId] : undefined;
}

/** Empty when the selected entity is no longer in `plan`. */
export function getSelectionHandles(plan: Plan, selection: Selection | null): SelectionHandle[] {
  if (selection?.type === 'corner') return [{ type: 'corner', point: selection.point }];
  if (selection?.type === 'wall' && selection.wallId in plan.walls) {
    const junctions = getWholeFaceJunctions(plan, getLabeledFace(plan, selection));
    return junctions.map(({ x, y }) => ({ type: 'corner', point: { x, y } }));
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

/** The ids of the selected entity and of the wall that carries it. A wall has one for each segment of its face. */
export function getSelectionIds(plan: Plan, selection: Selection | null): string[] {
  switch (selection?.type) {
    case 'wall':
      return selection.wallId in plan.walls
        ? getLabeledFace(plan, selection).segments.map(({ wallId }) => wallId)
        : [];
    case 'room':
      return [selection.roomId];
    case 'item':
      return [selection.itemId];
    case 'opening': {
      const { openingId } = selection;
      return openingId in plan.openings ? [openingId, plan.openings[openingId].wallId] : [];
    }
    default:
      return [];
  }
}

function getEntityPoints(plan: Plan, id: string): Point[] {
  if (id in plan.items) return getItemFootprint(plan.items[id]);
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

/** The bounds of the walls and items, or `null` for a plan with neither. */
export function getContentBounds(plan: Plan): Bounds | null {
  const wallBounds = getPlanGeometry(plan).bounds;
  const boundsList = [...(wallBounds ? [wallBounds] : []), ...Object.values(plan.items).map(getItemBounds)];
  return boundsList.length > 0 ? boundsList.reduce(mergeBounds) : null;
}

/** The bounds of an opening include its wall, along which its distances are shown. */
export function getSelectionBounds(plan: Plan, selection: Selection | null): Bounds | null {
  return selection?.type === 'corner'
    ? getBounds([selection.point])
    : getEntityBounds(plan, getSelectionIds(plan, selection));
}
