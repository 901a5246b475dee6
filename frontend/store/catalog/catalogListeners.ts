import { isAnyOf } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

import { getProductUses } from '@/domain/catalog';

import { billingStatusReceived } from '../billing/billingSlice';
import type { StartAppListening } from '../createStore';
import { plansRemoved } from '../plans/plansSlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { listRefreshSettled } from '../sync/syncSlice';
import { getCatalogDirectoryName } from './accountFiles';
import { productsSeen, productUsesChanged } from './catalogSlice';
import { getProductCache } from './productCache';

/** Keeps the products that the account has seen or placed on the device. */
export function startCatalogListeners(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, { extra }) => {
      extra.catalog.cache = null;
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { userId, reason } }, { extra }) => {
      if (reason === 'account_deleted')
        await extra.fileCache.deleteDirectory(getCatalogDirectoryName(userId));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => state.plans.replicas !== previousState.plans.replicas,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const previousReplicas = getOriginalState().plans.replicas;
      for (const [planId, replica] of Object.entries(getState().plans.replicas)) {
        if (!replica || replica.plan.items === previousReplicas[planId]?.plan.items) continue;
        const uses = getProductUses(replica.plan.items);
        if (!isDeepEqual(uses, getState().catalog.usesByPlanId[planId]))
          dispatch(productUsesChanged({ planId, uses }));
      }
    },
  });

  startListening({
    matcher: isAnyOf(productsSeen, productUsesChanged, plansRemoved),
    effect: (_action, { dispatch }) => dispatch(getProductCache()).saveManifest(),
  });

  // The plan list is refreshed at launch, on reconnection and on returning to the foreground.
  startListening({
    matcher: isAnyOf(sessionStarted, productUsesChanged, listRefreshSettled, billingStatusReceived),
    effect: (_action, { dispatch }) => dispatch(getProductCache()).cachePlacedProducts(),
  });
}
