import { createSelector } from '@reduxjs/toolkit';

import { createTracedPlan } from '@/domain/edits';
import { createTracing } from '@/domain/photo';
import { getUnusedPlanName } from '@/domain/planList';
import type { PhotoPlanResult } from '@/types/jobs';

import { selectCapabilities } from '../billing/billingSlice';
import type { RootState } from '../createStore';
import { selectOutstandingJobs } from '../jobs';
import { createActionThunk, type PlanActionThunk } from '../plans/actionContext';
import { addPlan, isAtPlanLimit } from '../plans/planActions';
import { selectPlanList, selectPlanRecord } from '../plans/selectors';
import { selectUnits } from '../session/sessionSlice';
import { saveTracing } from './tracingThunks';

const IMPORTED_PLAN_NAME = 'Plan from photo';

/** The Photo to Plan jobs that are running, have failed unseen, or are done and have no plan yet. */
export const selectPlanImports = createSelector(
  [
    (state: RootState) => selectOutstandingJobs(state, 'photo_plan'),
    (state: RootState) => state.plans.records,
  ],
  (jobs, records) => jobs.filter(({ id }) => !records[id]),
);

/** Each import that has not failed will become a plan, so it counts against the limit already. */
export function selectCanImportPlan(state: RootState): boolean {
  const importCount = selectPlanImports(state).filter(({ status }) => status !== 'failed').length;
  return (
    selectPlanList(state, 'live').length + importCount < (selectCapabilities(state)?.planLimit ?? Infinity)
  );
}

/**
 * Creates the plan with the job's id, unless it exists. The server offers the result until that plan has reached it,
 * so a refusal or a lost phone loses nothing.
 */
export function claimPlanImport(jobId: string, result: PhotoPlanResult): PlanActionThunk {
  return (dispatch) =>
    dispatch(
      createActionThunk(async (context) => {
        const { engine, getState } = context;
        await engine.scheduler.refreshList('live');
        const isAtLimit = await isAtPlanLimit(context);
        if (selectPlanRecord(getState(), jobId)) return { status: 'done', planId: jobId };
        if (isAtLimit) return { status: 'plan_limit' };

        const plan = createTracedPlan(result, selectUnits(getState()));
        const usedNames = selectPlanList(getState(), 'live').map(({ name }) => name);
        void dispatch(saveTracing(jobId, createTracing(result.tracing, plan)));
        return addPlan(context, jobId, getUnusedPlanName(IMPORTED_PLAN_NAME, usedNames), plan);
      }),
    );
}
