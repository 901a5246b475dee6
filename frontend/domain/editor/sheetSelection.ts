import { findSolidBlockOfWall, getLabeledFace } from '@/domain/edits';
import { getPlanGeometry, type WallSideReference } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import type { EditorSheet } from './sheets';

/** What the canvas shows as selected while `sheet` is on top. */
export function getSheetSelection(plan: Plan, sheet: EditorSheet): Selection | null {
  if (sheet.type === 'nextWall') {
    const { wallId, side } = getLabeledFace(plan, { wallId: sheet.wallId, side: 'right' });
    return { type: 'wall', wallId, side };
  }
  if ('wallId' in sheet) return { type: 'wall', wallId: sheet.wallId, side: sheet.side };
  if ('openingId' in sheet) return { type: 'opening', openingId: sheet.openingId };
  if ('itemId' in sheet) return { type: 'item', itemId: sheet.itemId };
  if ('roomId' in sheet) return { type: 'room', roomId: sheet.roomId };
  if ('point' in sheet) return { type: 'corner', point: sheet.point };
  return null;
}

/** The sheet that a tap on `selection` opens. A wall of a column opens the column. */
export function getSelectionSheet(plan: Plan, selection: Selection): EditorSheet {
  const blockRoomId = selection.type === 'wall' ? findSolidBlockOfWall(plan, selection.wallId) : null;
  return blockRoomId ? { type: 'room', roomId: blockRoomId } : selection;
}

/** The first side in the room that takes paint, or `null` if only railings and dividers bound it. */
export function findPaintableSide(plan: Plan, roomId: string): WallSideReference | null {
  const sides = getPlanGeometry(plan).rooms.get(roomId)?.sides ?? [];
  return sides.find(({ wallId }) => plan.walls[wallId].kind === 'wall') ?? null;
}

/** The labelled face that a tape measures with the least relative error, or `null` for a plan without walls. */
export function findLongestFace(plan: Plan): WallSideReference | null {
  const [face] = Object.keys(plan.walls)
    .map((wallId) => getLabeledFace(plan, { wallId, side: 'right' }))
    .sort((a, b) => b.clearLengthCm - a.clearLengthCm);
  return face ? { wallId: face.wallId, side: face.side } : null;
}
