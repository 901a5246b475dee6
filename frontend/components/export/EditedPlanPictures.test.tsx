import { act } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { openRoomPlan } from '@/dev/testing/syncFixtures';

import { EditedPlanPictures } from './EditedPlanPictures';

const ONE_MINUTE_MS = 60_000;

async function renderUploader() {
  const app = await openRoomPlan();
  const setThumbnail = jest.fn(() => app.api.getSummaries()[0]);
  app.api.setHandlers({ 'PUT /plans/{plan_id}/thumbnail': setThumbnail });
  await renderWithProviders(<EditedPlanPictures />, { testServices: app, store: app.store });
  jest.useFakeTimers();
  return { app, setThumbnail };
}

/** Advances in steps, so that React commits between timers. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

afterEach(() => jest.useRealTimers());

it('uploads one picture after a run of edits', async () => {
  const { app, setThumbnail } = await renderUploader();
  for (const colorLeft of ['#FF0000', '#00FF00']) {
    act(() => void app.editWall('top', { colorLeft }));
    await advanceTime(5000);
  }
  await advanceTime(ONE_MINUTE_MS);
  expect(setThumbnail).toHaveBeenCalledTimes(1);
});

it('uploads nothing for a plan that was only opened', async () => {
  const { setThumbnail } = await renderUploader();
  await advanceTime(ONE_MINUTE_MS);
  expect(setThumbnail).not.toHaveBeenCalled();
});

it('waits for a connection', async () => {
  const { app, setThumbnail } = await renderUploader();
  act(() => app.setConnected(false));
  act(() => void app.editWall('top', { colorLeft: '#FF0000' }));
  await advanceTime(ONE_MINUTE_MS);
  expect(setThumbnail).not.toHaveBeenCalled();
  act(() => app.setConnected(true));
  await advanceTime(ONE_MINUTE_MS);
  expect(setThumbnail).toHaveBeenCalledTimes(1);
});
