import { addTestItems, createTestItem, TEST_PRODUCT_INDEX as products } from '@/dev/testing/itemFixtures';
import { isPointInFootprint } from '@/domain/items';
import { createOffice } from '@/domain/templates/office';
import { createRoomPlan } from '@/domain/tools/testing/plans';
import type { PlacedItem, Plan } from '@/types/plan';

import {
  drawItemWarnings,
  drawPlan,
  getContentBounds,
  groupShapeRuns,
  layoutLabels,
  type DrawPlanOptions,
} from '.';

const RED = '#CC3333';
const GREEN = '#33CC33';
const BLUE = '#3333CC';
const room = createRoomPlan();

function listItemColors(items: PlacedItem[], options: DrawPlanOptions = { products }): string[] {
  return drawPlan(addTestItems(room, ...items), options)
    .map(({ color }) => color)
    .filter((color) => [RED, GREEN, BLUE].includes(color));
}

const diningSet = [
  createTestItem('table', 200, 150, { color: BLUE }),
  createTestItem('chair', 200, 110, { color: GREEN }),
  createTestItem('rug', 200, 150, { color: RED }),
];

it.each([
  ['known', { products }],
  ['unknown', {}],
])('paints a rug, a tucked chair and then the table when their products are %s', (_, options) => {
  expect(listItemColors(diningSet, options)).toEqual([RED, GREEN, BLUE]);
});

it('merges items of one colour that do not overlap into one path', () => {
  const chairs = [60, 160, 260].map((x) => createTestItem('chair', x, 100, { id: `chair${x}`, color: RED }));
  expect(listItemColors(chairs)).toEqual([RED]);
});

it('puts the outlines of stacked items in one run, in painting order', () => {
  const shapes = drawPlan(addTestItems(room, ...diningSet), { products });
  const runs = groupShapeRuns(shapes);
  expect(runs.filter(({ stroke }) => stroke)).toHaveLength(1);
  expect(runs.flatMap((run) => run.shapes)).toEqual(shapes);
});

it('leaves out a hidden item', () => {
  expect(listItemColors(diningSet, { products, hiddenIds: ['chair'] })).toEqual([RED, BLUE]);
});

it('scales and turns the symbol of the item’s variant', () => {
  const sofa = createTestItem('sofa', 0, 0, {
    variant: 'chaise',
    widthCm: 200,
    depthCm: 100,
    rotationDeg: 90,
    color: RED,
  });
  const shape = drawPlan(addTestItems(room, sofa), { products }).find(({ color }) => color === RED);
  expect(shape?.path).toBe('M50 -100L50 100L0 100L0 -20L-50 -20L-50 -100Z');
});

it('replaces a footprint with the symbol once the product is known', () => {
  const plan = addTestItems(room, createTestItem('table', 200, 150, { color: RED }));
  drawPlan(plan);
  expect(drawPlan(plan, { products }).find(({ color }) => color === RED)?.path).toBe(
    'M130 110L270 110L270 190L130 190Z',
  );
});

it('lets a base cabinet show through the wall cabinet above it', () => {
  const plan = addTestItems(room, createTestItem('wallCabinet', 100, 22.5, { color: RED }));
  expect(drawPlan(plan, { products }).find(({ color }) => color === RED)?.opacity).toBeLessThan(0.6);
});

it('stops marking an overlap while one of its items is dragged', () => {
  const plan = addTestItems(room, createTestItem('table', 200, 150), createTestItem('cabinet', 200, 150));
  expect(drawItemWarnings(plan, products)).not.toEqual([]);
  expect(drawItemWarnings(plan, products, ['cabinet'])).toEqual([]);
});

it('moves a room’s label off the furniture', () => {
  const table = createTestItem('table', 200, 150);
  const label = layoutLabels(addTestItems(room, table), { units: 'metric' }).find(
    ({ type }) => type === 'room',
  );
  expect(label && isPointInFootprint(table, label.anchor, -20)).toBe(false);
});

it('hides no room label of the office template by moving it', () => {
  const plan = createOffice();
  const countLabels = (items: Plan['items']): number =>
    layoutLabels({ ...plan, items }, { units: 'metric' }).filter(
      ({ type, minScale }) => type === 'room' && minScale <= 0.26,
    ).length;
  expect(countLabels(plan.items)).toBeGreaterThanOrEqual(countLabels({}));
});

it('labels the clearances of the selected item, except at a wall that it touches', () => {
  const plan = addTestItems(room, createTestItem('sofa', 185, 50));
  const texts = layoutLabels(plan, { units: 'metric', selection: { type: 'item', itemId: 'sofa' } }).flatMap(
    (label) => (label.type === 'clearance' ? [label.text] : []),
  );
  expect(texts).toEqual(['2.00 m', '80 cm', '1.10 m']);
});

it('includes an item outside the walls in the bounds of the content', () => {
  expect(getContentBounds(addTestItems(room, createTestItem('table', 600, 150)))?.maxX).toBe(670);
});
