import { act, screen } from '@testing-library/react-native';

import {
  getCanvasProps,
  openFromList,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { commitDraft, draftAddWall } from '@/domain/edits';
import { createPlanFromWalls, EMPTY_PLAN, getPlanGeometry, getRoomAreas } from '@/domain/plan';

const getWalls = () => Object.values(getCanvasProps().plan.walls);
const getAreasCm2 = () =>
  getRoomAreas(getCanvasProps().plan).map(({ floorAreaCm2 }) => Math.round(floorAreaCm2));
const createSingleWallPlan = (lengthCm: number) =>
  createPlanFromWalls([{ x1: 0, y1: 0, x2: lengthCm, y2: 0, thicknessCm: 10 }]);

function tapLengthLabel() {
  act(() => getCanvasProps().onLengthPress({ type: 'wallFace', wallId: getWalls()[0].id, side: 'left' }));
}

async function drawWall() {
  const end = { x: 250, y: 0 };
  const draft = draftAddWall(EMPTY_PLAN, { start: { x: 0, y: 0 }, end, kind: 'wall' });
  const { onEdit, onWallDrawn } = getCanvasProps();
  await act(async () => {
    onEdit(commitDraft(EMPTY_PLAN, draft));
    onWallDrawn({ wallId: draft.changes.walls[0].id, end });
  });
}

test('typing 510 gives 510 and the neighbouring walls stay attached', async () => {
  await renderEditor();
  await openFromList('Top wall');
  await pressControls('Length');
  await pressKeys(...'510', 'submit');

  expect(getAreasCm2()).toEqual([510 * 300]);
  expect(getPlanGeometry(getCanvasProps().plan).junctions).toHaveLength(4);
});

test.each(['Set length', 'Close'])(
  'an imperial length left unedited with "%s" changes nothing',
  async (label) => {
    await renderEditor({ plan: createSingleWallPlan(333.3), units: 'imperial' });
    const { plan } = getCanvasProps();
    tapLengthLabel();
    expect(screen.getByTestId('keypad-readout')).toHaveTextContent(`10' 11¼"`);
    await pressControls(label);

    expect(getCanvasProps().plan).toBe(plan);
    expect(screen.queryByTestId('keypad-readout')).toBeNull();
  },
);

test('feet, inches and a fraction are shown as read and then stored', async () => {
  await renderEditor({ plan: createSingleWallPlan(300), units: 'imperial' });
  tapLengthLabel();
  await pressKeys('1', '2', 'ft', '6', '½');
  expect(screen.getByText(`in = 12' 6½"`)).toBeOnTheScreen();
  await pressKeys('submit');

  expect(getWalls()[0].x2 - getWalls()[0].x1).toBeCloseTo(382.27, 3);
});

test('the chosen end moves and the other stays', async () => {
  await renderEditor({ plan: createSingleWallPlan(300) });
  tapLengthLabel();
  await pressControls('Move left end');
  await pressKeys(...'400', 'submit');

  expect(getWalls()).toMatchObject([{ x1: -100, x2: 300 }]);
});

test('a length out of range names the limit, and a unit key corrects it', async () => {
  await renderEditor({ plan: createSingleWallPlan(300) });
  tapLengthLabel();
  await pressKeys('4', 'submit');
  expect(screen.getByText('Enter at least 10 cm.')).toBeOnTheScreen();
  await pressKeys('m', 'submit');

  expect(getWalls()[0].x2 - getWalls()[0].x1).toBe(400);
});

test.each([
  ['Keep it square', 420 * 300],
  ['Keep both lengths', 410 * 300],
])('a length that contradicts a typed one asks, and "%s" decides', async (answer, expectedAreaCm2) => {
  await renderEditor();
  await openFromList('Bottom wall');
  await pressControls('Length');
  await pressKeys(...'420', 'submit');
  expect(getAreasCm2()).toEqual([400 * 300]);
  await pressControls(answer);

  expect(getAreasCm2()[0] / expectedAreaCm2).toBeCloseTo(1, 2);
});

test('walls typed one after another close into a room', async () => {
  await renderEditor({ plan: EMPTY_PLAN });
  await drawWall();
  await pressControls('Type length');
  await pressKeys(...'400');
  await pressControls('Set and add the next wall');
  await pressKeys(...'300', 'submit', ...'400', 'submit');
  await pressControls('Close room');

  expect(getAreasCm2()).toEqual([120_000]);
  expect(screen.queryByTestId('editor-sheet')).toBeNull();
});

test('the next wall keeps turning the way the last one did', async () => {
  await renderEditor({ plan: EMPTY_PLAN });
  await drawWall();
  await pressControls('Next wall', 'Up');
  await pressKeys(...'300', 'submit');

  expect(screen.getByRole('radio', { name: 'Left', checked: true })).toBeOnTheScreen();
});

test('undo while typing walls resumes from the wall before', async () => {
  await renderEditor({ plan: EMPTY_PLAN });
  await drawWall();
  await pressControls('Next wall');
  await pressKeys(...'300', 'submit');
  await pressControls('Undo');

  expect(getWalls()).toHaveLength(1);
  expect(screen.getByText('Next wall, going down')).toBeOnTheScreen();
});
