import { addTestItems, createTestItem } from '@/dev/testing/itemFixtures';
import { getPlanGeometry, repairPlan } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem, Plan } from '@/types/plan';

import { recordConflict } from './conflict';
import { describeConflict } from './describeConflict';
import { mergePlans } from './mergePlans';
import { revertStep } from './revertStep';
import { createEdit, createRoomPlan, editPlan, RED, requireApplied, storeEdit } from './testing/fixtures';

const sofa = createTestItem('sofa', 200, 150, { updatedAt: 1 });
const ancestor = addTestItems(createRoomPlan(), sofa);

function editSofa(plan: Plan, fields: Partial<PlacedItem>, timeMs: number): Plan {
  return editPlan(plan, { items: [{ ...plan.items.sofa, ...fields }] }, timeMs);
}

describe('a merge', () => {
  it('keeps the later edit of an item', () => {
    const merged = mergePlans({
      ancestor,
      local: editSofa(ancestor, { x: 250 }, 20),
      remote: editSofa(ancestor, { x: 300 }, 10),
    });
    expect(merged.items.sofa.x).toBe(250);
  });

  it('lets the deletion of an item win over a later edit', () => {
    const remote = editPlan(ancestor, { deletedIds: ['sofa'] }, 10);
    expect(mergePlans({ ancestor, local: editSofa(ancestor, { x: 250 }, 20), remote }).items).toEqual({});
  });

  it('says what happened to the items', () => {
    const chairs = ['a', 'b'].map((id) => createTestItem('chair', 400, 300, { id }));
    const remote = editPlan(editSofa(ancestor, { rotationDeg: 90 }, 10), { items: chairs }, 11);
    const input = { ancestor, local: ancestor, remote };
    const conflict = recordConflict(null, { ...input, merged: mergePlans(input) }, [
      { displayName: 'Sam', isCaller: false },
    ]);
    expect(describeConflict(conflict)).toContain('Sam added 2 items and turned an item.');
  });
});

it('repairs a plan over the item limit by dropping the item edited last', () => {
  const chairs = Array.from({ length: LIMITS.maxItemCount }, (_, index) =>
    createTestItem('chair', index, 0, { id: `chair${index}` }),
  );
  const { items } = repairPlan(addTestItems(ancestor, ...chairs));
  expect(Object.keys(items)).toEqual(chairs.map(({ id }) => id));
});

describe('undo', () => {
  const move = storeEdit(ancestor, createEdit(ancestor, { items: [{ ...sofa, x: 300 }] }), 10);

  it('of a move keeps a colour set elsewhere since', () => {
    const { plan } = requireApplied(revertStep(editSofa(move.plan, { color: RED }, 20), move.step));
    expect(plan.items.sofa).toMatchObject({ x: 200, color: RED });
  });

  it('of a move keeps the derived geometry of the walls', () => {
    expect(getPlanGeometry(requireApplied(revertStep(move.plan, move.step)).plan)).toBe(
      getPlanGeometry(ancestor),
    );
  });

  it('of a deletion restores the item', () => {
    const deletion = storeEdit(ancestor, createEdit(ancestor, { deletedIds: ['sofa'] }), 10);
    expect(revertStep(deletion.plan, deletion.step)?.changes).toMatchObject({
      items: [sofa],
      restoredIds: ['sofa'],
    });
  });
});
