import { getSelectionSheet, type EditorSheet } from '@/domain/editor';
import { getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

/** The sheet stack for a tap in 3D. A wall or floor opens on its colour, above its own sheet. */
export function getTapSheets(plan: Plan, selection: Selection, isReadOnly: boolean): EditorSheet[] {
  const sheet = getSelectionSheet(plan, selection);
  if (isReadOnly) return [sheet];
  if (selection.type === 'wall' && plan.walls[selection.wallId].kind === 'wall') {
    return [sheet, { ...selection, type: 'wallColor', scope: 'side' }];
  }
  if (selection.type === 'room' && plan.rooms[selection.roomId].kind !== 'solid') {
    return [sheet, { ...selection, type: 'floorColor' }];
  }
  return [sheet];
}

/** What a screen reader says for the view. */
export function describeScene(plan: Plan): string {
  const roomIds = [...getPlanGeometry(plan).rooms.keys()];
  const roomCount = roomIds.filter((roomId) => plan.rooms[roomId].kind !== 'solid').length;
  const itemCount = Object.keys(plan.items).length;
  const rooms = roomCount === 1 ? '1 room' : `${roomCount} rooms`;
  return `3D view of ${rooms} with ${itemCount === 1 ? '1 piece' : `${itemCount} pieces`} of furniture`;
}
