import { fireEvent, screen } from '@testing-library/react-native';

import { createObjectServices } from '@/dev/testing/objectFixtures';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { PhotoTo3dScreen } from './PhotoTo3dScreen';

async function reachForm() {
  const testServices = createObjectServices([]);
  const route = { name: 'PhotoTo3d', params: {} } as const;
  const result = await renderWithProviders(<PhotoTo3dScreen />, { testServices, route });
  await pressControls('Choose a photo', 'Next');
  return result;
}

const typeWidth = (text) => fireEvent.changeText(screen.getByLabelText(/^Real width/), text);
const listInputs = (api) =>
  api.requests.filter(({ route }) => route === 'POST /ai/jobs').map(({ body }) => body.input);

test('the job gets the kind and the typed width, and its object opens', async () => {
  const { api, getCurrentRoute } = await reachForm();
  typeWidth('1.8 m');
  await pressControls('Sofa', 'Make it 3D');
  expect(listInputs(api)).toEqual([
    { name: 'My sofa', photoKey: 'upload-1', objectKind: 'sofa', widthCm: 180 },
  ]);
  expect(getCurrentRoute()).toMatchObject({
    name: 'Object',
    params: { objectId: [...api.jobs.byId.keys()][0] },
  });
});

test('no job starts without a kind', async () => {
  const { api } = await reachForm();
  await pressControls('Make it 3D');
  expect(screen.getByText('Choose what kind of piece it is.')).toBeOnTheScreen();
  expect(listInputs(api)).toEqual([]);
});

test('no job starts with a width out of range', async () => {
  const { api } = await reachForm();
  typeWidth('2');
  await pressControls('Sofa', 'Make it 3D');
  expect(screen.getByText(/^Enter at least 10/)).toBeOnTheScreen();
  expect(listInputs(api)).toEqual([]);
});

test('the answers stay when the user returns to the crop', async () => {
  const { api } = await reachForm();
  typeWidth('60');
  await pressControls('Lamp', 'Back', 'Next', 'Make it 3D');
  expect(listInputs(api)).toMatchObject([{ objectKind: 'lamp', widthCm: 60 }]);
});
