import { toApiError } from '@/services/http';
import type { PlanSummary } from '@/types/plan';

import type { AppThunk } from '../createStore';
import { createActionThunk, type PlanActionThunk } from '../plans/actionContext';
import { loadFailureChanged, plansRemoved, summariesReceived } from '../plans/plansSlice';
import type { LinkFailure } from './sharingSlice';
import { getLinkFailure, getLinkPath } from './watchLink';

export type JoinOutcome = { status: 'joined'; planId: string } | { status: LinkFailure };

/** Adds the plan of an edit link to the account's plans. For its owner nothing changes. Never rejects. */
export function joinSharedPlan(token: string): AppThunk<Promise<JoinOutcome>> {
  return async (_dispatch, _getState, { http, sync: { engine } }) => {
    if (!engine || !(await engine.loadAccount())) return { status: 'error' };
    try {
      const summary = await http.request<PlanSummary>({ method: 'POST', url: `${getLinkPath(token)}/join` });
      engine.dispatch(summariesReceived([summary]));
      engine.dispatch(loadFailureChanged({ planId: summary.id, failure: undefined }));
      // Edits that an earlier link's revocation left on the device can be sent now.
      void engine.scheduler.syncAccount();
      return { status: 'joined', planId: summary.id };
    } catch (error) {
      return { status: getLinkFailure(error) };
    }
  };
}

/** Sends what is pending, then removes a shared plan from the account and from the device. */
export function leaveSharedPlan(planId: string): PlanActionThunk {
  return (dispatch, _getState, { http }) =>
    dispatch(
      createActionThunk(async ({ engine }) => {
        await engine.scheduler.pushNow(planId);
        try {
          await http.request({ method: 'DELETE', url: `/plans/${planId}/membership` });
        } catch (error) {
          const { code, status } = toApiError(error);
          const hasNoAccess = code === 'link_revoked' || code === 'plan_not_found';
          if (!hasNoAccess) return { status: status === null ? 'offline' : 'failed' };
        }
        engine.dispatch(plansRemoved([planId]));
        return { status: 'done', planId };
      }),
    );
}
