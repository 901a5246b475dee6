import { act, screen } from '@testing-library/react-native';

import { createRendering } from '@/dev/inMemoryApi/renderings';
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
  ['free', 'Paywall'],
])('leads from the empty gallery of %s to %s', async (tier, routeName) => {
  const { getCurrentRoute } = await renderGallery(createStudioServices([], { tier }));
  await pressControls('New rendering');
  expect(getCurrentRoute()?.name).toBe(routeName);
});

it('loads again after a failure', async () => {
  const testServices = createStudioServices();
  testServices.api.failRequests('GET /renderings', 'internal_error', 2);
  await renderGallery(testServices);
  await pressControls('Try again');
  expect(screen.getByText('See your room as a photo')).toBeOnTheScreen();
});
