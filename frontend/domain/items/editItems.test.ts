import {
  addTestItems,
  createTestItem,
  TEST_PRODUCT_INDEX as products,
  TEST_PRODUCTS,
  type TestProductId,
} from '@/dev/testing/itemFixtures';
import { assertApplied, getEditedPlan } from '@/domain/edits/testing/planFixtures';
import { EMPTY_PLAN, getPlanGeometry } from '@/domain/plan';
import { createRoomPlan } from '@/domain/tools/testing/plans';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem, Plan } from '@/types/plan';

import {
  addItem,
  deleteItem,
  duplicateItem,
  getDefaultItemCenter,
  setItemVariant,
  updateItem,
  type ItemFields,
} from '.';

/** Its faces are at x 5 and 395, and y 5 and 295. */
const room = createRoomPlan();
const table = createTestItem('table', 200, 150);
const lamp = createTestItem('lamp', 240, 150, { elevationCm: 75 });

function addProduct(plan: Plan, productId: TestProductId, x: number, y: number): PlacedItem {
  const result = assertApplied(
    addItem(plan, { product: TEST_PRODUCTS[productId], center: { x, y } }, products),
  );
  return result.plan.items[result.itemId];
}

function changeItem(items: PlacedItem[], fields: Partial<ItemFields>): Plan['items'] {
  return getEditedPlan(updateItem(addTestItems(room, ...items), { itemId: items[0].id, ...fields }, products))
    .items;
}

function copyItem(...items: PlacedItem[]): PlacedItem {
  const result = assertApplied(
    duplicateItem(addTestItems(room, ...items), { itemId: items[0].id }, products),
  );
  return result.plan.items[result.itemId];
}

describe('addItem', () => {
  it('puts a floor product at the centre, in its size and first colour', () => {
    expect(addProduct(room, 'sofa', 200, 150)).toMatchObject({
      x: 200,
      y: 150,
      widthCm: 200,
      elevationCm: 0,
      color: '#8FAE8B',
    });
  });

  it('hangs a wall product on the nearest wall, facing the room, at its height', () => {
    expect(addProduct(room, 'picture', 330, 150)).toMatchObject({
      x: 393.5,
      y: 150,
      rotationDeg: 90,
      elevationCm: 110,
    });
  });

  it('keeps a wall product clear of the corner', () => {
    expect(addProduct(room, 'picture', 20, 10)).toMatchObject({ x: 35, y: 6.5 });
  });

  it('leaves a wall product at the centre of a plan with no wall', () => {
    expect(addProduct(EMPTY_PLAN, 'picture', 20, 10)).toMatchObject({ x: 20, y: 10, elevationCm: 110 });
  });

  it('hangs a ceiling product from the ceiling of its room', () => {
    const tallRoom = { ...room, walls: { ...room.walls, top: { ...room.walls.top, heightCm: 320 } } };
    expect(addProduct(tallRoom, 'pendant', 200, 150).elevationCm).toBe(240);
  });

  it('stands a lamp on the table, not on the chair tucked under it', () => {
    const plan = addTestItems(room, table, createTestItem('chair', 200, 110));
    expect(addProduct(plan, 'lamp', 200, 125).elevationCm).toBe(75);
  });

  it('offsets a second identical item so that both show', () => {
    expect(addProduct(addTestItems(room, table), 'table', 200, 150)).toMatchObject({ x: 220, y: 170 });
  });

  it('keeps the walls and their derived geometry', () => {
    const center = { x: 200, y: 150 };
    const plan = getEditedPlan(addItem(room, { product: TEST_PRODUCTS.sofa, center }, products));
    expect(getPlanGeometry(plan)).toBe(getPlanGeometry(room));
  });

  it('is refused at the item limit', () => {
    const items = Array.from({ length: LIMITS.maxItemCount }, (_, index) =>
      createTestItem('chair', index * 50, 900, { id: `chair${index}` }),
    );
    const result = addItem(
      addTestItems(room, ...items),
      { product: TEST_PRODUCTS.sofa, center: { x: 0, y: 0 } },
      products,
    );
    expect(result).toEqual({ status: 'refused', reason: 'too_many_items' });
  });
});

it('chooses the middle of the room as the default centre', () => {
  const { x, y } = getDefaultItemCenter(room);
  expect([Math.round(x), Math.round(y)]).toEqual([200, 150]);
});

describe('updateItem', () => {
  it('resizes a free-standing item about its centre', () => {
    expect(changeItem([table], { widthCm: 200 }).table).toMatchObject({ x: 200, y: 150, widthCm: 200 });
  });

  it('grows an item in a corner away from both walls', () => {
    const { sofa } = changeItem([createTestItem('sofa', 105, 50)], { widthCm: 220, depthCm: 100 });
    expect(sofa).toMatchObject({ x: 115, y: 55 });
  });

  it.each([
    [1, 5],
    [4000, 1000],
  ])('brings a width of %d cm to %d cm', (widthCm, expectedCm) => {
    expect(changeItem([table], { widthCm }).table.widthCm).toBe(expectedCm);
  });

  it('lets a rug stay thinner than the least size', () => {
    expect(changeItem([createTestItem('rug', 200, 150)], { heightCm: 0 }).rug.heightCm).toBe(1.2);
  });

  it('keeps the size of a product that is not resizable', () => {
    expect(changeItem([createTestItem('cabinet', 200, 150)], { widthCm: 80 }).cabinet.widthCm).toBe(60);
  });

  it('keeps a pendant at the ceiling when it gets longer', () => {
    const pendant = createTestItem('pendant', 200, 150, { elevationCm: 170 });
    expect(changeItem([pendant], { heightCm: 100 }).pendant.elevationCm).toBe(150);
  });

  it('lifts a lamp with its table', () => {
    expect(changeItem([table, lamp], { heightCm: 90 }).lamp.elevationCm).toBe(90);
  });

  it('turns a lamp with its table', () => {
    expect(changeItem([table, lamp], { rotationDeg: 450 }).lamp).toMatchObject({
      x: 200,
      y: 190,
      rotationDeg: 90,
    });
  });
});

it('gives an item the size of its new variant, with its back still on the wall', () => {
  const plan = addTestItems(room, createTestItem('sofa', 200, 50));
  const { sofa } = getEditedPlan(setItemVariant(plan, { itemId: 'sofa', variant: 'chaise' }, products)).items;
  expect(sofa).toMatchObject({ variant: 'chaise', widthCm: 240, depthCm: 160, y: 85 });
});

it('drops a lamp to the floor when its table is deleted', () => {
  const { items } = getEditedPlan(deleteItem(addTestItems(room, table, lamp), { itemId: 'table' }, products));
  expect(items).toEqual({ lamp: { ...lamp, elevationCm: 0 } });
});

describe('duplicateItem', () => {
  it('puts an unlocked copy of a cabinet right beside it', () => {
    expect(copyItem(createTestItem('cabinet', 100, 35, { locked: true }))).toMatchObject({
      x: 160,
      y: 35,
      locked: false,
    });
  });

  it('takes the other side when a wall is in the way', () => {
    expect(copyItem(createTestItem('cabinet', 365, 35))).toMatchObject({ x: 305, y: 35 });
  });
});
