import { createProduct } from '@/dev/inMemoryApi/catalog';
import { createItem, findRoomAt, getPlanGeometry } from '@/domain/plan';
import { createDividedPlan } from '@/domain/scene/testing/plans';

import { applyPictureColors } from './applyColors';

const SAGE = '#8FA88F';
const NAVY = '#2D3E58';
const SOFA = createProduct({ category: 'sofas' });
const PRODUCTS = new Map([[SOFA.id, { product: SOFA, symbols: {} }]]);
const COLORS = {
  wallColor: SAGE,
  floor: { color: '#ECEAE6', material: 'marble' },
  itemColors: { sofas: NAVY },
};

function createFurnishedPlan() {
  const size = { widthCm: 100, depthCm: 60, heightCm: 80 };
  const items = [50, 200].map((y) =>
    createItem({ id: `sofa-${y}`, productId: SOFA.id, x: 200, y, color: '#FFFFFF', ...size }),
  );
  return { ...createDividedPlan(), items: Object.fromEntries(items.map((item) => [item.id, item])) };
}

/** The room, or `null` for the outside, of each wall side that has `color`. */
function listRoomsOfColor(plan, color) {
  const roomIds = [...getPlanGeometry(plan).walls].flatMap(([wallId, { left, right }]) => [
    ...(plan.walls[wallId].colorLeft === color ? [left.roomId] : []),
    ...(plan.walls[wallId].colorRight === color ? [right.roomId] : []),
  ]);
  return [...new Set(roomIds)].sort();
}

it('colours every room and item, and not the outside', () => {
  const { plan } = applyPictureColors(createFurnishedPlan(), PRODUCTS, COLORS, null);
  expect(listRoomsOfColor(plan, SAGE)).toEqual(Object.keys(plan.rooms).sort());
  expect(Object.values(plan.items).map(({ color }) => color)).toEqual([NAVY, NAVY]);
});

it('colours one room and leaves its neighbour', () => {
  const original = createFurnishedPlan();
  const roomId = findRoomAt(original, { x: 200, y: 200 }).id;
  const { plan, changes } = applyPictureColors(original, PRODUCTS, COLORS, roomId);
  expect(listRoomsOfColor(plan, SAGE)).toEqual([roomId]);
  expect(changes.rooms).toMatchObject([{ id: roomId, floorColor: '#ECEAE6', floorMaterial: 'tiles' }]);
  expect(changes.items).toMatchObject([{ id: 'sofa-200' }]);
});

it('leaves what the picture did not colour', () => {
  const colors = { wallColor: SAGE, floor: {}, itemColors: {} };
  const { changes } = applyPictureColors(createFurnishedPlan(), PRODUCTS, colors, null);
  expect([...changes.rooms, ...changes.items]).toEqual([]);
});
