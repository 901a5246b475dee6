import { commitEdit, type EditResult, type WallSideReference } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { createDraft, createUnchangedResult } from '../results';
import { getContinuousFaces, getRoomSides, setSideColor } from '../topology/faces';

/** The faces that one tap paints: the flat surface from corner to corner, or up to a split. */
export function getPaintedFaces(plan: Plan, reference: WallSideReference): WallSideReference[] {
  return plan.walls[reference.wallId]
    ? getContinuousFaces(plan, reference, { stopsAtSplitPoints: true })
    : [];
}

function paintSides(plan: Plan, sides: readonly WallSideReference[], color: string): EditResult {
  if (sides.length === 0) return createUnchangedResult(plan);
  const walls = new Map<string, Wall>();
  for (const { wallId, side } of sides) {
    walls.set(wallId, setSideColor(walls.get(wallId) ?? plan.walls[wallId], side, color.toUpperCase()));
  }
  return commitEdit(plan, createDraft({ walls: [...walls.values()] }));
}

export function paintWallSide(
  plan: Plan,
  { color, ...reference }: WallSideReference & { color: string },
): EditResult {
  return paintSides(plan, getPaintedFaces(plan, reference), color);
}

/** Paints every wall side that looks into the room. Railings and dividers keep their colour. */
export function paintRoomWalls(plan: Plan, { roomId, color }: { roomId: string; color: string }): EditResult {
  const sides = getRoomSides(plan, roomId).filter(({ wallId }) => plan.walls[wallId].kind === 'wall');
  return paintSides(plan, sides, color);
}
