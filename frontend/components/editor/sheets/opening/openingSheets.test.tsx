import { act, screen } from '@testing-library/react-native';

import {
  getCanvasProps,
  openFromList,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { addOpening as addOpeningToWall } from '@/domain/edits';

const getOpenings = () => Object.values(getCanvasProps().plan.openings);

async function addOpening(label: 'Door' | 'Window') {
  await renderEditor();
  await openFromList('Top wall');
  await pressControls('Add', label);
}

test('a door placed on the canvas is selected and leaves the tools in view', async () => {
  await renderEditor();
  const { plan, onEdit, onSelect } = getCanvasProps();
  const result = addOpeningToWall(plan, {
    wallId: Object.keys(plan.walls)[0],
    side: 'right',
    type: 'door',
    style: 'single',
    units: 'metric',
  });
  const selection = {
    type: 'opening',
    openingId: result.status === 'applied' ? result.openingId : '',
  } as const;
  await act(async () => {
    onEdit(result);
    onSelect(selection);
  });

  expect(getCanvasProps().selection).toEqual(selection);
  expect(screen.getByLabelText('Edit door')).toBeOnTheScreen();
});

test('a door takes a style', async () => {
  await addOpening('Door');
  await pressControls('Sliding');

  expect(getOpenings()).toMatchObject([{ type: 'door', style: 'sliding' }]);
});

test.each([
  ['Flip hinge', 'hingeSide', 'swingDirection'],
  ['Flip swing', 'swingDirection', 'hingeSide'],
] as const)('"%s" changes %s and leaves %s', async (label, changedField, unchangedField) => {
  await addOpening('Door');
  const [door] = getOpenings();
  await pressControls(label);

  expect(getOpenings()[0][changedField]).not.toBe(door[changedField]);
  expect(getOpenings()[0][unchangedField]).toBe(door[unchangedField]);
});

test('a typed corner distance moves the door', async () => {
  await addOpening('Door');
  await pressControls('From right corner');
  await pressKeys(...'18', 'submit');

  expect(screen.getByLabelText('From left corner, 3.00 m')).toBeOnTheScreen();
});

test('a window takes a sill height', async () => {
  await addOpening('Window');
  await pressControls('Sill');
  await pressKeys(...'65', 'submit');

  expect(getOpenings()).toMatchObject([{ type: 'window', sillCm: 65 }]);
});

test('a door taller than its wall is refused with the limit', async () => {
  await addOpening('Door');
  await pressControls('Height');
  await pressKeys(...'260', 'submit');

  expect(screen.getByText('Enter at most 2.50 m.')).toBeOnTheScreen();
});

test('a duplicate becomes the selection', async () => {
  await addOpening('Door');
  const [door] = getOpenings();
  await pressControls('Duplicate');

  expect(getCanvasProps().selection).toEqual({
    type: 'opening',
    openingId: getOpenings().find(({ id }) => id !== door.id)?.id,
  });
});

test('deleting a door closes its sheet', async () => {
  await addOpening('Door');
  await pressControls('Delete');

  expect(getOpenings()).toEqual([]);
  expect(screen.queryByTestId('editor-sheet')).toBeNull();
});

test('a wall with a door says why it cannot become a railing', async () => {
  await addOpening('Door');
  await openFromList('Top wall');
  await pressControls('Type', 'Railing');

  expect(screen.getByText(/^A door or window is in the way/)).toBeOnTheScreen();
});
