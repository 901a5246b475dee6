import { createStore, type AppStore } from '@/store/createStore';
import { loadPreferences } from '@/store/preferences';
import { restoreSession, selectUser, sessionEnded, signIn } from '@/store/session';
import { refreshPlans } from '@/store/sync';

import { TEST_PASSWORD } from '../inMemoryApi';
import type { TestServices } from './createTestServices';

const stores: AppStore[] = [];

// Ending the session cancels the retry timer, which would otherwise outlive the test.
afterEach(() => {
  for (const store of stores.splice(0)) {
    const user = selectUser(store.getState());
    if (user) store.dispatch(sessionEnded({ userId: user.id, reason: 'signed_out' }));
  }
});

/** Launches the store as the app does, signs in unless a session is stored, and waits for the first sync. */
export async function createTestStore(
  { services, user }: Pick<TestServices, 'services' | 'user'>,
  { isSignedIn = true } = {},
): Promise<AppStore> {
  const store = createStore(services);
  stores.push(store);
  await Promise.all([store.dispatch(loadPreferences()), store.dispatch(restoreSession())]);
  if (isSignedIn && !selectUser(store.getState())) {
    await store.dispatch(signIn({ email: user.email, password: TEST_PASSWORD }));
  }
  await store.dispatch(refreshPlans());
  return store;
}
