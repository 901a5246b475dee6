import { toApiError } from '@/services/http';
import type { Job, JobRequest } from '@/types/jobs';

import { refreshBilling } from '../billing/billingThunks';
import type { AppThunk } from '../createStore';
import { isJobRunning, jobFinished, jobReceived, jobRemoved, jobsAcknowledged, selectJob } from './jobsSlice';

function storeJob(job: Job, { isNew = false } = {}): AppThunk {
  return (dispatch, getState) => {
    const knownJob = selectJob(getState(), job.id);
    dispatch(jobReceived(job));
    if ((knownJob ? isJobRunning(knownJob) : isNew) && !isJobRunning(job)) dispatch(jobFinished(job));
  };
}

/** Resolves to `null` when the job does not exist or the server cannot be reached. */
export function fetchJob(jobId: string): AppThunk<Promise<Job | null>> {
  return async (dispatch, _getState, { http }) => {
    try {
      return await http.request<Job>({ url: `/ai/jobs/${jobId}`, isBackground: true });
    } catch (error) {
      if (toApiError(error).code === 'job_not_found') dispatch(jobRemoved(jobId));
      return null;
    }
  };
}

export function refreshJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const job = await dispatch(fetchJob(jobId));
    if (job) dispatch(storeJob(job));
  };
}

/** Loads the running and unacknowledged jobs, those of an earlier launch or another device included. Never rejects. */
export function refreshJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const finishedJobs = Object.values(getState().jobs.jobsById).filter((job) => !isJobRunning(job));
    const jobs = await http.request<Job[]>({ url: '/ai/jobs', isBackground: true }).catch(() => null);
    if (!jobs) return;
    for (const job of jobs) dispatch(storeJob(job));
    const listedIds = new Set(jobs.map(({ id }) => id));
    dispatch(jobsAcknowledged(finishedJobs.map(({ id }) => id).filter((id) => !listedIds.has(id))));
  };
}

/** Reserves one credit, however often it is called with the same `id`. Rejects with `ApiError`. */
export function startJob(id: string, request: JobRequest): AppThunk<Promise<Job>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const job = await http
        .request<Job>({ method: 'POST', url: '/ai/jobs', data: { ...request, id } })
        .catch(async (error: unknown) => {
          // The job may have started although its response was lost.
          const { isTransient, code } = toApiError(error);
          const startedJob = isTransient && code !== 'cancelled' ? await dispatch(fetchJob(id)) : null;
          if (!startedJob) throw error;
          return startedJob;
        });
      dispatch(storeJob(job, { isNew: true }));
      return job;
    } finally {
      void dispatch(refreshBilling());
    }
  };
}

/** Stops listing a finished job. If the server does not hear of it, the job is listed again at the next launch. */
export function acknowledgeJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(jobsAcknowledged([jobId]));
    await http
      .request({ method: 'POST', url: `/ai/jobs/${jobId}/acknowledge`, isBackground: true })
      .catch(() => undefined);
  };
}
