import { isAnyOf } from '@reduxjs/toolkit';

import { ApiError, type HttpRequest } from '@/services/http';
import type { User } from '@/types/account';

import { baseApi } from '../api';
import type { StartAppListening } from '../createStore';
import { saveCachedSession } from './sessionCache';
import {
  accountSyncRequested,
  sessionEnded,
  sessionStarted,
  unitsChanged,
  userReceived,
} from './sessionSlice';
import { endSession } from './sessionThunks';

export function startSessionListeners(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded, unitsChanged, userReceived),
    effect: (_action, { getState, extra }) => {
      const { user, pendingUnits } = getState().session;
      return saveCachedSession(extra.keyValueStorage, user && { user, pendingUnits });
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, unitsChanged, accountSyncRequested),
    effect: async (_action, { cancelActiveListeners, dispatch, getState, pause, extra }) => {
      cancelActiveListeners();
      const units = getState().session.pendingUnits;
      const update: Partial<HttpRequest> = units ? { method: 'PATCH', data: { units } } : {};
      try {
        dispatch(
          userReceived(
            await pause(extra.http.request<User>({ url: '/account', isBackground: true, ...update })),
          ),
        );
      } catch (error) {
        // The cached user and `pendingUnits` hold until the next reconnection, foregrounding or launch.
        if (!(error instanceof ApiError)) throw error;
      }
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { condition, dispatch, extra }) => {
      const syncWhenTrue = (value: boolean): void => {
        if (value) dispatch(accountSyncRequested());
      };
      const subscriptions = [
        extra.http.subscribeToSessionExpiry(
          ({ code }) => void dispatch(endSession(code === 'account_deleted' ? code : 'expired')),
        ),
        extra.connectivity.subscribe(syncWhenTrue),
        extra.appActivity.subscribe(syncWhenTrue),
      ];
      await condition(sessionEnded.match);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  });
}
