import { createDraft } from '@/domain/edits/results';
import { setSideColor } from '@/domain/edits/topology/faces';
import { findProduct } from '@/domain/items';
import { commitEdit, findRoomAt, getPlanGeometry, type EditResult } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Wall } from '@/types/plan';
import type { PlanColors } from '@/types/rendering';

export function hasPlanColors({ wallColor, floor, itemColors }: PlanColors): boolean {
  return Boolean(wallColor || floor.color || floor.material) || Object.keys(itemColors).length > 0;
}

/** Gives a picture's colours to the room `roomId`, or with `null` to every indoor room and every item. */
export function applyPictureColors(
  plan: Plan,
  products: ProductIndex,
  { wallColor, floor, itemColors }: PlanColors,
  roomId: string | null,
): EditResult {
  const geometries = [...getPlanGeometry(plan).rooms].filter(
    ([id]) => plan.rooms[id].kind === 'indoor' && (roomId === null || id === roomId),
  );

  const walls = new Map<string, Wall>();
  for (const { wallId, side } of geometries.flatMap(([, geometry]) => geometry.sides)) {
    const wall = walls.get(wallId) ?? plan.walls[wallId];
    if (wallColor && wall.kind === 'wall') walls.set(wallId, setSideColor(wall, side, wallColor));
  }

  // A plan has no marble floor, and tiles look most like it.
  const floorMaterial = floor.material === 'marble' ? 'tiles' : floor.material;
  const rooms = geometries.map(([id]) => ({
    ...plan.rooms[id],
    floorColor: floor.color ?? plan.rooms[id].floorColor,
    floorMaterial: floorMaterial ?? plan.rooms[id].floorMaterial,
  }));

  const items = Object.values(plan.items).flatMap((item) => {
    const color: string | undefined = itemColors[findProduct(item, products)?.category ?? ''];
    return color && (roomId === null || findRoomAt(plan, item)?.id === roomId) ? { ...item, color } : [];
  });
  return commitEdit(plan, createDraft({ walls: [...walls.values()], rooms, items }));
}
