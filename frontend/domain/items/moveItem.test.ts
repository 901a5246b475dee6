import fc from 'fast-check';

import {
  addTestItems,
  createTestItem,
  TEST_PRODUCT_INDEX as products,
  TEST_PRODUCTS,
  type TestProductId,
} from '@/dev/testing/itemFixtures';
import { applyDraft } from '@/domain/edits/testing/planFixtures';
import { findPlanViolation, repairPlan } from '@/domain/plan';
import { createRoomPlan, createTestPlan } from '@/domain/tools/testing/plans';
import type { PlacedItem, Plan } from '@/types/plan';

import { draftMoveItem, getItemClearances, getItemWarnings } from '.';

/** Its faces are at x 5 and 395, and y 5 and 295. */
const room = createRoomPlan();
const table = createTestItem('table', 200, 150);
const lamp = createTestItem('lamp', 240, 150, { elevationCm: 75 });

/** Moves the first of `items`. */
function moveItem(
  items: PlacedItem[],
  x: number,
  y: number,
  { plan = room, snapDistanceCm = 20 } = {},
): Plan {
  const furnished = addTestItems(plan, ...items);
  return applyDraft(
    furnished,
    draftMoveItem(furnished, { itemId: items[0].id, center: { x, y }, snapDistanceCm }, products),
  );
}

describe('a moved item', () => {
  const sofa = createTestItem('sofa', 200, 150);
  const cabinet = createTestItem('cabinet', 200, 150);

  it('stays where it is dropped in the open', () => {
    expect(moveItem([sofa], 210, 130).items.sofa).toMatchObject({ x: 210, y: 130, rotationDeg: 0 });
  });

  it.each([
    ['top', [200, 65], { x: 200, y: 50, rotationDeg: 0 }],
    ['right', [340, 150], { x: 350, y: 150, rotationDeg: 90 }],
    ['bottom', [200, 280], { x: 200, y: 250, rotationDeg: 180 }],
    ['left', [60, 150], { x: 50, y: 150, rotationDeg: 270 }],
  ])('turns its back onto the %s wall', (_, [x, y], expected) => {
    expect(moveItem([sofa], x, y).items.sofa).toMatchObject(expected);
  });

  it('takes the angle of a slanted wall', () => {
    const plan = moveItem([cabinet], 180, 230, { plan: createTestPlan({ wall: [0, 0, 400, 400] }) });
    expect(plan.items.cabinet.rotationDeg).toBe(45);
  });

  it('slides into a corner without turning to the other wall', () => {
    expect(moveItem([cabinet], 20, 45).items.cabinet).toMatchObject({ x: 35, y: 35, rotationDeg: 0 });
  });

  it('stands side by side with a neighbour along a wall', () => {
    const neighbor = createTestItem('cabinet', 100, 35, { id: 'neighbor' });
    expect(moveItem([cabinet, neighbor], 168, 44).items.cabinet).toMatchObject({ x: 160, y: 35 });
  });

  it('lines its back up with a neighbour in the open', () => {
    const neighbor = createTestItem('cabinet', 100, 150, { id: 'neighbor' });
    expect(moveItem([cabinet, neighbor], 168, 157).items.cabinet).toMatchObject({ x: 160, y: 150 });
  });

  it('does not snap with a snap distance of 0', () => {
    expect(moveItem([sofa], 340, 150, { snapDistanceCm: 0 }).items.sofa).toMatchObject({
      x: 340,
      rotationDeg: 0,
    });
  });

  it('ignores a divider', () => {
    const { walls, ...rest } = createTestPlan({ line: [0, 0, 400, 0] });
    const plan: Plan = { ...rest, walls: { line: { ...walls.line, kind: 'divider' } } };
    expect(moveItem([sofa], 200, 55, { plan }).items.sofa.y).toBe(55);
  });
});

describe('a bed with its side toward a wall', () => {
  const bed = createTestItem('bed', 200, 150);

  it('stands along the wall when it touches it', () => {
    expect(moveItem([bed], 85, 150).items.bed).toMatchObject({ x: 75, rotationDeg: 0 });
  });

  it('turns its head to the wall when it is pushed into it', () => {
    expect(moveItem([bed], 40, 150).items.bed).toMatchObject({ x: 105, rotationDeg: 270 });
  });
});

it('brings a rug up to a wall without turning it', () => {
  expect(moveItem([createTestItem('rug', 200, 150)], 60, 150).items.rug).toMatchObject({
    x: 120,
    rotationDeg: 0,
  });
});

it('lets a chair slide under a table', () => {
  expect(moveItem([createTestItem('chair', 60, 60), table], 200, 92).items.chair.y).toBe(92);
});

it('keeps a picture on a wall from further away than furniture', () => {
  const picture = createTestItem('picture', 200, 6.5);
  expect(moveItem([picture], 250, 80).items.picture).toMatchObject({ x: 250, y: 6.5 });
});

describe('a lamp', () => {
  it('drops to the floor when dragged off its table', () => {
    expect(moveItem([lamp, table], 320, 150).items.lamp.elevationCm).toBe(0);
  });

  it('rises onto a table when dragged over it', () => {
    expect(moveItem([createTestItem('lamp', 320, 150), table], 200, 150).items.lamp.elevationCm).toBe(75);
  });

  it('keeps a height that the user set', () => {
    const raised = createTestItem('lamp', 320, 150, { elevationCm: 120 });
    expect(moveItem([raised], 300, 100).items.lamp.elevationCm).toBe(120);
  });

  it('moves with its table', () => {
    expect(moveItem([table, lamp], 180, 120).items.lamp).toMatchObject({ x: 220, y: 120, elevationCm: 75 });
  });

  it('stays, on the floor, when it is locked and its table moves away', () => {
    const { items } = moveItem([table, { ...lamp, locked: true }], 120, 150);
    expect(items.lamp).toMatchObject({ x: 240, elevationCm: 0 });
  });
});

describe('getItemClearances', () => {
  it('measures from each side of a turned item to the wall face it looks at', () => {
    const clearances = getItemClearances(room, createTestItem('table', 100, 120, { rotationDeg: 90 }));
    const distances = Object.fromEntries(clearances.map(({ side, distanceCm }) => [side, distanceCm]));
    expect(distances).toEqual({ back: 255, front: 55, left: 45, right: 105 });
  });

  it('has none toward the open or through a wall', () => {
    const plan = createTestPlan({ wall: [0, 0, 400, 0] });
    expect(getItemClearances(plan, createTestItem('table', 200, 20))).toEqual([]);
  });
});

describe('any snapped move', () => {
  const moveArbitrary = fc.record({
    productId: fc.constantFrom(...(Object.keys(TEST_PRODUCTS) as TestProductId[])),
    rotationDeg: fc.constantFrom(0, 90, 180, 270),
    x: fc.integer({ min: 6, max: 394 }),
    y: fc.integer({ min: 6, max: 294 }),
  });
  const options = { seed: 6, numRuns: 200 };

  it('leaves a square item inside the room clear of the walls', () => {
    fc.assert(
      fc.property(moveArbitrary, ({ productId, rotationDeg, x, y }) => {
        const plan = moveItem([createTestItem(productId, 200, 150, { rotationDeg })], x, y);
        expect(getItemWarnings(plan, products).size).toBe(0);
      }),
      options,
    );
  });

  it('leaves a plan that is valid and needs no repair', () => {
    fc.assert(
      fc.property(moveArbitrary, ({ productId, rotationDeg, x, y }) => {
        const moved = createTestItem(productId, 200, 150, { id: 'moved', rotationDeg: rotationDeg + 7 });
        const plan = moveItem([moved, table, lamp], x, y);
        expect(findPlanViolation(plan)).toBeNull();
        expect(repairPlan(plan)).toBe(plan);
      }),
      options,
    );
  });
});
