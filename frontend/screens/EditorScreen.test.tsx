import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  getCanvasProps,
  openFromList,
  pressControls,
  pressKeys,
  renderEditor,
} from '@/dev/testing/renderEditor';
import { EMPTY_PLAN } from '@/domain/plan';

const SELECT_HINT = 'Tap a wall, a floor or a length to change it';

afterEach(() => jest.restoreAllMocks());

test('an empty plan starts with the Wall tool and says what to do', async () => {
  await renderEditor({ plan: EMPTY_PLAN });

  expect(getCanvasProps().tool).toEqual({ name: 'wall', wallKind: 'wall' });
  expect(screen.getByText('Draw your first room')).toBeOnTheScreen();
});

test('a tool keeps its options while another is used', async () => {
  await renderEditor();
  await pressControls('Door', 'Sliding', 'Window', 'Door');

  expect(getCanvasProps().tool).toEqual({ name: 'door', style: 'sliding' });
});

test('the Paint tool takes a floor colour and material', async () => {
  await renderEditor();
  await pressControls('Paint', 'More colours', 'Floors', 'Teak', 'Planks');

  expect(getCanvasProps().tool).toEqual({ name: 'paint', color: '#B07E4A', floorMaterial: 'planks' });
});

test('a hint is shown until its tool has been used', async () => {
  await renderEditor();
  expect(screen.getByText(SELECT_HINT)).toBeOnTheScreen();
  const [roomId] = Object.keys(getCanvasProps().plan.rooms);
  await act(async () => getCanvasProps().onSelect({ type: 'room', roomId }));
  await pressControls('Close');

  expect(screen.queryByText(SELECT_HINT)).toBeNull();
});

test('a used colour is stored for the account', async () => {
  const { storage, user } = await renderEditor();
  await pressControls('Paint', 'Clay');

  expect(await storage.getItem(`account/${user.id}/editor`)).toContain('#DCA47F');
});

test('the selection stack selects the chosen row', async () => {
  await renderEditor();
  const { plan } = getCanvasProps();
  const floor = { type: 'room', roomId: Object.keys(plan.rooms)[0] } as const;
  act(() =>
    getCanvasProps().onAmbiguousTap(
      [{ type: 'wall', wallId: Object.keys(plan.walls)[0], side: 'right' }, floor],
      { x: 0, y: 0 },
    ),
  );
  expect(screen.getByText('Two things are under your finger')).toBeOnTheScreen();
  await pressControls('Study floor');

  expect(getCanvasProps().selection).toEqual(floor);
});

test('a refused gesture says why', async () => {
  await renderEditor();
  act(() => void getCanvasProps().onEdit({ status: 'refused', reason: 'wall_too_long' }));

  expect(screen.getByText('A wall can be up to 50.00 m long.')).toBeOnTheScreen();
});

test('undo and redo step through an edit', async () => {
  await renderEditor();
  await openFromList('Study floor');
  await pressControls('Tiles', 'Undo');
  expect(screen.getByRole('radio', { name: 'Tiles' })).not.toBeChecked();
  await pressControls('Redo');

  expect(screen.getByRole('radio', { name: 'Tiles' })).toBeChecked();
});

test('switching units changes the labels and not the plan', async () => {
  await renderEditor();
  const { plan } = getCanvasProps();
  await pressControls('More', 'Feet and inches');

  expect(screen.getByTestId('sync-badge')).toHaveTextContent(/129\.2 ft²/);
  expect(getCanvasProps().plan).toBe(plan);
});

test('the menu sets the height of all walls', async () => {
  await renderEditor();
  await pressControls('More', 'Wall height');
  await pressKeys(...'265', 'submit');

  expect(Object.values(getCanvasProps().plan.walls).map((wall) => wall.heightCm)).toEqual([
    265, 265, 265, 265,
  ]);
});

test('the menu renames the plan', async () => {
  const { api, planId } = await renderEditor();
  await pressControls('More', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Plan name'), 'Oak Lane');
  await pressControls('Save');

  expect(api.getPlan(planId).name).toBe('Oak Lane');
});

test('the summary gives the area to paint for each colour', async () => {
  await renderEditor();
  await openFromList('Top wall');
  await pressControls('Sage', 'More', 'Summary');

  expect(screen.getByText('Sage')).toBeOnTheScreen();
  expect(screen.getByText('10.00 m²')).toBeOnTheScreen();
});

test('a read-only plan leads to the Paywall', async () => {
  const { getCurrentRoute } = await renderEditor({ readOnly: true });
  await pressControls('Upgrade');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'read_only_plan' } });
});

test('a read-only plan shows a wall’s sizes and no way to change them', async () => {
  await renderEditor({ readOnly: true });
  await openFromList('Top wall');

  expect(screen.getByLabelText('Length, 4.00 m')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Length|Delete|Undo|More colours)/ })).toBeNull();
});

test('a plan that fails to load opens after "Try again"', async () => {
  const { api } = await renderEditor({
    prepareServices: (services) =>
      services.api.failRequests('GET /plans/{plan_id}', 'network_error', Infinity),
  });
  api.failRequests('GET /plans/{plan_id}', 'network_error', 0);
  await pressControls('Try again');

  expect(await screen.findByTestId('plan-canvas')).toBeOnTheScreen();
});

test('a server error says that nothing was lost, and the back button leads to the plans', async () => {
  const { getCurrentRoute } = await renderEditor({
    prepareServices: ({ api }) => api.failRequests('GET /plans/{plan_id}', 'internal_error', Infinity),
  });

  expect(await screen.findByText('We couldn’t open this plan')).toBeOnTheScreen();
  expect(screen.getByText('Nothing has been lost. Please try again.')).toBeOnTheScreen();
  expect(screen.queryByTestId('plan-canvas')).toBeNull();
  await pressControls('Back');

  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('a deleted plan leads to Recently deleted', async () => {
  const { getCurrentRoute } = await renderEditor({
    prepareServices: ({ api }, planId) => api.updateSummary(planId, { deletedAt: new Date().toISOString() }),
  });
  await pressControls('Open Recently deleted');

  expect(getCurrentRoute()?.name).toBe('RecentlyDeleted');
});

if (Platform.OS === 'android') {
  test('the back button closes the top sheet before it leaves the editor', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { getCurrentRoute } = await renderEditor();
    await pressControls('More', 'Summary');
    act(() => void addListener.mock.lastCall?.[1]());

    expect(screen.getByText('Measuring tape')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Editor');
  });

  test('the editor leaves the back button to a screen above it', async () => {
    const removeListener = jest.fn();
    const { pushRoute } = await renderEditor();
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove: removeListener });
    await pressControls('More');
    expect(removeListener).not.toHaveBeenCalled();
    await pushRoute('ProductPicker');

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
}
