import { fireEvent, screen } from '@testing-library/react-native';

import {
  getCanvasProps,
  openFromList,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { getCornerAngles } from '@/domain/edits';
import { createPlanFromWalls, getPlanGeometry, getRoomAreas } from '@/domain/plan';

const SAGE = '#8FAE8B';

const getWalls = () => Object.values(getCanvasProps().plan.walls);
const countSides = (color: string) =>
  getWalls()
    .flatMap((wall) => [wall.colorLeft, wall.colorRight])
    .filter((value) => value === color).length;

async function openTopWall() {
  await renderEditor();
  await openFromList('Top wall');
}

test('a swatch paints only the side that is shown', async () => {
  await openTopWall();
  await pressControls('Sage');
  expect(countSides(SAGE)).toBe(1);

  await pressControls('Other side');
  expect(screen.getByText('Outside')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Chalk', checked: true })).toBeOnTheScreen();
});

test('choosing the whole room after a colour paints every side in it', async () => {
  await openTopWall();
  await pressControls('More colours', 'Greens', 'Sage', 'Whole room');

  expect(countSides(SAGE)).toBe(4);
  expect(screen.getByText('Sage · Study · 35.00 m² to paint')).toBeOnTheScreen();
});

test('a typed hex code paints the side', async () => {
  await openTopWall();
  await pressControls('More colours', 'Custom');
  fireEvent.changeText(screen.getByLabelText('Hex code'), 'a1b2c3');
  await pressControls('Use this colour');

  expect(countSides('#A1B2C3')).toBe(1);
});

test('an unreadable hex code is explained and paints nothing', async () => {
  await openTopWall();
  await pressControls('More colours', 'Custom');
  fireEvent.changeText(screen.getByLabelText('Hex code'), 'green');
  await pressControls('Use this colour');

  expect(screen.getByText('Use a code like #8FAE8B.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a common thickness applies to all walls and keeps the floor area', async () => {
  await openTopWall();
  await pressControls('Thickness', 'All walls', '25 cm');

  expect(getWalls().map((wall) => wall.thicknessCm)).toEqual([25, 25, 25, 25]);
  expect(getRoomAreas(getCanvasProps().plan)[0].floorAreaCm2).toBeCloseTo(120_000);
});

test('a partition grows to the chosen side', async () => {
  const lines = [
    [0, 0, 600, 0],
    [600, 0, 600, 300],
    [600, 300, 0, 300],
    [0, 300, 0, 0],
    [300, 0, 300, 300],
  ];
  await renderEditor({
    plan: createPlanFromWalls(lines.map(([x1, y1, x2, y2]) => ({ x1, y1, x2, y2, thicknessCm: 10 }))),
  });
  const wallId = getWalls().find((wall) => wall.x1 === 300 && wall.x2 === 300)?.id ?? '';
  fireEvent(screen.getByTestId('plan-canvas'), 'select', { type: 'wall', wallId, side: 'left' });
  await pressControls('Thickness', 'Grow right', '30 cm');

  expect(getCanvasProps().plan.walls[wallId]).toMatchObject({ x1: 310, thicknessCm: 30 });
});

test('a height typed in metres applies to this wall only', async () => {
  await openTopWall();
  await pressControls('Height');
  await pressKeys(...'2.7', 'submit');

  expect(
    getWalls()
      .map((wall) => wall.heightCm)
      .sort(),
  ).toEqual([250, 250, 250, 270]);
});

test('a wall splits at a distance from the chosen end', async () => {
  await openTopWall();
  await pressControls('Split', 'From the right');
  await pressKeys(...'120', 'submit');

  const faces = [...getPlanGeometry(getCanvasProps().plan).walls.values()].flatMap(({ left, right }) => [
    left,
    right,
  ]);
  const topFaces = faces.filter(
    (face) => face.roomId && face.start.y === face.end.y && face.clearLengthCm < 400,
  );
  expect(
    topFaces.sort((a, b) => a.start.x + a.end.x - b.start.x - b.end.x).map((face) => face.clearLengthCm),
  ).toEqual([280, 120]);
});

test('unsplit joins a split wall again', async () => {
  await openTopWall();
  await pressControls('Split');
  await pressKeys('submit');
  expect(getWalls()).toHaveLength(5);
  await pressControls('Unsplit');

  expect(getWalls()).toHaveLength(4);
});

test('a divider offers no paint, thickness or height', async () => {
  await openTopWall();
  await pressControls('Type', 'Divider');

  expect(getWalls().filter((wall) => wall.kind === 'divider')).toHaveLength(1);
  expect(screen.queryByLabelText(/^(Sage|Thickness|Height)/)).toBeNull();
});

test('deleting a wall closes its sheet', async () => {
  await openTopWall();
  await pressControls('Delete');

  expect(getWalls()).toHaveLength(3);
  expect(getCanvasProps().selection).toBeNull();
});

test('a corner takes a typed angle', async () => {
  await renderEditor();
  await openFromList('Top left corner');
  await pressControls('Angle');
  await pressKeys(...'87.5', 'submit');

  const { plan, selection } = getCanvasProps();
  const angles = selection?.type === 'corner' ? getCornerAngles(plan, selection.point) : [];
  expect(angles[0].angleDeg).toBeCloseTo(87.5, 2);
});
