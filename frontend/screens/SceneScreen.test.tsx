import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createProduct } from '@/dev/inMemoryApi/catalog';
import { createTestGlb } from '@/dev/testing/createTestGlb';
import { createTestServices } from '@/dev/testing/createTestServices';
import { glUsage } from '@/dev/testing/glStandIn';
import { createStudyPlan, pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { addItem, EMPTY_PRODUCT_INDEX, getDefaultItemCenter } from '@/domain/items';
import { EMPTY_PLAN } from '@/domain/plan';
import type { Tier } from '@/types/billing';
import type { Plan } from '@/types/plan';

import { EditorScreen } from './EditorScreen';
import { SceneScreen } from './SceneScreen';

const SOFA = createProduct();
const LOAD_OPTIONS = { timeout: 10_000 };
const SIZE = { width: 390, height: 844 };

function createFurnishedPlan(): Plan {
  const plan = createStudyPlan();
  const result = addItem(plan, { product: SOFA, center: getDefaultItemCenter(plan) }, EMPTY_PRODUCT_INDEX);
  if (result.status === 'refused') throw new Error(`addItem was refused: ${result.reason}`);
  return result.plan;
}

async function renderRoute(name: 'Scene' | 'Editor', plan: Plan, tier: Tier = 'starter') {
  const testServices = createTestServices({ tier });
  testServices.api.catalog.addProduct(SOFA);
  testServices.api.catalog.models.delete(SOFA.modelKey);
  const planId = testServices.api.addPlan(testServices.user.id, { name: 'Maple Street', content: plan });
  return renderWithProviders(name === 'Scene' ? <SceneScreen /> : <EditorScreen />, {
    testServices,
    route: { name, params: { planId } },
  });
}

async function layOutSurface(): Promise<void> {
  const event = { nativeEvent: { layout: SIZE } };
  await act(async () => {
    fireEvent(screen.getByTestId('scene-workspace'), 'layout', event);
    screen.getByTestId('gl-surface').props.onLayout(event);
  });
}

beforeEach(() => Object.assign(glUsage, { frameCount: 0, isSupported: true }));

it('opens the floor colour when the floor is tapped', async () => {
  await renderRoute('Scene', createStudyPlan());
  await layOutSurface();
  await waitFor(() => expect(glUsage.frameCount).toBeGreaterThan(0), LOAD_OPTIONS);
  await act(async () => fireGestureHandler(getByGestureTestId('scene-tap'), [{ x: 200, y: 460 }]));
  expect(screen.getByText('Floor colour')).toBeOnTheScreen();
});

it('shows the joystick and the map in walk mode', async () => {
  await renderRoute('Scene', createStudyPlan());
  await pressControls('Walk');
  expect(screen.getByTestId('joystick')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Map of the plan/)).toBeOnTheScreen();
});

it('offers to load a failed model again', async () => {
  const { api } = await renderRoute('Scene', createFurnishedPlan());
  await screen.findByText(/One piece didn’t load/, {}, LOAD_OPTIONS);
  api.catalog.models.set(SOFA.modelKey, createTestGlb());
  await pressControls('Try again');
  await waitFor(() => expect(screen.queryByText(/didn’t load|Loading furniture/)).toBeNull(), LOAD_OPTIONS);
});

it('leads from an empty plan to the editor', async () => {
  const { getCurrentRoute } = await renderRoute('Scene', EMPTY_PLAN);
  await pressControls('Draw a room');
  expect(getCurrentRoute()?.name).toBe('Editor');
});

it('says so when the device has no GL', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  glUsage.isSupported = false;
  await renderRoute('Scene', createStudyPlan());
  await layOutSurface();
  expect(screen.getByText('3D isn’t available')).toBeOnTheScreen();
  logError.mockRestore();
});

it.each(['3D', 'Show a 3D preview'])('opens the Paywall from %s on the free tier', async (label) => {
  const { getCurrentRoute } = await renderRoute('Editor', createStudyPlan(), 'free');
  await pressControls(label);
  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'scene' } });
});

it('keeps the inset over the editor until it is closed', async () => {
  await renderRoute('Editor', createStudyPlan());
  await pressControls('Show a 3D preview');
  expect(screen.getByTestId('scene-inset')).toBeOnTheScreen();
  await pressControls('Close the 3D preview');
  expect(screen.queryByTestId('scene-inset')).toBeNull();
});
