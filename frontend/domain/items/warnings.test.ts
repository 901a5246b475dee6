import { addTestItems, createTestItem, TEST_PRODUCT_INDEX as products } from '@/dev/testing/itemFixtures';
import { addTestDoor, createRoomPlan } from '@/domain/tools/testing/plans';
import type { PlacedItem, Plan } from '@/types/plan';

import { describeItemWarning, EMPTY_PRODUCT_INDEX, getItemWarnings } from '.';

/** The door is in the top wall from x 100 to 180, hinged at 100, and opens into the room. */
const room = addTestDoor(createRoomPlan());
const table = createTestItem('table', 280, 190);

function describeWarnings(plan: Plan, itemId: string): string[] {
  const warnings = getItemWarnings(plan, products).get(itemId) ?? [];
  return warnings.map((warning) => describeItemWarning(plan, warning, products));
}

const QUIET_CASES: [string, PlacedItem[]][] = [
  ['a rug under a table', [createTestItem('rug', 270, 190), table]],
  ['a chair tucked under a table', [createTestItem('chair', 280, 150), table]],
  ['a lamp on a table', [createTestItem('lamp', 280, 190, { elevationCm: 75 }), table]],
  ['a pendant above a table', [createTestItem('pendant', 280, 190, { elevationCm: 170 }), table]],
  [
    'a wall cabinet above a base cabinet',
    [createTestItem('wallCabinet', 300, 22.5), createTestItem('cabinet', 300, 35)],
  ],
  [
    'cabinets that touch',
    [createTestItem('cabinet', 300, 35), createTestItem('cabinet', 360, 35, { id: 'other' })],
  ],
  [
    'a coffee table in the angle of a chaise sofa',
    [
      createTestItem('coffeeTable', 260, 240),
      createTestItem('sofa', 220, 190, { variant: 'chaise', widthCm: 240, depthCm: 160 }),
    ],
  ],
  [
    'turned chairs whose bounding boxes overlap',
    [
      createTestItem('chair', 200, 200, { rotationDeg: 45 }),
      createTestItem('chair', 240, 240, { id: 'other', rotationDeg: 45 }),
    ],
  ],
  ['a rug in a door’s swing', [createTestItem('rug', 140, 100)]],
  ['a rug through a doorway', [createTestItem('rug', 140, 0, { widthCm: 70 })]],
  ['a light above a door’s swing', [createTestItem('pendant', 130, 40, { heightCm: 30, elevationCm: 220 })]],
  ['a cabinet just beyond the arc of a door', [createTestItem('cabinet', 195, 100)]],
];

it.each(QUIET_CASES)('does not warn of %s', (_, items) => {
  expect(getItemWarnings(addTestItems(room, ...items), products).size).toBe(0);
});

const WARNING_CASES: [string, PlacedItem[], string][] = [
  ['a cabinet in a table', [createTestItem('cabinet', 200, 190), table], 'Overlaps Dining table'],
  [
    'a chair whose back is in the middle of a table',
    [createTestItem('chair', 280, 200), table],
    'Overlaps Dining table',
  ],
  [
    'a sofa in a coffee table',
    [createTestItem('sofa', 200, 150), createTestItem('coffeeTable', 200, 210)],
    'Overlaps Coffee table',
  ],
  ['a chair in a door’s swing', [createTestItem('chair', 130, 50)], 'In the way of a door'],
  ['a cabinet through a wall', [createTestItem('cabinet', 380, 150)], 'Goes through a wall'],
];

it.each(WARNING_CASES)('warns of %s', (_, items, expectedText) => {
  expect(describeWarnings(addTestItems(room, ...items), items[0].id)).toEqual([expectedText]);
});

it('warns on both of two overlapping items', () => {
  const plan = addTestItems(room, createTestItem('cabinet', 200, 190), table);
  expect([...getItemWarnings(plan, products).keys()]).toEqual(['cabinet', 'table']);
});

it('clears the warning of an item when the other one moves away', () => {
  const plan = addTestItems(room, createTestItem('cabinet', 200, 190), table);
  getItemWarnings(plan, products);
  expect(describeWarnings(addTestItems(plan, createTestItem('cabinet', 100, 190)), 'table')).toEqual([]);
});

it('warns once a door is put beside an item', () => {
  const plan = addTestItems(createRoomPlan(), createTestItem('chair', 130, 50));
  getItemWarnings(plan, products);
  expect(describeWarnings(addTestDoor(plan), 'chair')).toEqual(['In the way of a door']);
});

it('does not judge an overlap of unknown products', () => {
  const plan = addTestItems(room, createTestItem('chair', 280, 150), table);
  expect(getItemWarnings(plan, EMPTY_PRODUCT_INDEX).size).toBe(0);
});
