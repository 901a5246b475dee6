import { getDirection, getLeftNormal, movePoint, type Point } from '@/domain/geometry';
import { getItemFootprint } from '@/domain/items';
import { getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { toLinearColor, type LinearColor } from './materials';
import { MeshBuilder } from './MeshBuilder';
import type { SceneMesh } from './types';

const BAR_SIZE_CM = 3;
const ITEM_MARGIN_CM = 4;

function addBar(builder: MeshBuilder, start: Point, end: Point, bottomCm: number, color: LinearColor): void {
  const direction = getDirection(start, end);
  const normal = getLeftNormal(direction);
  const from = movePoint(start, direction, -BAR_SIZE_CM);
  const to = movePoint(end, direction, BAR_SIZE_CM);
  const halfWidthCm = BAR_SIZE_CM * 0.7;
  const ring = [
    movePoint(from, normal, halfWidthCm),
    movePoint(to, normal, halfWidthCm),
    movePoint(to, normal, -halfWidthCm),
    movePoint(from, normal, -halfWidthCm),
  ];
  builder.addBox(ring, { bottomCm, topCm: bottomCm + BAR_SIZE_CM }, color);
}

/** An outline beside the selected thing. It leaves the surface itself alone, so that its colour shows true. */
export function createSelectionMeshes(
  plan: Plan,
  selection: Selection | null,
  hexColor: string,
): SceneMesh[] {
  const builder = new MeshBuilder('trim');
  const color = toLinearColor(hexColor);
  const addLoop = (ring: readonly Point[], bottomCm: number): void =>
    ring.forEach((point, index) => addBar(builder, point, ring[(index + 1) % ring.length], bottomCm, color));
  const { walls, rooms } = getPlanGeometry(plan);

  if (selection?.type === 'item' && selection.itemId in plan.items) {
    const item = plan.items[selection.itemId];
    const size = { widthCm: item.widthCm + 2 * ITEM_MARGIN_CM, depthCm: item.depthCm + 2 * ITEM_MARGIN_CM };
    addLoop(getItemFootprint({ ...item, ...size }), item.elevationCm);
  }
  if (selection?.type === 'room') rooms.get(selection.roomId)?.floorRings.forEach((ring) => addLoop(ring, 0));
  const face = selection?.type === 'wall' ? walls.get(selection.wallId)?.[selection.side] : null;
  if (face) {
    addBar(builder, face.start, face.end, 0, color);
    addBar(builder, face.start, face.end, plan.walls[face.wallId].heightCm - BAR_SIZE_CM / 2, color);
  }
  return builder.build();
}
