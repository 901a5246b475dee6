import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBillingStatus, createJob } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createFinishedImport, PHOTO_PLAN_RESULT } from '@/dev/testing/photoFixtures';
import { getCanvasProps, pressControls, pressKeys, renderEditor } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createTracedPlan } from '@/domain/edits';

import { PhotoToPlanScreen } from './PhotoToPlanScreen';
import { PlansScreen } from './PlansScreen';

function renderFlow(testServices = createTestServices({ tier: 'plus' }), params = undefined) {
  return renderWithProviders(<PhotoToPlanScreen />, { testServices, route: { name: 'PhotoToPlan', params } });
}

function renderJob(job, testServices = createTestServices({ tier: 'plus' })) {
  testServices.api.jobs.byId.set(job.id, job);
  return renderFlow(testServices, { jobId: job.id });
}

async function reachConfirmation() {
  await pressControls('Choose a photo', 'Next', 'Next');
  await pressKeys('4', 'm', 'submit');
}

const getStartRequests = (api) =>
  api.requests.filter(({ route }) => route === 'POST /ai/jobs').map(({ body }) => body);

describe('the steps', () => {
  test('the job gets the uploaded photo, the moved corner and the typed length', async () => {
    const { api } = await renderFlow();
    await pressControls('Take a photo');
    fireEvent(screen.getByTestId('photo-stage'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 500 } },
    });
    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });
    await pressControls('Next', 'Next');
    await pressKeys('4', 'm', 'submit');
    await pressControls('Create plan');
    const [{ input }] = getStartRequests(api);
    expect(input).toMatchObject({ photoKey: 'upload-1', markedWall: { lengthCm: 400 } });
    expect(input.corners[0]).toEqual({ x: 0.02, y: 0 });
  });

  test('a refused camera explains and opens the settings', async () => {
    const testServices = createTestServices({ tier: 'plus' });
    testServices.services.camera.getPermission = async () => 'blocked';
    const openSettings = jest.spyOn(testServices.services.linking, 'openSettings');
    await renderFlow(testServices);
    await pressControls('Take a photo', 'Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('a file that cannot be decoded is explained', async () => {
    const testServices = createTestServices({ tier: 'plus' });
    jest.spyOn(testServices.services.photos, 'convertPhoto').mockRejectedValue(new Error('Not an image'));
    await renderFlow(testServices);
    await pressControls('Choose a photo');
    expect(screen.getByText('We couldn’t open that file')).toBeOnTheScreen();
  });

  test('offline, the button is disabled with the reason', async () => {
    const { setConnected } = await renderFlow();
    await reachConfirmation();
    await act(async () => setConnected(false));
    expect(screen.getByRole('button', { name: 'Create plan' })).toBeDisabled();
    expect(screen.getByText('You’re offline. AI needs a connection.')).toBeOnTheScreen();
  });

  test('a refused upload starts no job', async () => {
    const { api } = await renderFlow();
    await reachConfirmation();
    api.failRequests('POST /media', 'file_too_large');
    await pressControls('Create plan');
    expect(screen.getByText(/too large.*No credit was used/)).toBeOnTheScreen();
    expect(getStartRequests(api)).toEqual([]);
  });

  test('a start that is tried again keeps its id', async () => {
    const { api } = await renderFlow();
    await reachConfirmation();
    api.failRequests('POST /ai/jobs', 'network_error');
    await pressControls('Create plan', 'Create plan');
    const [first, second] = getStartRequests(api);
    expect(second).toEqual(first);
  });

  test.each([
    ['insufficient_credits', 'credits'],
    ['plan_limit_reached', 'plan_limit'],
  ])('%s opens the Paywall', async (code, reason) => {
    const { api, getCurrentRoute } = await renderFlow();
    await reachConfirmation();
    api.failRequests('POST /ai/jobs', code);
    await pressControls('Create plan');
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason } });
  });
});

describe('the job', () => {
  test('shows the stage that the server reports', async () => {
    await renderJob(createJob({ id: 'job', kind: 'photo_plan', status: 'processing', stage: 'detecting' }));
    expect(screen.getByLabelText('Finding walls, doors and windows, in progress')).toBeOnTheScreen();
  });

  test('opens its plan when it is done', async () => {
    const { getCurrentRoute } = await renderJob(createFinishedImport('job'));
    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Editor', params: { planId: 'job' } }),
    );
  });

  test('a failure is explained, acknowledged and can be tried again', async () => {
    const { api } = await renderJob(
      createJob({ id: 'job', kind: 'photo_plan', status: 'failed', errorCode: 'no_plan_found' }),
    );
    expect(screen.getByText('No plan found, try a straighter, brighter photo')).toBeOnTheScreen();
    await pressControls('Try another photo');
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
    expect(api.jobs.acknowledgedIds).toContain('job');
  });

  test('at the plan limit the result waits', async () => {
    const testServices = createTestServices({ tier: 'free' });
    testServices.api.addPlan(testServices.user.id);
    await renderJob(createFinishedImport('job'), testServices);
    expect(await screen.findByText(/at your plan limit/)).toBeOnTheScreen();
  });
});

describe('My Plans', () => {
  test.each([
    ['free', 5, 'photo_plan'],
    ['starter', 0, 'photo_plan'],
    ['starter', 5, 'plan_limit'],
  ])('%s with %d pack credits at the plan limit meets the Paywall for %s', async (tier, balance, reason) => {
    const testServices = createTestServices();
    testServices.api.billing.status = createBillingStatus(tier, {
      credits: { balance, monthly: 0, pack: balance },
    });
    const { status } = testServices.api.billing;
    status.capabilities = { ...status.capabilities, planLimit: 1 };
    testServices.api.addPlan(testServices.user.id);
    const { getCurrentRoute } = await renderWithProviders(<PlansScreen />, { testServices });
    await pressControls('Photo to plan');
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason } });
  });

  test('an unclaimed result is listed', async () => {
    const testServices = createTestServices({ tier: 'plus' });
    testServices.api.jobs.byId.set('job', createFinishedImport('job'));
    const { getCurrentRoute } = await renderWithProviders(<PlansScreen />, { testServices });
    await pressControls('Your plan is ready');
    expect(getCurrentRoute()).toMatchObject({ name: 'PhotoToPlan', params: { jobId: 'job' } });
  });
});

describe('the editor', () => {
  async function renderTracedPlan() {
    await renderEditor({
      plan: createTracedPlan(PHOTO_PLAN_RESULT, 'metric'),
      prepareServices: ({ api }, planId) => api.jobs.byId.set(planId, createFinishedImport(planId)),
    });
    await screen.findByTestId('tracing-image');
  }

  test('the photo can be hidden', async () => {
    await renderTracedPlan();
    await pressControls('Hide the photo');
    expect(screen.queryByTestId('tracing-image')).toBeNull();
  });

  test('a rescale and its undo take the photo along', async () => {
    await renderTracedPlan();
    await pressControls('More', 'Rescale the plan');
    await pressKeys('8', 'm', 'submit');
    expect(getCanvasProps().tracing.widthCm).toBeCloseTo(2000);
    await pressControls('Undo');
    expect(getCanvasProps().tracing.widthCm).toBeCloseTo(1000);
  });
});
