import { screen } from '@testing-library/react-native';

import { createJob } from '@/dev/inMemoryApi';
import { createObjectServices, createUserObject, OBJECT_PRODUCT } from '@/dev/testing/objectFixtures';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { ObjectsScreen } from './ObjectsScreen';

const READY_LABEL = 'My chair, 45 × 50 × 85 cm';

function renderObjects(testServices, params = {}) {
  return renderWithProviders(<ObjectsScreen />, { testServices, route: { name: 'Objects', params } });
}

test('each object shows its state', async () => {
  const testServices = createObjectServices([
    createUserObject({ id: 'queued', status: 'queued' }),
    createUserObject({ id: 'running', status: 'processing' }),
    createUserObject({ id: 'failed', status: 'failed', errorCode: 'no_object_found' }),
    createUserObject(),
  ]);
  const { byId } = testServices.api.jobs;
  byId.set('queued', createJob({ id: 'queued', kind: 'photo_3d' }));
  byId.set('running', createJob({ id: 'running', kind: 'photo_3d', status: 'processing', stage: 'fitting' }));
  await renderObjects(testServices);
  for (const text of [
    'Waiting for its turn',
    'Building its shape',
    'No piece found. Credit returned.',
    '45 × 50 × 85 cm',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a plan that is waiting for a piece gets the tapped object', async () => {
  const { getCurrentRoute } = await renderObjects(createObjectServices([createUserObject()]), {
    originRouteName: 'Editor',
  });
  await pressControls(READY_LABEL);
  expect(getCurrentRoute()).toMatchObject({
    name: 'Editor',
    params: { pickedProduct: { product: OBJECT_PRODUCT, position: 'viewCenter' } },
  });
});

test.each([
  ['plus', 'PhotoTo3d'],
  ['free', 'Paywall'],
])('the empty list of %s leads to %s', async (tier, routeName) => {
  const { getCurrentRoute } = await renderObjects(createObjectServices([], tier));
  expect(screen.getByText('Your own furniture, in 3D')).toBeOnTheScreen();
  await pressControls('New object from a photo');
  expect(getCurrentRoute()?.name).toBe(routeName);
});

test('an offline launch shows the last list and offers no new object', async () => {
  const testServices = createObjectServices([createUserObject()]);
  await renderObjects(testServices);
  screen.unmount();
  testServices.setConnected(false);
  await renderObjects(testServices);
  expect(screen.getByLabelText(READY_LABEL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New object from a photo' })).toBeDisabled();
});

test('a list that failed to load can be loaded again', async () => {
  const testServices = createObjectServices([createUserObject()]);
  testServices.api.failRequests('GET /objects', 'internal_error', 2);
  await renderObjects(testServices);
  await pressControls('Try again');
  expect(screen.getByLabelText(READY_LABEL)).toBeOnTheScreen();
});
