import { applyChangeSet, createChangeSet, diffPlans, isChangeSetEmpty } from '.';
import { createRectangle, createUnrepairedPlan } from './testing/fixtures';

const [first, second, third] = createRectangle([0, 0], [400, 300]);
const plan = createUnrepairedPlan({ walls: [first, second] });

it('lets a deletion win over an upsert of the same entity', () => {
  const changes = createChangeSet({ walls: [{ ...first, x1: 5 }], deletedIds: [first.id] });
  expect(applyChangeSet(plan, changes).walls).toEqual({ [second.id]: second });
});

it('returns the plan itself when no change applies to it', () => {
  expect(applyChangeSet(plan, createChangeSet({ deletedIds: ['unknown'] }))).toBe(plan);
});

it('lists added, changed and deleted entities in a difference', () => {
  const walls = [{ ...first, lockedLength: { side: 'left', lengthCm: 400 } }, third];
  expect(diffPlans(plan, createUnrepairedPlan({ walls }))).toEqual(
    createChangeSet({ walls, deletedIds: [second.id] }),
  );
});

it('does not count a new timestamp as a change', () => {
  expect(
    isChangeSetEmpty(diffPlans(plan, createUnrepairedPlan({ walls: [{ ...first, updatedAt: 9 }, second] }))),
  ).toBe(true);
});
