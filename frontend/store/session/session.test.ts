import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';

import { baseApi } from '../api';
import type { AppStore } from '../createStore';
import {
  changeDisplayName,
  deleteAccount,
  endSession,
  registerAccount,
  resetPassword,
  selectLastSessionEnd,
  selectSessionStatus,
  selectUnits,
  selectUser,
  signIn,
  signInWithProvider,
  unitsChanged,
} from '.';

const flushPromises = (): Promise<unknown> => new Promise((resolve) => setImmediate(resolve));
const getStatus = (store: AppStore): string => selectSessionStatus(store.getState());

async function createSignedInDevice() {
  const device = createTestServices();
  const store = await createTestStore(device);
  await flushPromises();
  return { ...device, store, relaunch: () => createTestStore(device, { isSignedIn: false }) };
}

describe('launch', () => {
  it('opens signed in with no server', async () => {
    const { setConnected, relaunch, user } = await createSignedInDevice();
    setConnected(false);

    expect(selectUser((await relaunch()).getState())).toEqual(user);
  });

  it('opens signed out when only the keychain survived a reinstall', async () => {
    const { storage, relaunch } = await createSignedInDevice();
    storage.rows.clear();

    expect(getStatus(await relaunch())).toBe('signedOut');
  });

  it('opens signed out when the cached user does not own the tokens', async () => {
    const { storage, relaunch, user } = await createSignedInDevice();
    storage.rows.set('session', storage.rows.get('session')!.replace(user.id, 'another-user'));

    expect(getStatus(await relaunch())).toBe('signedOut');
  });

  it('opens signed out when the cached session is corrupt', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { storage, relaunch } = await createSignedInDevice();
    storage.rows.set('session', '{"user":');

    expect(getStatus(await relaunch())).toBe('signedOut');
    warn.mockRestore();
  });
});

describe('signing in', () => {
  it('keeps the tokens out of plain storage and the store', async () => {
    const { api, storage, store } = await createSignedInDevice();
    const { accessToken } = api.requests.at(-1)!;

    expect(JSON.stringify([[...storage.rows], store.getState()])).not.toContain(accessToken);
  });

  it('registers with the units of the locale', async () => {
    const device = createTestServices({ services: { getLocaleUnits: () => 'imperial' } });
    const store = await createTestStore(device, { isSignedIn: false });

    await store.dispatch(
      registerAccount({ displayName: 'Sam', email: 'sam@example.com', password: TEST_PASSWORD }),
    );

    expect(selectUnits(store.getState())).toBe('imperial');
  });

  it('does nothing when the provider’s page is closed', async () => {
    const device = createTestServices();
    const store = await createTestStore(device, { isSignedIn: false });

    await store.dispatch(signInWithProvider('google'));

    expect(device.api.requests).toEqual([]);
  });

  it('replaces the current account’s state after another account’s reset link', async () => {
    const { api, store } = await createSignedInDevice();
    const otherUser = api.addUser({ email: 'sam@example.com' });
    api.setHandlers({ 'POST /auth/password-reset/confirm': () => api.startSession(otherUser.id) });
    api.failRequests('GET /billing/status', 'network_error');

    await store.dispatch(resetPassword({ token: 'token', newPassword: TEST_PASSWORD }));

    expect(selectUser(store.getState())).toEqual(otherUser);
    expect(store.getState().billing.status).toBeNull();
  });
});

describe('ending a session', () => {
  it('revokes the refresh token on sign-out', async () => {
    const { api, store } = await createSignedInDevice();

    await store.dispatch(endSession('signed_out'));
    await flushPromises();

    expect(api.requests.at(-1)?.route).toBe('POST /auth/logout');
  });

  it('signs out for good without a connection', async () => {
    const { store, setConnected, relaunch } = await createSignedInDevice();
    setConnected(false);

    await store.dispatch(endSession('signed_out'));

    expect(getStatus(await relaunch())).toBe('signedOut');
  });

  it('empties the query cache', async () => {
    const { store } = await createSignedInDevice();
    const { endpoints } = baseApi.injectEndpoints({
      endpoints: (build) => ({ getAccount: build.query({ query: () => '/account' }) }),
    });
    await store.dispatch(endpoints.getAccount.initiate(undefined)).unwrap();

    await store.dispatch(endSession('signed_out'));

    expect(store.getState().api.queries).toEqual({});
  });

  it('records the reason and keeps the account’s data when the server revokes it', async () => {
    const { api, appActivity, storage, store, user } = await createSignedInDevice();
    storage.rows.set(`account/${user.id}/row`, '{}');
    api.revokeSessions();

    appActivity.setValue(true);
    await flushPromises();

    expect(selectLastSessionEnd(store.getState())).toEqual({ reason: 'expired', email: user.email });
    expect(storage.rows.has(`account/${user.id}/row`)).toBe(true);
  });

  it('erases only that account’s data on deletion', async () => {
    const { storage, store, user } = await createSignedInDevice();
    storage.rows.set(`account/${user.id}/row`, '{}').set('account/another-user/row', '{}');

    await store.dispatch(deleteAccount());
    await flushPromises();

    expect([...storage.rows.keys()].filter((key) => key.startsWith('account/'))).toEqual([
      'account/another-user/row',
    ]);
  });

  it('erases the data on next contact when the response to the deletion was lost', async () => {
    const { api, appActivity, storage, store, user } = await createSignedInDevice();
    storage.rows.set(`account/${user.id}/row`, '{}');
    api.failRequests('DELETE /account', 'lost_response');
    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });

    appActivity.setValue(true);
    await flushPromises();

    expect(storage.rows.has(`account/${user.id}/row`)).toBe(false);
  });
});

describe('the account', () => {
  it('keeps units chosen offline across a relaunch and sends them on reconnecting', async () => {
    const { api, store, setConnected, relaunch, user } = await createSignedInDevice();
    setConnected(false);
    store.dispatch(unitsChanged('imperial'));
    expect(selectUnits((await relaunch()).getState())).toBe('imperial');

    setConnected(true);
    await flushPromises();

    expect(api.findUser(user.id)?.units).toBe('imperial');
  });

  it('does not pass unsent units to the next account', async () => {
    const { api, store } = await createSignedInDevice();
    const otherUser = api.addUser({ email: 'sam@example.com' });
    api.failRequests('PATCH /account', 'network_error');
    store.dispatch(unitsChanged('imperial'));

    await store.dispatch(signIn({ email: otherUser.email, password: TEST_PASSWORD }));

    expect(selectUnits(store.getState())).toBe('metric');
  });

  it('picks up another device’s change on returning to the foreground', async () => {
    const { api, appActivity, store, user } = await createSignedInDevice();
    api.addUser({ ...user, units: 'imperial' });

    appActivity.setValue(true);
    await flushPromises();

    expect(selectUnits(store.getState())).toBe('imperial');
  });

  it('ignores a read that was overtaken by a change', async () => {
    const { api, appActivity, store } = await createSignedInDevice();
    const releaseResponse = api.delayResponse('GET /account');
    appActivity.setValue(true);
    await store.dispatch(changeDisplayName('Sam'));
    await flushPromises();

    releaseResponse();
    await flushPromises();

    expect(selectUser(store.getState())?.displayName).toBe('Sam');
  });
});
