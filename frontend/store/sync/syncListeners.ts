import { selectCapabilities } from '../billing';
import type { RootState, StartAppListening } from '../createStore';
import { clearAccount } from '../persistence/clearAccount';
import { sessionEnded, sessionStarted } from '../session';
import { createSyncEngine } from './syncEngine';
import { selectIsOnline, syncFlagsChanged } from './syncSlice';

function haveCapabilitiesChanged(state: RootState, previousState: RootState): boolean {
  const current = selectCapabilities(state);
  const previous = selectCapabilities(previousState);
  if (!current || !previous) return false;
  return current.planLimit !== previous.planLimit || current.hasOfflineAccess !== previous.hasOfflineAccess;
}

/** Runs a sync engine for as long as an account is signed in. */
export function startSyncListeners(startListening: StartAppListening): void {
  let engineStop: Promise<unknown> = Promise.resolve();
  let subscriptions: (() => void)[] = [];

  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload: { user } }, { dispatch, getState, extra }) => {
      const store = { dispatch, getState };
      const engine = createSyncEngine({ userId: user.id, extra, store, previousEngineStop: engineStop });
      extra.sync.engine = engine;
      subscriptions = [
        extra.connectivity.subscribe((isConnected) => {
          if (isConnected === getState().sync.isConnected) return;
          dispatch(syncFlagsChanged({ isConnected }));
          if (isConnected) void engine.scheduler.syncAccount();
        }),
        extra.appActivity.subscribe((isActive) => {
          void (isActive ? engine.scheduler.syncAccount() : engine.persister.flush());
        }),
      ];
      void engine.scheduler.syncAccount();
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: ({ payload: { userId, reason } }, { getOriginalState, extra }) => {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      engineStop = extra.sync.engine?.stop(getOriginalState()) ?? engineStop;
      extra.sync.engine = null;
      if (reason !== 'account_deleted') return;
      engineStop = engineStop
        .then(() => clearAccount(extra.keyValueStorage, userId))
        .catch((error: unknown) => console.warn('Removing the rows of a deleted account failed', error));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.plans.records !== previousState.plans.records ||
      state.plans.replicas !== previousState.plans.replicas,
    effect: (_action, { extra }) => void extra.sync.engine?.persister.flush(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.plans.records !== previousState.plans.records ||
      selectIsOnline(state) !== selectIsOnline(previousState),
    effect: (_action, { extra }) => extra.sync.engine?.live.updateConnections(),
  });

  // Another tier changes which plans are read-only, and may let refused edits through.
  startListening({
    predicate: (_action, state, previousState) => haveCapabilitiesChanged(state, previousState),
    effect: (_action, { extra }) => void extra.sync.engine?.scheduler.syncAccount(),
  });
}
