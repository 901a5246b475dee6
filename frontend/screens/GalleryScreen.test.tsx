import { act, screen } from '@testing-library/react-native';

import { createRendering } from '@/dev/inMemoryApi/renderings';
import { createTestStore } from '@/dev/testing/createTestStore';
import { pressControls } from '@/dev/testing/renderEditor';
import { createStudioServices } from '@/dev/testing/renderingFixtures';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { GalleryScreen } from './GalleryScreen';

async function renderGallery(testServices) {
  const result = await renderWithProviders(<GalleryScreen />, { testServices });
  await act(async () => undefined);
  return result;
}

it.each([
  ['done', 'RenderViewer'],
  ['processing', 'RenderThread'],
  ['failed', 'RenderThread'],
])('lists a %s rendering under its plan, and opens it in %s', async (status, routeName) => {
  const { getCurrentRoute } = await renderGallery(
    createStudioServices([createRendering({ id: 'first', status })]),
  );
  expect(screen.getByRole('heading', { name: 'Maple Street' })).toBeOnTheScreen();
  await pressControls('Study');
  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { threadId: 'thread' } });
});

it.each([
  ['plus', 'Studio'],
  ['starter', 'Paywall'],
  ['free', 'Paywall'],
])('leads from the empty gallery of %s to %s', async (tier, routeName) => {
  const { getCurrentRoute } = await renderGallery(createStudioServices([], { tier }));
  await pressControls('New rendering');
  expect(getCurrentRoute()?.name).toBe(routeName);
});

it('opens the studio on the only plan without asking', async () => {
  const testServices = createStudioServices();
  const { getCurrentRoute } = await renderGallery(testServices);
  await pressControls('New rendering');
  expect(getCurrentRoute().params).toEqual({ planId: testServices.thread.planId });
});

it('lists the last known pictures after a restart with no connection', async () => {
  const testServices = createStudioServices([createRendering({ id: 'first', status: 'done' })]);
  await renderGallery(testServices);
  screen.unmount();
  const store = await createTestStore(testServices);
  testServices.setConnected(false);
  await renderWithProviders(<GalleryScreen />, { testServices, store });
  expect(await screen.findByRole('heading', { name: 'Maple Street' })).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const testServices = createStudioServices();
  testServices.api.failRequests('GET /renderings', 'internal_error', 2);
  await renderGallery(testServices);
  await pressControls('Try again');
  expect(screen.getByText('See your room as a photo')).toBeOnTheScreen();
});
