import type { JobErrorCode } from '@/types/jobs';
import type { ObjectKind } from '@/types/objects';

export const OBJECT_KIND_LABELS: Record<ObjectKind, string> = {
  sofa: 'Sofa',
  armchair: 'Armchair',
  chair: 'Chair',
  office_chair: 'Office chair',
  stool: 'Stool',
  table: 'Table',
  desk: 'Desk',
  bed: 'Bed',
  storage: 'Cabinet',
  shelving: 'Shelves',
  lamp: 'Lamp',
  other: 'Other',
};

/** What a kind covers beyond its label. */
export const OBJECT_KIND_HINTS: Partial<Record<ObjectKind, string>> = {
  chair: 'A dining or folding chair.',
  stool: 'A stool, bench or pouffe.',
  storage: 'A wardrobe, chest of drawers, sideboard or bedside table.',
  other: 'We make a simple solid from its outline and colours.',
};

export const OBJECT_STAGES = [
  { id: 'segmenting', label: 'Cutting out the piece' },
  { id: 'fitting', label: 'Building its shape' },
  { id: 'coloring', label: 'Matching its colours' },
] as const;

export function getDefaultObjectName(kind: ObjectKind): string {
  return kind === 'other' ? 'My object' : `My ${OBJECT_KIND_LABELS[kind].toLowerCase()}`;
}

export interface ObjectFailure {
  title: string;
  advice: string;
  /** `false` when the same input would fail again. */
  canRetry: boolean;
}

export function describeObjectFailure(errorCode: JobErrorCode | null): ObjectFailure {
  switch (errorCode) {
    case 'no_object_found':
      return {
        title: 'No piece found',
        advice: 'Try a brighter photo, with the whole piece against a plain background.',
        canRetry: false,
      };
    case 'implausible_scale':
      return {
        title: 'That width doesn’t fit',
        advice: 'It makes the piece too large for a room. Check the width, or leave it out.',
        canRetry: false,
      };
    case 'timed_out':
      return {
        title: 'It took too long',
        advice: 'Your photo is kept, so you can try again.',
        canRetry: true,
      };
    default:
      return { title: 'It didn’t work', advice: 'Your photo is kept, so you can try again.', canRetry: true };
  }
}
