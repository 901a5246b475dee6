import { toCoordinatePairs } from '@/domain/geometry';
import { createRoom, getWallStart, type AppliedEdit, type RefusedEdit } from '@/domain/plan';
import type { Plan, Room, Wall } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import { createDraft, refuseEdit } from '../results';

export type AddRoomResult = RefusedEdit | (AppliedEdit & { roomId: string });

/** Adds the closed ring `walls`, and gives the room inside it `fields`. */
export function commitRoom(plan: Plan, walls: Wall[], fields: Partial<Room>): AddRoomResult {
  const room = createRoom({ ...fields, polygon: toCoordinatePairs(walls.map(getWallStart)) });
  const draft = createDraft({ walls, rooms: [room] });
  const violation = findDraftViolation(plan, draft);
  const result = violation ? refuseEdit(violation) : commitKeepingLocks(plan, draft);
  if (result.status === 'refused') return result;
  return result.plan.rooms[room.id]?.isEnclosed
    ? { ...result, roomId: room.id }
    : refuseEdit('rooms_overlap');
}
