import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';
import { loadPreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session';

import { AppProviders } from './AppProviders';
import { AppRoot } from './AppRoot';

/** Starts the app on `services`. The production and dev entry points differ only in that argument. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createStore(services);
  void store.dispatch(loadPreferences());
  void store.dispatch(restoreSession());

  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <ErrorBoundary>
        <AppRoot />
      </ErrorBoundary>
    </AppProviders>
  ));
}
