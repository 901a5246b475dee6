import type { Job, JobErrorCode } from '@/types/jobs';
import type { Answer, ImageSize, Rendering } from '@/types/rendering';

import type { CameraObstacle } from './cameraObstacles';

const STAGE_LABELS: Partial<Record<NonNullable<Job['stage']>, string>> = {
  building: 'Setting up your room',
  rendering: 'Tracing the light',
  finishing: 'Finishing the picture',
};

export const OBSTACLE_MESSAGES: Record<CameraObstacle, string> = {
  wall: 'The camera is inside a wall.',
  furniture: 'The camera is inside a piece of furniture.',
};

export function describeProgress(job: Job | undefined): string {
  if (job?.status === 'queued') return 'Waiting for its turn';
  return STAGE_LABELS[job?.stage ?? (job?.status === 'done' ? 'finishing' : 'building')] ?? '';
}

export function describeFailure(errorCode: JobErrorCode | null): string {
  const reason = errorCode === 'timed_out' ? 'It took too long.' : 'Something went wrong on our side.';
  return `${reason} Your credit has been refunded.`;
}

/** The sentences of `answer` about what was not done. */
export function listAnswerNotes({ notes, unknownPhrases }: Answer): string[] {
  const quotedPhrases = unknownPhrases.map((phrase) => `“${phrase}”`).join(', ');
  return quotedPhrases ? [...notes, `Not understood: ${quotedPhrases}.`] : notes;
}

/** The user's message, or what a blank one asked for. */
export function describePrompt({ prompt, createdAt }: Rendering, pictures: readonly Rendering[]): string {
  const isFirst = pictures.length === 0 || Date.parse(createdAt) <= Date.parse(pictures[0].createdAt);
  return prompt || (isFirst ? 'In my own colours' : 'The same look from here');
}

export function getRenderingPath(renderingId: string, size: ImageSize, hasFooter: boolean): string {
  return `/renderings/${renderingId}/image?size=${size}&hasFooter=${hasFooter}`;
}

/** The finished pictures, whose positions from 1 are the numbers that a reply can go back to. */
export function listPictures<Entry extends Pick<Rendering, 'status'>>(renderings: readonly Entry[]): Entry[] {
  return renderings.filter(({ status }) => status === 'done');
}

export function isRenderingRunning({ status }: Rendering): boolean {
  return status === 'queued' || status === 'processing';
}
