import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RouteError } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createStudyPlan, pressControls } from '@/dev/testing/renderEditor';
import { createStudioServices } from '@/dev/testing/renderingFixtures';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { drawThumbnail, toScreenPoint } from '@/domain/drawing';
import { EMPTY_PLAN, getPointOnWall } from '@/domain/plan';

import { StudioScreen } from './StudioScreen';

const MAP_SIZE = { width: 300, height: 200 };

function renderStudio(testServices, params = { planId: testServices.thread.planId }) {
  return renderWithProviders(<StudioScreen />, { testServices, route: { name: 'Studio', params } });
}

it('renders the suggested view with the card, the time and the typed words', async () => {
  const testServices = createStudioServices();
  const { getCurrentRoute } = await renderStudio(testServices, {});
  await pressControls('Maple Street', 'Next', 'Coastal', 'Evening');
  fireEvent.changeText(screen.getByLabelText('Describe the look'), 'sage walls');
  await pressControls('Generate');

  const [input] = testServices.listRenderInputs();
  expect(input).toMatchObject({
    prompt: 'Coastal, Evening, sage walls',
    title: 'Study',
    scene: { isCutaway: false },
  });
  expect(getCurrentRoute()).toMatchObject({ name: 'RenderThread', params: { threadId: input.threadId } });
});

it('renders a cutaway from above', async () => {
  const testServices = createStudioServices();
  await renderStudio(testServices);
  await pressControls('From above', 'Next', 'Generate');
  expect(testServices.listRenderInputs()).toMatchObject([
    { title: 'From above', scene: { isCutaway: true } },
  ]);
});

it('does not go on while the camera is inside a wall', async () => {
  const plan = createStudyPlan();
  await renderStudio(createStudioServices([], { plan }));
  fireEvent(screen.getByTestId('camera-map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  const wallPoint = getPointOnWall(Object.values(plan.walls)[0], 100);
  const touch = toScreenPoint(drawThumbnail(plan, MAP_SIZE).transform, wallPoint);
  await act(async () => undefined);
  await act(async () => fireGestureHandler(getByGestureTestId('camera-map'), [touch]));
  expect(screen.getByText('The camera is inside a wall.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next')).toBeDisabled();

  await pressControls('Move it clear');
  expect(screen.getByLabelText('Next')).toBeEnabled();
});

it('keeps a prompt that was not understood, and suggests others', async () => {
  const testServices = createStudioServices();
  testServices.api.setHandlers({
    'POST /ai/jobs': () => {
      const answer = { applied: [], notes: [], unknownPhrases: ['blorp'] };
      throw new RouteError('nothing_to_render', { answer, suggestions: ['Sage walls'] });
    },
  });
  await renderStudio(testServices);
  await pressControls('Next');
  fireEvent.changeText(screen.getByLabelText('Describe the look'), 'blorp');
  await pressControls('Generate');
  expect(screen.getByText(/Not understood: “blorp”\. No credit was used/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Describe the look')).toHaveDisplayValue('blorp');
  expect(screen.getByLabelText('Sage walls')).toBeOnTheScreen();
});

it('opens the Paywall with no credits', async () => {
  const testServices = createStudioServices([], { tier: 'starter' });
  const { getCurrentRoute } = await renderStudio(testServices);
  await pressControls('Next', 'Generate');
  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'credits' } });
  expect(testServices.listRenderInputs()).toEqual([]);
});

it('leads from an empty plan to the editor', async () => {
  const { getCurrentRoute } = await renderStudio(createStudioServices([], { plan: EMPTY_PLAN }));
  await pressControls('Draw a room');
  expect(getCurrentRoute()?.name).toBe('Editor');
});

it('leads to a new plan when there is none', async () => {
  const { getCurrentRoute } = await renderStudio(createTestServices({ tier: 'plus' }), {});
  await pressControls('Start a plan');
  expect(getCurrentRoute()?.name).toBe('NewPlan');
});
