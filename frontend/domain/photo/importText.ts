import type { Job } from '@/types/jobs';

export const PLAN_IMPORT_STAGES = [
  { id: 'rectifying', label: 'Straightening the photo' },
  { id: 'detecting', label: 'Finding walls, doors and windows' },
  { id: 'scaling', label: 'Setting the scale' },
] as const;

export function getImportFailureText({ errorCode }: Pick<Job, 'errorCode'>): string {
  switch (errorCode) {
    case 'no_plan_found':
      return 'No plan found, try a straighter, brighter photo';
    case 'implausible_scale':
      return 'That length doesn’t fit this drawing';
    case 'timed_out':
      return 'Reading the photo took too long';
    default:
      return 'We couldn’t read the photo this time';
  }
}
