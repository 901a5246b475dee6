import { act, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { openRoomPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { BLUE, RED } from '@/domain/sync/testing/fixtures';

import { SyncNotices } from './SyncNotices';

async function renderNotices(app: OpenPlan) {
  await waitUntilIdle();
  const onShowChanges = jest.fn();
  const { getCurrentRoute } = await renderWithProviders(
    <SyncNotices planId={app.planId} onShowChanges={onShowChanges} />,
    {
      testServices: app,
      store: app.store,
      route: { name: 'Editor', params: { planId: app.planId } },
    },
  );
  return { ...app, onShowChanges, getCurrentRoute };
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name }));
  await act(waitUntilIdle);
}

afterEach(() => jest.restoreAllMocks());

it('shows nothing for a synced plan', async () => {
  await renderNotices(await openRoomPlan());
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a conflict', () => {
  async function renderConflict() {
    const app = await openRoomPlan();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    app.editWall('top', { colorLeft: RED });
    return renderNotices(app);
  }

  it('says what changed and by whom', async () => {
    await renderConflict();
    expect(screen.getByText(/^On another device, you repainted a wall\./)).toBeOnTheScreen();
  });

  it('shows the changes on the plan', async () => {
    const { onShowChanges } = await renderConflict();
    await pressButton('Show on plan');
    expect(onShowChanges).toHaveBeenLastCalledWith(['left']);
  });

  it('ends, with its highlight, when it is reviewed', async () => {
    const { getListItem, onShowChanges } = await renderConflict();
    await pressButton('Got it');
    expect(getListItem()?.syncState).toBe('synced');
    expect(onShowChanges).toHaveBeenLastCalledWith([]);
  });

  it('offers nothing to show when the other device only removed things', async () => {
    const app = await openRoomPlan();
    app.api.editPlan(app.planId, { deletedIds: ['door'] });
    app.editWall('left', { colorLeft: RED });
    await renderNotices(app);
    expect(screen.getByText(/removed a door/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show on plan' })).toBeNull();
  });
});

describe('refused edits', () => {
  async function renderRefusal(tier: 'free' | 'starter' = 'starter') {
    const app = await openRoomPlan({ tier });
    app.api.updateSummary(app.planId, { readOnly: true });
    app.editWall('top', { colorLeft: RED });
    return renderNotices(app);
  }

  it('are saved as a copy, which opens', async () => {
    const { api, getCurrentRoute } = await renderRefusal();
    await pressButton('Save as a copy');
    expect(getCurrentRoute()).toMatchObject({ name: 'Editor', params: { planId: api.getSummaries()[1].id } });
  });

  it('open the Paywall when the copy exceeds the plan limit', async () => {
    const { getCurrentRoute } = await renderRefusal('free');
    await pressButton('Save as a copy');
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'plan_limit' } });
  });

  it('are discarded only after a confirmation', async () => {
    const { getPlan } = await renderRefusal();
    await pressButton('Discard');
    expect(getPlan().walls.top.colorLeft).toBe(RED);
    await pressButton('Discard changes');
    expect(getPlan().walls.top.colorLeft).not.toBe(RED);
  });
});

it('shows a storage failure until a retry succeeds', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await openRoomPlan();
  app.storage.failWritesAfter(0);
  app.editWall('top', { colorLeft: RED });
  await renderNotices(app);
  expect(screen.getByText('Can’t save on this device')).toBeOnTheScreen();
  app.storage.failWritesAfter(Infinity);
  await pressButton('Try again');
  expect(screen.queryByText('Can’t save on this device')).toBeNull();
});

it('warns to keep the app open while an edit is neither stored nor synced', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await openRoomPlan();
  app.setConnected(false);
  app.storage.failWritesAfter(0);
  app.editWall('top', { colorLeft: RED });
  await renderNotices(app);
  expect(screen.getByText(/Keep Roomwright open/)).toBeOnTheScreen();
});

describe('the offline limit', () => {
  async function renderReachedLimit() {
    const app = await openRoomPlan();
    app.setConnected(false);
    for (let index = 1; index <= 50; index++) app.editWall('left', { heightCm: 250 + index });
    return renderNotices(app);
  }

  it('is named until the device reconnects', async () => {
    const { setConnected } = await renderReachedLimit();
    expect(screen.getByText(/You’ve made 50 changes offline/)).toBeOnTheScreen();
    await act(async () => {
      setConnected(true);
      await waitUntilIdle();
    });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be dismissed', async () => {
    await renderReachedLimit();
    await pressButton('Got it');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
