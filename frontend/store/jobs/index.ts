export { isJobRunning, jobFinished, selectJob, selectOutstandingJobs } from './jobsSlice';
export { acknowledgeJob, fetchJob, refreshJob, refreshJobs, startJob } from './jobThunks';
