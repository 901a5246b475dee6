import { getDistance } from '@/domain/geometry';
import { createOpening, createPlanFromWalls, getMeasuredFaces } from '@/domain/plan';
import type { Opening, Plan } from '@/types/plan';

import type { DragPreview } from '../types';

type Line = [x1: number, y1: number, x2: number, y2: number];

/** A plan of 10 cm walls whose ids are the keys of `lines`. */
export function createTestPlan(lines: Record<string, Line>): Plan {
  return createPlanFromWalls(
    Object.entries(lines).map(([id, [x1, y1, x2, y2]]) => ({ id, x1, y1, x2, y2, thicknessCm: 10 })),
  );
}

/** Clockwise, so the right side of every wall looks into the room. The inside is 390 × 290. */
export const ROOM_LINES: Record<string, Line> = {
  top: [0, 0, 400, 0],
  right: [400, 0, 400, 300],
  bottom: [400, 300, 0, 300],
  left: [0, 300, 0, 0],
};

export function createRoomPlan(): Plan {
  return createTestPlan(ROOM_LINES);
}

/** Adds an 80 cm door, by default at 100 to 180 cm on the wall "top", that swings to the right side. */
export function addTestDoor(plan: Plan, fields: Partial<Opening> = {}): Plan {
  const door = createOpening({
    id: 'door',
    wallId: 'top',
    type: 'door',
    style: 'single',
    offsetCm: 100,
    widthCm: 80,
    heightCm: 200,
    sillCm: 0,
    hingeSide: 'start',
    swingDirection: 'right',
    ...fields,
  });
  return { ...plan, openings: { ...plan.openings, [door.id]: door } };
}

function roundToMillimeter(lengthCm: number): number {
  return Math.round(lengthCm * 10) / 10 + 0;
}

export function getWallLines(plan: Plan): number[][] {
  return Object.values(plan.walls).map(({ x1, y1, x2, y2 }) => [x1, y1, x2, y2].map(roundToMillimeter));
}

export function getLabelLengths(plan: Plan, wallId: string): number[] {
  return getMeasuredFaces(plan, wallId).map(({ clearLengthCm }) => roundToMillimeter(clearLengthCm));
}

export function getLiveLengths(preview: DragPreview | null): number[] {
  return (preview?.dimensions ?? []).map(({ start, end }) => roundToMillimeter(getDistance(start, end)));
}
