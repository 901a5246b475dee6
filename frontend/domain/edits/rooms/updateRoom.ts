import { commitEdit, type EditResult } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Room } from '@/types/plan';

import { createDraft, createUnchangedResult } from '../results';

type RoomFields = Partial<Pick<Room, 'label' | 'kind' | 'floorColor' | 'floorMaterial'>>;

/** Trims `label` and cuts it to the limit, between code points. A blank label is no label. */
export function normalizeRoomLabel(label: string | null): string | null {
  return (
    Array.from(label?.trim() ?? '')
      .slice(0, LIMITS.maxRoomLabelLength)
      .join('') || null
  );
}

export function updateRoom(plan: Plan, { roomId, ...fields }: RoomFields & { roomId: string }): EditResult {
  const room = plan.rooms[roomId];
  if (!room) return createUnchangedResult(plan);
  const {
    label = room.label,
    kind = room.kind,
    floorColor = room.floorColor,
    floorMaterial = room.floorMaterial,
  } = fields;
  const updatedRoom = {
    ...room,
    label: normalizeRoomLabel(label),
    kind,
    floorColor: floorColor.toUpperCase(),
    floorMaterial,
  };
  return commitEdit(plan, createDraft({ rooms: [updatedRoom] }));
}
