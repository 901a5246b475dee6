import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJob } from '@/dev/inMemoryApi';
import { createRendering } from '@/dev/inMemoryApi/renderings';
import { pressControls } from '@/dev/testing/renderEditor';
import { createStudioServices } from '@/dev/testing/renderingFixtures';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { refreshJob } from '@/store/jobs';
import { selectReplica } from '@/store/plans';

import { RenderThreadScreen } from './RenderThreadScreen';

const FIRST = createRendering({ id: 'first' });

async function renderThread(testServices) {
  const route = { name: 'RenderThread', params: { threadId: 'thread' } };
  const result = await renderWithProviders(<RenderThreadScreen />, { testServices, route });
  await act(async () => undefined);
  return result;
}

it('says what was applied and what was not understood', async () => {
  const answer = { ...FIRST.answer, unknownPhrases: ['a unicorn'] };
  await renderThread(createStudioServices([{ ...FIRST, answer }]));
  expect(screen.getByLabelText('Applied: Sage walls')).toBeOnTheScreen();
  expect(screen.getByText('Not understood: “a unicorn”.')).toBeOnTheScreen();
});

it('shows the preview and the progress, then the picture', async () => {
  const testServices = createStudioServices([{ ...FIRST, status: 'processing' }]);
  const job = createJob({ id: 'first', kind: 'render', status: 'processing', stage: 'rendering' });
  testServices.api.jobs.byId.set('first', { ...job, progress: 0.4, previewKey: 'preview' });
  const { store } = await renderThread(testServices);
  expect(screen.getByLabelText('Rough preview')).toBeOnTheScreen();
  expect(screen.getByText('40%')).toBeOnTheScreen();

  testServices.api.jobs.byId.set('first', { ...job, status: 'done' });
  testServices.thread.renderings = [FIRST];
  await act(() => store.dispatch(refreshJob('first')));
  expect(await screen.findByLabelText('Open picture 1')).toBeOnTheScreen();
});

it('sends a suggestion from the camera of the last picture', async () => {
  const testServices = createStudioServices([FIRST]);
  await renderThread(testServices);
  await pressControls('Warmer', 'Send');
  expect(testServices.listRenderInputs()).toMatchObject([
    { threadId: 'thread', prompt: 'Warmer', scene: FIRST.view },
  ]);
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
});

it('renders a moved camera with no words', async () => {
  const testServices = createStudioServices([FIRST]);
  await renderThread(testServices);
  expect(screen.getByLabelText('Send')).toBeDisabled();
  await pressControls('Move the camera', 'From above', 'Use this view', 'Send');
  expect(testServices.listRenderInputs()).toMatchObject([{ prompt: '', scene: { isCutaway: true } }]);
});

it('keeps the reply when the queue is full', async () => {
  const testServices = createStudioServices([FIRST]);
  testServices.api.failRequests('POST /ai/jobs', 'queue_full');
  await renderThread(testServices);
  fireEvent.changeText(screen.getByLabelText('Reply'), 'no rug');
  await pressControls('Send');
  expect(screen.getByText(/very busy.*No credit was used/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('no rug');
});

it('shows the refund of a failed job, and tries again from the view before its move', async () => {
  const view = { ...FIRST.view, camera: { ...FIRST.view.camera, yaw: 330 } };
  const failed = { ...FIRST, prompt: 'turn left', view, status: 'failed', errorCode: 'timed_out' };
  const testServices = createStudioServices([failed]);
  await renderThread(testServices);
  expect(screen.getByText('It took too long. Your credit has been refunded.')).toBeOnTheScreen();
  await pressControls('Try again for 1 credit');
  expect(testServices.listRenderInputs()).toMatchObject([
    { prompt: 'turn left', scene: FIRST.requestedView },
  ]);
});

it('applies the colours as one edit that one undo reverts', async () => {
  const testServices = createStudioServices([FIRST]);
  const { store } = await renderThread(testServices);
  const countSageWalls = () =>
    Object.values(selectReplica(store.getState(), testServices.thread.planId).plan.walls).filter(
      ({ colorLeft, colorRight }) => [colorLeft, colorRight].includes('#8FA88F'),
    ).length;
  await pressControls('Apply these colours to my plan', 'The whole plan');
  expect(countSageWalls()).toBe(4);
  await act(async () => fireEvent.press(screen.getByText('Undo')));
  expect(countSageWalls()).toBe(0);
});

it('asks before a typed reply is lost', async () => {
  const { getCurrentRoute } = await renderThread(createStudioServices([FIRST]));
  fireEvent.changeText(screen.getByLabelText('Reply'), 'no rug');
  await pressControls('Back', 'Keep writing');
  expect(getCurrentRoute()?.name).toBe('RenderThread');
});

it('says so when the thread is gone', async () => {
  await renderThread(createStudioServices([]));
  expect(screen.getByText('This was deleted')).toBeOnTheScreen();
});
