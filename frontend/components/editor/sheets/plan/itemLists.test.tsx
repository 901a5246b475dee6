import { act, screen, within } from '@testing-library/react-native';

import { addTestItems, createTestItem, TEST_PRODUCTS } from '@/dev/testing/itemFixtures';
import { getCanvasProps, openFromList, pressControls, renderEditor } from '@/dev/testing/renderEditor';
import { updateRoom } from '@/domain/edits';
import { getEditedPlan } from '@/domain/edits/testing/planFixtures';
import { createRoomPlan } from '@/domain/tools/testing/plans';
import type { PlacedItem } from '@/types/plan';

const table = createTestItem('table', 200, 150);

async function renderFurnishedStudy(items: PlacedItem[], readOnly = false): Promise<void> {
  const room = createRoomPlan();
  const study = getEditedPlan(updateRoom(room, { roomId: Object.keys(room.rooms)[0], label: 'Study' }));
  await renderEditor({
    plan: addTestItems(study, ...items),
    readOnly,
    prepareServices: ({ api }) =>
      Object.values(TEST_PRODUCTS).forEach((product) => api.catalog.addProduct(product)),
  });
}

test('the selection stack names each item with its size, and selects the chosen one', async () => {
  await renderFurnishedStudy([table, createTestItem('rug', 200, 150)]);
  const candidates = ['table', 'rug'].map((itemId) => ({ type: 'item', itemId }) as const);
  act(() => getCanvasProps().onAmbiguousTap(candidates, { x: 200, y: 150 }));
  expect(await screen.findByLabelText('Dining table, 140 × 80 × 75 cm')).toBeOnTheScreen();
  await pressControls('Wool rug');

  expect(getCanvasProps().selection).toEqual({ type: 'item', itemId: 'rug' });
});

test('the list of a room tells a screen reader of an overlap', async () => {
  await renderFurnishedStudy([table, createTestItem('cabinet', 200, 150)]);
  await pressControls('More', 'Rooms and walls', 'Study');

  expect(await screen.findByLabelText(/^Base cabinet, .* Overlaps Dining table$/)).toBeOnTheScreen();
});

test('a selected item shows its clearances and a rotation handle', async () => {
  await renderFurnishedStudy([table]);
  await openFromList('Dining table');

  expect(within(screen.getByTestId('clearance-label-left')).getByText('1.25 m')).toBeOnTheScreen();
  expect(screen.getByTestId('rotation-handle')).toBeOnTheScreen();
});

test.each([
  ['the item is locked', { ...table, locked: true }, false],
  ['the plan is read-only', table, true],
])('there is no rotation handle when %s', async (_, item, readOnly) => {
  await renderFurnishedStudy([item], readOnly);
  await openFromList('Dining table');

  expect(screen.getByTestId('clearance-label-left')).toBeOnTheScreen();
  expect(screen.queryByTestId('rotation-handle')).toBeNull();
});
