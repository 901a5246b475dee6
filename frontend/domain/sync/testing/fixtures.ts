import {
  applyChangeSet,
  commitEdit,
  createChangeSet,
  createOpening,
  createPlanFromLists,
  createWall,
  repairPlan,
  type AppliedEdit,
  type EditResult,
} from '@/domain/plan';
import type { ChangeSet, Plan, Wall } from '@/types/plan';

import { createHistoryStep, type HistoryStep } from '../history';
import { stampChanges } from '../stampChanges';

export const RED = '#CC3333';
export const BLUE = '#3333CC';

/** A 600 × 400 cm room with the walls `top`, `right`, `bottom` and `left`, and a `door` at 400 cm along `top`. */
export function createRoomPlan(): Plan {
  const walls = [
    createWall({ id: 'top', x1: 0, y1: 0, x2: 600, y2: 0, updatedAt: 1 }),
    createWall({ id: 'right', x1: 600, y1: 0, x2: 600, y2: 400, updatedAt: 1 }),
    createWall({ id: 'bottom', x1: 600, y1: 400, x2: 0, y2: 400, updatedAt: 1 }),
    createWall({ id: 'left', x1: 0, y1: 400, x2: 0, y2: 0, updatedAt: 1 }),
  ];
  const openings = [createOpening({ id: 'door', wallId: 'top', offsetCm: 400, updatedAt: 1 })];
  return repairPlan(createPlanFromLists({ walls, openings, rooms: [], items: [] }));
}

export function requireApplied(result: EditResult | null): AppliedEdit {
  if (result?.status !== 'applied')
    throw new Error(`Expected an applied edit, got ${JSON.stringify(result)}`);
  return result;
}

export function createEdit(plan: Plan, changes: Partial<ChangeSet>): AppliedEdit {
  return requireApplied(commitEdit(plan, { changes: createChangeSet(changes) }));
}

export function createWallEdit(plan: Plan, wallId: string, fields: Partial<Wall>): AppliedEdit {
  return createEdit(plan, { walls: [{ ...plan.walls[wallId], ...fields }] });
}

/** Applies `result` as the store does at `timeMs`. */
export function storeEdit(
  plan: Plan,
  result: EditResult | null,
  timeMs: number,
): { plan: Plan; changes: ChangeSet; step: HistoryStep } {
  const { automaticIds, changes: unstampedChanges } = requireApplied(result);
  const changes = stampChanges(plan, unstampedChanges, automaticIds, timeMs);
  const editedPlan = applyChangeSet(plan, changes);
  return { plan: editedPlan, changes, step: createHistoryStep(plan, editedPlan, changes, automaticIds) };
}

export function editPlan(plan: Plan, changes: Partial<ChangeSet>, timeMs: number): Plan {
  return storeEdit(plan, createEdit(plan, changes), timeMs).plan;
}

export function editWall(plan: Plan, wallId: string, fields: Partial<Wall>, timeMs: number): Plan {
  return storeEdit(plan, createWallEdit(plan, wallId, fields), timeMs).plan;
}
