import { createOpening } from '@/domain/plan';
import { commitChanges, createRectangle, createWallBetween, drawWalls } from '@/domain/plan/testing/fixtures';
import type { Opening, Plan, Room, Wall } from '@/types/plan';

/** A 400 × 300 cm room of 10 cm walls. The wall `top` runs along y = 0 with its right side in the room. */
export function createRoomPlan(topWall: Partial<Wall> = {}, opening?: Partial<Opening>): Plan {
  const [top, ...others] = createRectangle([0, 0], [400, 300]);
  const plan = drawWalls([{ ...top, ...topWall, id: 'top' }, ...others]);
  if (!opening) return plan;
  return commitChanges(plan, {
    openings: [createOpening({ wallId: 'top', offsetCm: 100, widthCm: 100, ...opening })],
  });
}

/** `createRoomPlan` with the wall `partition` along y = 100. */
export function createDividedPlan(partition: Partial<Wall> = {}): Plan {
  return drawWalls(
    [createWallBetween([0, 100], [400, 100], { ...partition, id: 'partition' })],
    createRoomPlan(),
  );
}

export function updateRooms(plan: Plan, fields: Partial<Room>): Plan {
  return commitChanges(plan, { rooms: Object.values(plan.rooms).map((room) => ({ ...room, ...fields })) });
}
