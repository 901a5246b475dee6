import { refreshBilling } from '../billing/billingThunks';
import type { RootState, StartAppListening } from '../createStore';
import { jobFinished, selectRunningJobs } from './jobsSlice';
import { refreshJob } from './jobThunks';

export const JOB_POLL_INTERVAL_MS = 3000;

const hasRunningJobs = (state: RootState): boolean => selectRunningJobs(state).length > 0;

/** Polls the running jobs whatever screen is open. A failed request is repeated at the next interval. */
export function startJobListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.jobs !== previousState.jobs && hasRunningJobs(state) !== hasRunningJobs(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      while (hasRunningJobs(getState())) {
        await delay(JOB_POLL_INTERVAL_MS);
        if (!getState().sync.isConnected) continue;
        await Promise.all(selectRunningJobs(getState()).map(({ id }) => dispatch(refreshJob(id))));
      }
    },
  });

  // A failure refunds the credit.
  startListening({
    actionCreator: jobFinished,
    effect: async ({ payload: job }, { dispatch }) => {
      if (job.status === 'failed') await dispatch(refreshBilling());
    },
  });
}
