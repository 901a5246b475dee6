import { createEntityLists, createPlanFromLists, getCollection, getUpsertedIds } from '@/domain/plan';
import type { ChangeSet, Plan } from '@/types/plan';

export const MAX_HISTORY_STEP_COUNT = 100;

/** One edit, as the entities that it touched before and after it. */
export interface HistoryStep {
  before: Plan;
  after: Plan;
  automaticIds: readonly string[];
}

export type HistoryDirection = 'undo' | 'redo';

/** Two stacks, each with its next step last. */
export type History = Readonly<Record<HistoryDirection, readonly HistoryStep[]>>;

export const EMPTY_HISTORY: History = { undo: [], redo: [] };

function pickEntities(plan: Plan, ids: readonly string[]): Plan {
  return createPlanFromLists(
    createEntityLists((name) => ids.flatMap((id) => getCollection(plan, name)[id] ?? [])),
  );
}

export function createHistoryStep(
  before: Plan,
  after: Plan,
  changes: ChangeSet,
  automaticIds: readonly string[],
): HistoryStep {
  // Unchanged openings of a changed wall are recorded too, to tell them from ones that another device adds.
  const wallIds = new Set(changes.walls.map((wall) => wall.id));
  const attachedOpenings = Object.values(after.openings).filter((opening) => wallIds.has(opening.wallId));
  const ids = [...getUpsertedIds(changes), ...changes.deletedIds, ...attachedOpenings.map(({ id }) => id)];
  return { before: pickEntities(before, ids), after: pickEntities(after, ids), automaticIds };
}

export function recordEdit(history: History, step: HistoryStep): History {
  return { undo: [...history.undo, step].slice(-MAX_HISTORY_STEP_COUNT), redo: [] };
}

/** Removes the next step of `direction`. `reversal`, the edit that reverted it, goes on the other stack. */
export function recordReversal(
  history: History,
  direction: HistoryDirection,
  reversal: HistoryStep | null,
): History {
  const oppositeDirection = direction === 'undo' ? 'redo' : 'undo';
  return {
    ...history,
    [direction]: history[direction].slice(0, -1),
    [oppositeDirection]: reversal ? [...history[oppositeDirection], reversal] : history[oppositeDirection],
  };
}
