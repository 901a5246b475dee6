import { fireEvent, screen } from '@testing-library/react-native';

import {
  getCanvasProps,
  openFromList,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { EMPTY_PLAN, getRoomAreas } from '@/domain/plan';

const getRooms = () => Object.values(getCanvasProps().plan.rooms);

function getAreaByLabel() {
  const { plan } = getCanvasProps();
  return Object.fromEntries(
    getRoomAreas(plan).map(({ roomId, floorAreaCm2 }) => [
      plan.rooms[roomId].label,
      Math.round(floorAreaCm2),
    ]),
  );
}

async function openStudy() {
  await renderEditor();
  await openFromList('Study floor');
}

test('a room shows its area and perimeter', async () => {
  await openStudy();

  expect(screen.getByLabelText('Floor area, 12.00 m²')).toBeOnTheScreen();
  expect(screen.getByLabelText('Perimeter, 14.00 m')).toBeOnTheScreen();
});

test('a floor takes a colour and a material', async () => {
  await openStudy();
  await pressControls('Walnut', 'Tiles');

  expect(getRooms()).toMatchObject([{ floorColor: '#6F4E37', floorMaterial: 'tiles' }]);
});

test('a suggestion names the room in one tap', async () => {
  await openStudy();
  await pressControls('Rename', 'Kitchen');

  expect(getRooms()).toMatchObject([{ label: 'Kitchen' }]);
});

test('a typed name is kept when the sheet is closed without saving', async () => {
  await openStudy();
  await pressControls('Rename');
  fireEvent.changeText(screen.getByLabelText('Room name'), ' Music\nroom ');
  await pressControls('Close');

  expect(getRooms()).toMatchObject([{ label: 'Music room' }]);
});

test('an outdoor room is listed apart in the summary', async () => {
  await openStudy();
  await pressControls('Type', 'Outdoor', 'More', 'Summary');

  expect(screen.getByLabelText('Indoor floor, 0.00 m²')).toBeOnTheScreen();
  expect(screen.getByLabelText('Outdoor, 12.00 m²')).toBeOnTheScreen();
});

test('an L-shaped room is added by its four sizes', async () => {
  await renderEditor({ plan: EMPTY_PLAN });
  await pressControls('Type a room’s sizes', 'L shape');
  await pressKeys(...'500', 'submit', ...'400', 'submit', ...'200', 'submit', ...'100', 'submit');
  await pressControls('Hall');

  expect(getAreaByLabel()).toEqual({ Hall: 500 * 400 - 200 * 100 });
});

test('a cut-out larger than the room is refused', async () => {
  await renderEditor({ plan: EMPTY_PLAN });
  await pressControls('Type a room’s sizes', 'L shape');
  await pressKeys('submit', 'submit', ...'900', 'submit', 'submit');

  expect(screen.getByText('The cut-out must be smaller than the room.')).toBeOnTheScreen();
  expect(getRooms()).toEqual([]);
});

async function previewKitchen() {
  await openStudy();
  await pressControls('Add room');
  await pressKeys(...'250', 'submit', ...'300', 'submit');
  await pressControls('Kitchen');
}

test('a room added beside another shares its wall', async () => {
  await previewKitchen();
  await pressControls('Add room');

  expect(getAreaByLabel()).toEqual({ Study: 120_000, Kitchen: 75_000 });
  expect(Object.keys(getCanvasProps().plan.walls)).toHaveLength(7);
});

test('a previewed room is discarded when its sheet is closed', async () => {
  await previewKitchen();
  expect(getRooms()).toHaveLength(2);
  await pressControls('Close');

  expect(getAreaByLabel()).toEqual({ Study: 120_000 });
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a chimney breast takes its typed size from the floor', async () => {
  await renderEditor();
  await openFromList('Top wall');
  await pressControls('Add', 'Chimney breast or pillar');
  await pressKeys(...'100', 'submit', ...'40', 'submit');

  expect(getAreaByLabel().Study).toBe(120_000 - 100 * 40);
});

test('deleting a room removes its walls', async () => {
  await openStudy();
  await pressControls('Delete');

  expect(getCanvasProps().plan.walls).toEqual({});
});
