import { useRef, useState } from 'react';

import type { CropCorners, ScaleLine } from '@/domain/photo';
import { useJobStarter } from '@/hooks/jobs';
import { getErrorMessage } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { uploadPhoto } from '@/store/media';
import type { LocalPhoto } from '@/types/photo';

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

/** Uploads the photo, once however often the job is tried, and starts the job. */
export function usePlanImportStart(): PlanImportStart {
  const dispatch = useAppDispatch();
  const { startJob } = useJobStarter();
  const uploadRef = useRef<{ uri: string; key: string } | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function sendRequest({
    photo,
    corners,
    line: [start, end],
    lengthCm,
  }: PlanImportRequest): Promise<string | null> {
    if (uploadRef.current?.uri !== photo.uri)
      uploadRef.current = { uri: photo.uri, key: await dispatch(uploadPhoto(photo)) };
    const outcome = await startJob({
      kind: 'photo_plan',
      input: { photoKey: uploadRef.current.key, corners: [...corners], markedWall: { start, end, lengthCm } },
    });
    if (outcome.status === 'started') return outcome.job.id;
    // The server keeps an unused photo for a day.
    if (outcome.error.code === 'media_not_found') uploadRef.current = null;
    if (!outcome.isHandled)
      setErrorText(
        outcome.error.code === 'validation_failed' ? INVALID_MARK_TEXT : getErrorMessage(outcome.error),
      );
    return null;
  }

  async function startImport(request: PlanImportRequest): Promise<string | null> {
    setIsSending(true);
    setErrorText(null);
    const jobId = await sendRequest(request).catch((error: unknown) => {
      setErrorText(`${getErrorMessage(error)} No credit was used.`);
      return null;
    });
    setIsSending(false);
    return jobId;
  }

  return { isSending, errorText, startImport };
}
