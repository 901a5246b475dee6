import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '@/dev/testing/createTestServices';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { addTestDoor, createRoomPlan } from '@/domain/tools/testing/plans';

import { PlanCanvas, type PlanCanvasHandle, type PlanCanvasProps } from '.';

const mockPlanViewRender = jest.fn();
jest.mock('@/components/editor/viewport/PlanView', () => {
  const { memo } = jest.requireActual('react');
  const { PlanView } = jest.requireActual('@/components/editor/viewport/PlanView');
  return {
    PlanView: memo((props: object) => {
      mockPlanViewRender();
      return <PlanView {...props} />;
    }),
  };
});

const FRAME_MS = 17;
const wallTool = { name: 'wall', wallKind: 'wall' } as const;
/** On the fitted 400 × 300 cm room. */
const FLOOR = { x: 195, y: 440 };
const RIGHT_WALL = { x: 348, y: 380 };

type Finger = { x: number; y: number };

afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Sends a touch event as a phone does: a lifted finger is still in `allTouches`. */
function sendTouches(
  callback: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled',
  ...fingers: Finger[]
) {
  const { handlers } = getByGestureTestId('plan-canvas-gesture') as unknown as {
    handlers: Record<string, (...parameters: unknown[]) => void>;
  };
  const touches = fingers.map((finger, id) => ({ id, ...finger }));
  const stateManager = { activate: jest.fn(), end: jest.fn(), fail: jest.fn() };
  act(() => handlers[callback]({ allTouches: touches, changedTouches: touches }, stateManager));
  advanceTime(FRAME_MS);
}

function startDrag(from: Finger, ...steps: Finger[]) {
  sendTouches('onTouchesDown', from);
  steps.forEach((step) => sendTouches('onTouchesMove', step));
}

function drag(from: Finger, ...steps: Finger[]) {
  startDrag(from, ...steps);
  sendTouches('onTouchesUp', steps.at(-1) ?? from);
}

async function renderCanvas(overrides: Partial<PlanCanvasProps> = {}) {
  const ref = createRef<PlanCanvasHandle>();
  const onRender = jest.fn();
  const testServices = createTestServices();
  const playTick = jest.spyOn(testServices.services.haptics, 'playTick');
  const callbacks = {
    onEdit: jest.fn(() => true),
    onSelect: jest.fn(),
    onAmbiguousTap: jest.fn(),
    onLengthPress: jest.fn(),
    onWallDrawn: jest.fn(),
    onDragStateChange: jest.fn(),
  };
  await renderWithProviders(
    <Profiler id="canvas" onRender={onRender}>
      <PlanCanvas
        ref={ref}
        plan={createRoomPlan()}
        units="metric"
        tool={{ name: 'select' }}
        selection={null}
        isReadOnly={false}
        insets={{ top: 100, bottom: 100 }}
        {...callbacks}
        {...overrides}
      />
    </Profiler>,
    { testServices, route: null },
  );
  jest.useFakeTimers();
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  advanceTime(1000);
  onRender.mockClear();
  return { ...callbacks, onRender, playTick, getViewCenter: () => ref.current!.getViewCenter() };
}

it('opens with the plan in the middle', async () => {
  const { getViewCenter } = await renderCanvas();
  expect(getViewCenter()).toEqual({ x: expect.closeTo(200), y: expect.closeTo(150) });
});

it('pans and pinches without a React render', async () => {
  const { onRender, getViewCenter } = await renderCanvas();
  drag(FLOOR, { x: 150, y: 440 }, { x: 100, y: 440 });
  sendTouches('onTouchesDown', { x: 100, y: 300 }, { x: 200, y: 300 });
  sendTouches('onTouchesMove', { x: 50, y: 300 }, { x: 250, y: 300 });
  expect(getViewCenter().x).toBeGreaterThan(250);
  expect(onRender).not.toHaveBeenCalled();
});

it('glides on after a flick', async () => {
  const { getViewCenter } = await renderCanvas();
  drag(FLOOR, { x: 170, y: 440 }, { x: 140, y: 440 }, { x: 110, y: 440 });
  const releaseX = getViewCenter().x;
  advanceTime(500);
  expect(getViewCenter().x).toBeGreaterThan(releaseX + 50);
});

it('selects nothing with the touch that stops a glide', async () => {
  const { onSelect } = await renderCanvas();
  drag(FLOOR, { x: 170, y: 440 }, { x: 140, y: 440 }, { x: 110, y: 440 });
  drag(FLOOR);
  expect(onSelect).not.toHaveBeenCalled();
});

it('selects the tapped wall', async () => {
  const { onSelect } = await renderCanvas();
  drag(RIGHT_WALL);
  expect(onSelect).toHaveBeenCalledWith({ type: 'wall', wallId: 'right', side: 'right' });
});

it('shows the loupe, the live length and the hint while a wall is drawn, and ticks on a snap', async () => {
  const { playTick } = await renderCanvas({ tool: wallTool });
  startDrag({ x: 100, y: 650 }, { x: 250, y: 655 });
  expect(screen.getByTestId('loupe', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByTestId('live-length', { includeHiddenElements: true })).toHaveTextContent(
    /^\d\.\d\d m · 0°$/,
  );
  expect(screen.getByText('Hold a second finger to turn snapping off')).toBeOnTheScreen();
  expect(playTick).toHaveBeenCalledTimes(1);
});

it('reports one edit, the drawn wall and the end of the drag on release', async () => {
  const { onEdit, onWallDrawn, onDragStateChange } = await renderCanvas({ tool: wallTool });
  drag({ x: 100, y: 650 }, { x: 180, y: 650 }, { x: 250, y: 650 });
  expect(onEdit).toHaveBeenCalledTimes(1);
  expect(onWallDrawn).toHaveBeenCalledTimes(1);
  expect(onDragStateChange.mock.calls).toEqual([[true], [false]]);
});

it('makes no edit when the system cancels the touch', async () => {
  const { onEdit } = await renderCanvas({ tool: wallTool });
  startDrag({ x: 100, y: 650 }, { x: 250, y: 650 });
  sendTouches('onTouchesCancelled', { x: 250, y: 650 });
  expect(onEdit).not.toHaveBeenCalled();
  expect(screen.queryByTestId('loupe', { includeHiddenElements: true })).toBeNull();
});

it('does not render the plan again on the frames of a drag', async () => {
  await renderCanvas();
  startDrag(RIGHT_WALL, { x: 320, y: 380 });
  mockPlanViewRender.mockClear();
  [300, 280, 260].forEach((x) => sendTouches('onTouchesMove', { x, y: 380 }));
  expect(screen.getAllByTestId('live-length', { includeHiddenElements: true })).toHaveLength(2);
  expect(mockPlanViewRender).not.toHaveBeenCalled();
});

it('says why a drag has stopped', async () => {
  await renderCanvas({ plan: addTestDoor(createRoomPlan()) });
  startDrag(RIGHT_WALL, { x: 150, y: 380 });
  expect(screen.getByText(/A door or window is in the way/)).toBeOnTheScreen();
});

it('scrolls while the finger rests at the edge, and stops when it lifts', async () => {
  const { getViewCenter } = await renderCanvas({ tool: wallTool });
  startDrag({ x: 100, y: 650 }, { x: 388, y: 650 });
  advanceTime(500);
  sendTouches('onTouchesUp', { x: 388, y: 650 });
  const releaseX = getViewCenter().x;
  advanceTime(500);
  expect(releaseX).toBeGreaterThan(300);
  expect(getViewCenter().x).toBe(releaseX);
});
