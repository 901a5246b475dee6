import type { CropCorners, ScaleLine } from '@/domain/photo';
import type { LocalPhoto } from '@/types/photo';

import { usePhotoJobStart } from './usePhotoJobStart';

const INVALID_MARK_TEXT = 'The crop or the marked wall is too small. Go back and make it larger.';

export interface PlanImportRequest {
  photo: LocalPhoto;
  corners: CropCorners;
  line: ScaleLine;
  lengthCm: number;
}

interface PlanImportStart {
  isSending: boolean;
  errorText: string | null;
  /** Resolves to the job's id, or to `null` when it did not start. */
  startImport(request: PlanImportRequest): Promise<string | null>;
}

export function usePlanImportStart(): PlanImportStart {
  const { startPhotoJob, ...state } = usePhotoJobStart(INVALID_MARK_TEXT);
  return {
    ...state,
    startImport: ({ photo, corners, line: [start, end], lengthCm }) =>
      startPhotoJob(photo, (photoKey) => ({
        kind: 'photo_plan',
        input: { photoKey, corners: [...corners], markedWall: { start, end, lengthCm } },
      })),
  };
}
