import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Job, JobKind } from '@/types/jobs';

import { sessionEnded } from '../session/sessionSlice';

export interface JobsState {
  jobsById: Record<string, Job>;
  /** Finished jobs whose outcome the user has seen, here or on another device. */
  acknowledgedIds: string[];
}

const initialState: JobsState = { jobsById: {}, acknowledgedIds: [] };

export function isJobRunning({ status }: Job): boolean {
  return status === 'queued' || status === 'processing';
}

/** Dispatched once for a job that this session started or saw running, when it is done or has failed. */
export const jobFinished = createAction<Job>('jobs/jobFinished');

const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    jobReceived(state, { payload: job }: PayloadAction<Job>) {
      // Responses can arrive out of order, and a finished job never runs again.
      const isStale = job.id in state.jobsById && !isJobRunning(state.jobsById[job.id]) && isJobRunning(job);
      if (!isStale) state.jobsById[job.id] = job;
    },
    jobRemoved(state, { payload: jobId }: PayloadAction<string>) {
      delete state.jobsById[jobId];
    },
    jobsAcknowledged(state, { payload: jobIds }: PayloadAction<string[]>) {
      state.acknowledgedIds.push(...jobIds.filter((jobId) => !state.acknowledgedIds.includes(jobId)));
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectJob: (state, jobId: string): Job | undefined => state.jobsById[jobId],
    selectRunningJobs: (state) => Object.values(state.jobsById).filter(isJobRunning),
    /** The jobs of one kind that are running or unacknowledged, newest first. */
    selectOutstandingJobs: createSelector(
      [(state: JobsState) => state, (_state: JobsState, kind: JobKind) => kind],
      ({ jobsById, acknowledgedIds }, kind) =>
        Object.values(jobsById)
          .filter((job) => job.kind === kind && !acknowledgedIds.includes(job.id))
          .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    ),
  },
});

export const jobsReducer = jobsSlice.reducer;
export const { jobReceived, jobRemoved, jobsAcknowledged } = jobsSlice.actions;
export const { selectJob, selectOutstandingJobs, selectRunningJobs } = jobsSlice.selectors;
