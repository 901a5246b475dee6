export { useCreditGuard } from './useCreditGuard';
export { useJob, useJobs } from './useJobs';
export { useJobStarter, type JobStartOutcome } from './useJobStarter';
