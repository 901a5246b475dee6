import fc from 'fast-check';

import { getBounds, isPointInRings } from '@/domain/geometry';
import {
  applyChangeSet,
  diffPlans,
  EMPTY_PLAN,
  findPlanViolation,
  getPlanGeometry,
  isChangeSetEmpty,
  repairPlan,
  type AppliedEdit,
} from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';
import type { Plan } from '@/types/plan';

import { getLocks, hasClearLength } from './lengths/locks';
import { findOpeningViolation } from './openings/openingFit';
import { applyRandomEdit, randomEditArbitrary, type RandomEdit } from './testing/randomEdits';

const SEED = 4417;
const RUN_COUNT = 40;
const SAMPLE_COUNT_PER_AXIS = 12;

const flat = createTwoBedroomFlat();

/** Calls `assertEdit` after every applied edit of random sequences that start blank or from the flat template. */
function assertEveryEdit(assertEdit: (result: AppliedEdit, before: Plan, edit: RandomEdit) => void): void {
  const sequenceArbitrary = fc.array(randomEditArbitrary, { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(fc.boolean(), sequenceArbitrary, (startsFromFlat, sequence) => {
      let plan = startsFromFlat ? flat : EMPTY_PLAN;
      for (const edit of sequence) {
        const result = applyRandomEdit(plan, edit);
        if (result.status === 'refused') continue;
        assertEdit(result, plan, edit);
        plan = result.plan;
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}

it('never lets two floors overlap', () => {
  assertEveryEdit(({ plan }) => {
    const floors = [...getPlanGeometry(plan).rooms.values()].map(({ floorRings }) => floorRings);
    const { minX, minY, maxX, maxY } = getBounds(floors.flat(2));
    const samplePoints = Array.from({ length: SAMPLE_COUNT_PER_AXIS ** 2 }, (_, index) => ({
      x: minX + ((maxX - minX) * ((index % SAMPLE_COUNT_PER_AXIS) + 0.4142)) / SAMPLE_COUNT_PER_AXIS,
      y:
        minY + ((maxY - minY) * (Math.floor(index / SAMPLE_COUNT_PER_AXIS) + 0.7321)) / SAMPLE_COUNT_PER_AXIS,
    }));
    expect(
      samplePoints.filter((point) => floors.filter((rings) => isPointInRings(point, rings)).length > 1),
    ).toEqual([]);
  });
});

it('keeps every opening between the corners of its wall and clear of the others', () => {
  assertEveryEdit(({ plan }) => {
    expect(Object.values(plan.openings).filter((opening) => findOpeningViolation(plan, opening))).toEqual([]);
  });
});

it('loses an opening only to a deletion', () => {
  assertEveryEdit(({ plan }, before, { name }) => {
    const lostIds = Object.keys(before.openings).filter((id) => !(id in plan.openings));
    expect(name.startsWith('delete') ? [] : lostIds).toEqual([]);
  });
});

it('stays within the API limits', () => {
  assertEveryEdit(({ plan }) => expect(findPlanViolation(plan)).toBeNull());
});

it('reports changes that reproduce the edited plan', () => {
  assertEveryEdit(({ plan, changes }, before) => expect(applyChangeSet(before, changes)).toEqual(plan));
});

it('is undone exactly by the inverse changes, with nothing left to repair', () => {
  assertEveryEdit(({ plan }, before) => {
    expect(repairPlan(applyChangeSet(plan, diffPlans(plan, before)))).toEqual(before);
  });
});

it('gives the same plan when repaired twice as when repaired once', () => {
  assertEveryEdit(({ plan }) => {
    const repairedPlan = repairPlan(plan);
    expect(isChangeSetEmpty(diffPlans(repairedPlan, repairPlan(repairedPlan)))).toBe(true);
  });
});

it('leaves every lock equal to the clear length of its face', () => {
  assertEveryEdit(({ plan }) =>
    expect(getLocks(plan).filter((lock) => !hasClearLength(plan, lock))).toEqual([]),
  );
});
