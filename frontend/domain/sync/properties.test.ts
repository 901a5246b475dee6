import fc from 'fast-check';

import { applyRandomEdit, randomEditArbitrary, type RandomEdit } from '@/domain/edits/testing/randomEdits';
import {
  COLLECTION_NAMES,
  createChangeSet,
  diffPlans,
  findEntity,
  findPlanViolation,
  isChangeSetEmpty,
  repairPlan,
} from '@/domain/plan';
import type { Plan } from '@/types/plan';

import type { HistoryStep } from './history';
import { mergePlans } from './mergePlans';
import { revertStep } from './revertStep';
import { createRoomPlan, storeEdit } from './testing/fixtures';

const PARAMETERS = { seed: 20300101, numRuns: 100 };
const editsArbitrary = fc.array(randomEditArbitrary, { minLength: 1, maxLength: 8 });

/** `plans[index]` is the plan before `steps[index]`. */
function applyEdits(start: Plan, edits: RandomEdit[], startTimeMs: number) {
  const plans = [start];
  const steps: HistoryStep[] = [];
  for (const [index, edit] of edits.entries()) {
    const plan = plans[plans.length - 1];
    const result = applyRandomEdit(plan, edit);
    if (result.status !== 'applied' || isChangeSetEmpty(result.changes)) continue;
    const stored = storeEdit(plan, result, startTimeMs + 10 * index);
    plans.push(stored.plan);
    steps.push(stored.step);
  }
  return { plan: plans[plans.length - 1], plans, steps };
}

const mergeArbitrary = fc.tuple(editsArbitrary, editsArbitrary, editsArbitrary).map((edits) => {
  const ancestor = applyEdits(createRoomPlan(), edits[0], 100).plan;
  const { plan: local, steps } = applyEdits(ancestor, edits[1], 1000);
  const input = { ancestor, local, remote: applyEdits(ancestor, edits[2], 1005).plan };
  return { ...input, steps, merged: mergePlans(input) };
});

function listIds(plan: Plan): string[] {
  return COLLECTION_NAMES.flatMap((name) => Object.keys(plan[name]));
}

function expectValid(plan: Plan): void {
  expect(findPlanViolation(plan)).toBeNull();
  expect(diffPlans(plan, repairPlan(plan))).toEqual(createChangeSet());
}

describe('undo', () => {
  it('passes exactly through every earlier plan, and redo through every later one', () => {
    fc.assert(
      fc.property(editsArbitrary, (edits) => {
        const history = applyEdits(createRoomPlan(), edits, 100);
        let { plan } = history;
        const revert = (step: HistoryStep, expected: Plan): HistoryStep => {
          const reverted = storeEdit(plan, revertStep(plan, step), 1000);
          plan = reverted.plan;
          expect(diffPlans(expected, plan)).toEqual(createChangeSet());
          return reverted.step;
        };
        const redoSteps = [...history.steps.entries()]
          .reverse()
          .map(([index, step]) => revert(step, history.plans[index]));
        for (const [index, step] of redoSteps.reverse().entries()) revert(step, history.plans[index + 1]);
      }),
      PARAMETERS,
    );
  });

  it('yields only valid plans after a merge', () => {
    fc.assert(
      fc.property(mergeArbitrary, ({ merged, steps }) => {
        let plan = merged;
        for (const step of [...steps].reverse()) {
          plan = revertStep(plan, step)?.plan ?? plan;
          expectValid(plan);
        }
      }),
      PARAMETERS,
    );
  });
});

describe('mergePlans', () => {
  it('yields a valid, repaired plan', () => {
    fc.assert(
      fc.property(mergeArbitrary, ({ merged }) => expectValid(merged)),
      PARAMETERS,
    );
  });

  it('returns the changed side when the other is unchanged', () => {
    fc.assert(
      fc.property(mergeArbitrary, ({ ancestor, local, remote }) => {
        expect(mergePlans({ ancestor, local, remote: ancestor })).toEqual(local);
        expect(mergePlans({ ancestor, local: ancestor, remote })).toEqual(remote);
      }),
      PARAMETERS,
    );
  });

  it('keeps no entity that either side deleted', () => {
    fc.assert(
      fc.property(mergeArbitrary, ({ ancestor, local, remote, merged }) => {
        const deletedIds = listIds(ancestor).filter(
          (id) => !findEntity(local, id) || !findEntity(remote, id),
        );
        expect(deletedIds.filter((id) => findEntity(merged, id))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('gives every entity the later updatedAt of the two sides', () => {
    fc.assert(
      fc.property(mergeArbitrary, ({ local, remote, merged }) => {
        for (const id of listIds(merged)) {
          const times = [local, remote].map((plan) => findEntity(plan, id)?.updatedAt ?? 0);
          expect(findEntity(merged, id)?.updatedAt).toBe(Math.max(...times));
        }
      }),
      PARAMETERS,
    );
  });
});
