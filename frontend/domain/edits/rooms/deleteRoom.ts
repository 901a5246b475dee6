import { getMidpoint, isPointInPolygon, movePoint, toPoints } from '@/domain/geometry';
import { getOppositeSide, getWallNormal, type EditResult } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { createUnchangedResult } from '../results';
import { getFace, getRoomSides } from '../topology/faces';
import { draftDeleteWalls } from '../walls/deleteWalls';
import { getSolidBlockFrame } from './solidBlockFrame';

/** The walls of a room that enclose no other room. A room around it does not need them. */
function getOwnWallIds(plan: Plan, roomId: string): string[] {
  const frame = getSolidBlockFrame(plan, roomId);
  if (frame) return frame.ownWallIds;
  const ownFaces = getRoomSides(plan, roomId)
    .map((reference) => getFace(plan, reference))
    .filter(({ wallId, side, start, end }) => {
      const otherRoomId = getFace(plan, { wallId, side: getOppositeSide(side) }).roomId;
      if (otherRoomId === null || otherRoomId === roomId) return true;
      const insidePoint = movePoint(getMidpoint(start, end), getWallNormal(plan.walls[wallId], side), 1);
      return isPointInPolygon(insidePoint, toPoints(plan.rooms[otherRoomId].polygon));
    });
  return [...new Set(ownFaces.map(({ wallId }) => wallId))];
}

export function canDeleteRoom(plan: Plan, roomId: string): boolean {
  return getOwnWallIds(plan, roomId).length > 0;
}

/** Deletes a room or a solid block with the walls that no other room needs, and their openings. */
export function deleteRoom(plan: Plan, { roomId }: { roomId: string }): EditResult {
  const wallIds = getOwnWallIds(plan, roomId);
  if (wallIds.length === 0) return createUnchangedResult(plan);
  const draft = draftDeleteWalls(plan, wallIds);
  draft.changes.deletedIds.push(roomId);
  return commitKeepingLocks(plan, draft);
}
