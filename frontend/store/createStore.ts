import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createHttpClient, type HttpClient } from '@/services/http';
import type { Services } from '@/services/types';

import { baseApi } from './api';
import { startCatalogListeners } from './catalog/catalogListeners';
import type { ProductCache } from './catalog/productCache';
import { startJobListeners } from './jobs/jobListeners';
import { startMediaListeners } from './media/mediaListeners';
import { startTracingListeners } from './photo/tracingListeners';
import { rootReducer } from './rootReducer';
import { startSessionListeners } from './session';
import type { SyncEngine } from './sync/syncEngine';
import { startSyncListeners } from './sync/syncListeners';

export interface ThunkExtra extends Services {
  http: HttpClient;
  /** `engine` belongs to the signed-in account, and is `null` while there is none. */
  sync: { engine: SyncEngine | null };
  catalog: { cache: ProductCache | null };
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export function createStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    ...services,
    http: createHttpClient(services),
    sync: { engine: null },
    catalog: { cache: null },
  };
  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would walk every loaded plan on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  const startAppListening = listeners.startListening.withTypes<RootState, AppDispatch, ThunkExtra>();
  startSessionListeners(startAppListening);
  startCatalogListeners(startAppListening);
  startJobListeners(startAppListening);
  startMediaListeners(startAppListening);
  startSyncListeners(startAppListening);
  startTracingListeners(startAppListening);
  return store;
}
