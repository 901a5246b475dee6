export { CreditButton } from './CreditButton';
export { CreditNote } from './CreditNote';
export { JobProgress, type JobStage } from './JobProgress';
export { ProgressBar } from './ProgressBar';
