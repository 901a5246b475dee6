import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJob } from '@/dev/inMemoryApi';
import { createObjectServices, createUserObject, OBJECT_PRODUCT } from '@/dev/testing/objectFixtures';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { refreshJob } from '@/store/jobs';

import { ObjectScreen } from './ObjectScreen';

function renderObject(testServices) {
  const route = { name: 'Object', params: { objectId: 'chair' } } as const;
  return renderWithProviders(<ObjectScreen />, { testServices, route });
}

test('the progress gives way to the model when the job is done', async () => {
  const objects = [createUserObject({ status: 'processing' })];
  const job = createJob({ id: 'chair', kind: 'photo_3d', status: 'processing', stage: 'fitting' });
  const testServices = createObjectServices(objects);
  testServices.api.jobs.byId.set(job.id, job);
  const { store } = await renderObject(testServices);
  expect(screen.getByLabelText('Building its shape, in progress')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete object')).toBeNull();

  objects[0] = createUserObject();
  job.status = 'done';
  await act(() => store.dispatch(refreshJob(job.id)));
  expect(await screen.findByLabelText('3D model of My chair')).toBeOnTheScreen();
});

test('a ready object is added to the only plan', async () => {
  const testServices = createObjectServices([createUserObject()]);
  const planId = testServices.api.addPlan(testServices.user.id, { name: 'Maple Street' });
  const { getCurrentRoute } = await renderObject(testServices);
  await pressControls('Add to plan');
  expect(getCurrentRoute()?.params).toMatchObject({ planId, pickedProduct: { product: OBJECT_PRODUCT } });
});

test('a ready object opens in AR', async () => {
  const { getCurrentRoute } = await renderObject(createObjectServices([createUserObject()]));
  await pressControls('View in AR');
  expect(getCurrentRoute()).toMatchObject({ name: 'ArView', params: { piece: { widthCm: 45 } } });
});

test('a failed rename keeps the typed name for another try', async () => {
  const { api } = await renderObject(createObjectServices([createUserObject()]));
  api.failRequests('PATCH /objects/{object_id}', 'internal_error');
  await pressControls('Rename');
  fireEvent.changeText(screen.getByLabelText('Object name'), ' Gran’s  chair ');
  await pressControls('Save', 'Save');
  expect(await screen.findByRole('heading', { name: 'Gran’s chair' })).toBeOnTheScreen();
});

test('deleting asks first and closes the screen', async () => {
  const objects = [createUserObject()];
  const { getCurrentRoute } = await renderObject(createObjectServices(objects));
  await pressControls('Delete object');
  expect(objects).toHaveLength(1);
  await pressControls('Delete');
  expect([objects, getCurrentRoute()?.name]).toEqual([[], 'Tabs']);
});

test('a timed-out object is tried again with the same photo', async () => {
  const object = createUserObject({ status: 'failed', errorCode: 'timed_out' });
  const { api, getCurrentRoute } = await renderObject(createObjectServices([object]));
  expect(screen.getByText(/Your credit has been returned/)).toBeOnTheScreen();
  await pressControls('Try again');
  const [jobId] = api.jobs.byId.keys();
  const request = api.requests.find(({ route }) => route === 'POST /ai/jobs');
  expect(request?.body).toEqual({ id: jobId, kind: 'photo_3d', input: object.input });
  expect(getCurrentRoute()?.params).toEqual({ objectId: jobId });
});

test('a photo with no piece is not offered for another try', async () => {
  await renderObject(
    createObjectServices([createUserObject({ status: 'failed', errorCode: 'no_object_found' })]),
  );
  expect(screen.getByRole('button', { name: 'Try another photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
