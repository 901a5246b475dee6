import { act, screen } from '@testing-library/react-native';

import { createRendering } from '@/dev/inMemoryApi/renderings';
import { pressControls } from '@/dev/testing/renderEditor';
import { createStudioServices } from '@/dev/testing/renderingFixtures';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { RenderViewerScreen } from './RenderViewerScreen';

const RENDERINGS = [createRendering({ id: 'first' }), createRendering({ id: 'second', prompt: 'Warmer' })];

async function renderViewer(testServices) {
  const route = { name: 'RenderViewer', params: { threadId: 'thread', renderingId: 'second' } };
  await renderWithProviders(<RenderViewerScreen />, { testServices, route });
  await act(async () => undefined);
}

it('compares with the previous picture, which the first does not have', async () => {
  await renderViewer(createStudioServices(RENDERINGS));
  await pressControls('Compare');
  expect(screen.getByLabelText('The previous picture')).toBeOnTheScreen();
  await pressControls('Previous picture');
  expect(screen.getByText('Picture 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('The previous picture')).toBeNull();
});

it.each([
  ['plus', true],
  ['professional', false],
])('shares the picture of %s, with a footer: %s', async (tier, hasFooter) => {
  const testServices = createStudioServices(RENDERINGS, { tier });
  const { services, api } = testServices;
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  const sendRequest = jest.fn(api.adapter);
  services.httpAdapter = sendRequest;
  await renderViewer(testServices);
  await pressControls('Share');
  expect(shareFile.mock.calls).toMatchObject([[{ name: 'Maple Street - Study.jpg' }]]);
  expect(sendRequest.mock.lastCall[0].url).toBe(`/renderings/second/image?size=full&hasFooter=${hasFooter}`);
});

it('points to Settings when saving is not allowed', async () => {
  const testServices = createStudioServices(RENDERINGS);
  testServices.services.sharing.saveImageToGallery = async () => 'denied';
  const openSettings = jest.spyOn(testServices.services.linking, 'openSettings');
  await renderViewer(testServices);
  await pressControls('Save', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

it('deletes only the shown picture', async () => {
  const testServices = createStudioServices(RENDERINGS);
  await renderViewer(testServices);
  await pressControls('Delete', 'Delete picture');
  expect(testServices.thread.renderings.map(({ id }) => id)).toEqual(['first']);
});
