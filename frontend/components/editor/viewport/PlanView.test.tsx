import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { MAX_REGION_LABEL_COUNT } from '@/domain/drawing';
import {
  createSingleRoomPlan,
  createWallRectangle,
  getRoomAt,
  getWallAt,
  withOpening,
  withRoom,
  withWall,
} from '@/domain/drawing/testing/samplePlans';
import { createPlanFromWalls, getPlanGeometry } from '@/domain/plan';

import { DimensionLine, PlanView, ScaleBar, useViewport, type PlanViewHandle, type PlanViewProps } from '.';

const NO_INSETS = { top: 0, bottom: 0 };
const FRAME_DURATION_MS = 17;
const ORIGIN = { x: 0, y: 0 };

const plan = withOpening(withRoom(createSingleRoomPlan(), 200, 150, { label: 'Study' }), 100, 300, {
  id: 'door',
});
const topWallId = getWallAt(plan, 200, 0).id;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number, change?: () => void) {
  act(() => change?.());
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderPlanView(props: Partial<PlanViewProps> = {}) {
  const viewport = renderHook(useViewport).result.current;
  const onRender = jest.fn();
  render(
    <Profiler id="plan" onRender={onRender}>
      <PlanView plan={plan} units="metric" viewport={viewport} selection={null} {...props} />
      <ScaleBar viewport={viewport} units="metric" bottom={0} />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('plan-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  advanceTime(1000);
  return { viewport, onRender };
}

/** Reanimated records animated props on the element that it wraps, not on the native view below it. */
function getPlanGroup() {
  return screen.UNSAFE_getAllByType(G).find((group) => group.props.testID === 'viewport-shapes');
}

function getLabelStyle(testID: string) {
  return getAnimatedStyle(screen.getByTestId(testID));
}

describe('labels', () => {
  test('a room shows its name, its area and its clear lengths', () => {
    renderPlanView();
    expect(screen.getByTestId(`room-label-${getRoomAt(plan, 200, 150).id}`)).toHaveTextContent(
      'Study10.64 m²',
    );
    expect(screen.getAllByText('3.80 m')).toHaveLength(2);
  });

  test('lengths follow the units', () => {
    renderPlanView({ units: 'imperial' });
    expect(screen.getByTestId(`length-label-${topWallId}-right`)).toHaveTextContent(`12' 5½"`);
  });

  test('a locked length has a padlock', () => {
    renderPlanView({ plan: withWall(plan, 200, 0, { lockedLength: { side: 'right', lengthCm: 380 } }) });
    expect(screen.getAllByTestId('lock-mark')).toHaveLength(1);
  });

  test('findLabelAt finds a label at its position on the screen', () => {
    const ref = createRef<PlanViewHandle>();
    const { viewport } = renderPlanView({ ref });
    const { x, y } = viewport.toScreenPoint({ x: 200, y: -10 });
    expect(ref.current?.findLabelAt({ x, y: y - 17 })).toEqual({
      type: 'wallFace',
      wallId: topWallId,
      side: 'right',
    });
  });

  test('a dimension line shows its text', () => {
    const viewport = renderHook(useViewport).result.current;
    render(<DimensionLine viewport={viewport} start={ORIGIN} end={{ x: 223, y: 0 }} text="2.23 m · 90°" />);
    expect(screen.getByText('2.23 m · 90°')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('a selected wall has two handles', () => {
    renderPlanView({ selection: { type: 'wall', wallId: topWallId, side: 'right' } });
    expect(screen.getAllByTestId('selection-handle')).toHaveLength(2);
  });

  test('a selected door shows its distance to each corner', () => {
    renderPlanView({ selection: { type: 'opening', openingId: 'door' } });
    expect(screen.getByTestId('distance-label-start')).toHaveTextContent('2.50 m');
    expect(screen.getByTestId('distance-label-end')).toHaveTextContent('50 cm');
  });

  test('a hidden wall has no handles and no label, even when selected', () => {
    renderPlanView({ selection: { type: 'wall', wallId: topWallId, side: 'right' }, hiddenIds: [topWallId] });
    expect(screen.queryByTestId('selection-handle')).toBeNull();
    expect(screen.queryByTestId(`length-label-${topWallId}-right`)).toBeNull();
  });
});

describe('pan and zoom', () => {
  test('they move the drawing with no React render', () => {
    const { viewport, onRender } = renderPlanView({
      selection: { type: 'wall', wallId: topWallId, side: 'right' },
    });
    onRender.mockClear();

    for (let frame = 0; frame < 20; frame++) {
      advanceTime(FRAME_DURATION_MS, () => {
        viewport.panBy(7, -3);
        viewport.zoomBy(1.1, { x: 100, y: 200 });
      });
    }
    advanceTime(1000);

    const { scale, offsetX, offsetY } = viewport.getTransform();
    expect(scale).toBeGreaterThan(3);
    expect(getPlanGroup()).toHaveAnimatedProps({
      matrix: [scale, 0, 0, scale, offsetX, offsetY],
    });
    expect(onRender).not.toHaveBeenCalled();
  });

  test('a label keeps its size, and hides once its wall is too short for it', () => {
    const { viewport } = renderPlanView();
    const testID = `length-label-${topWallId}-right`;
    const { width, opacity } = getLabelStyle(testID);
    advanceTime(FRAME_DURATION_MS, () => viewport.zoomBy(0.1, ORIGIN));
    expect(opacity).toBe(1);
    expect(getLabelStyle(testID)).toMatchObject({ width, opacity: 0 });
  });

  test('the scale bar steps to a round length', () => {
    const { viewport } = renderPlanView();
    advanceTime(FRAME_DURATION_MS, () => viewport.scale.set(0.1));
    const options = { includeHiddenElements: true };
    expect(screen.getByTestId('scale-bar', options)).toHaveAnimatedStyle({ width: 50 });
    expect(screen.getByTestId('scale-bar-text', options)).toHaveAnimatedProps({ text: '5 m' });
  });

  test('a fit animates until the plan is centred between the insets', () => {
    const { viewport } = renderPlanView();
    const getCenterY = () => viewport.toScreenPoint({ x: 200, y: 150 }).y;
    advanceTime(50, () =>
      viewport.fitBounds(getPlanGeometry(plan).bounds, { insets: { top: 100, bottom: 344 } }),
    );
    expect(getCenterY()).toBeGreaterThan(301);
    advanceTime(1000);
    expect(getCenterY()).toBeCloseTo(300);
  });

  test('a reveal brings a distant target into view', () => {
    const { viewport } = renderPlanView();
    const bounds = { minX: 5000, minY: 0, maxX: 5000, maxY: 0 };
    advanceTime(1000, () => viewport.revealBounds(bounds, { insets: NO_INSETS }));
    expect(viewport.toScreenPoint({ x: 5000, y: 0 }).x).toBeCloseTo(390 - 44);
  });
});

describe('a large plan', () => {
  const largePlan = createPlanFromWalls(
    Array.from({ length: 60 }, (_, index) => createWallRectangle([index * 500, 0], 400, 300)).flat(),
  );
  const distantLabelId = `room-label-${getRoomAt(largePlan, 10200, 150).id}`;

  test('only the labels near the view are mounted', () => {
    renderPlanView({ plan: largePlan });
    const labelCount = screen.getAllByTestId(/^(room|length)-label-/).length;
    expect(labelCount).toBeLessThan(MAX_REGION_LABEL_COUNT);
    expect(screen.queryByTestId(distantLabelId)).toBeNull();
  });

  test('a pan renders nothing until it comes to rest, and then mounts the labels in view', () => {
    const { viewport, onRender } = renderPlanView({ plan: largePlan });
    onRender.mockClear();
    for (let frame = 0; frame < 50; frame++) advanceTime(FRAME_DURATION_MS, () => viewport.panBy(-110, 0));
    expect(onRender).not.toHaveBeenCalled();
    advanceTime(1000);
    expect(screen.getByTestId(distantLabelId)).toBeOnTheScreen();
  });
});
