import { useRef, useState } from 'react';

import { useJobStarter } from '@/hooks/jobs';
import { getErrorMessage } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { uploadPhoto } from '@/store/media';
import type { JobRequest } from '@/types/jobs';
import type { LocalPhoto } from '@/types/photo';

/** Resolves to the job's id, or to `null` when it did not start. */
type StartPhotoJob = (
  photo: LocalPhoto,
  createRequest: (photoKey: string) => JobRequest,
) => Promise<string | null>;

interface PhotoJobStart {
  isSending: boolean;
  errorText: string | null;
  startPhotoJob: StartPhotoJob;
}

/** Uploads the photo, once however often the job is tried, and starts the job. */
export function usePhotoJobStart(invalidInputText: string): PhotoJobStart {
  const dispatch = useAppDispatch();
  const { startJob } = useJobStarter();
  const uploadRef = useRef<{ uri: string; key: string } | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  const sendRequest: StartPhotoJob = async (photo, createRequest) => {
    if (uploadRef.current?.uri !== photo.uri)
      uploadRef.current = { uri: photo.uri, key: await dispatch(uploadPhoto(photo)) };
    const outcome = await startJob(createRequest(uploadRef.current.key));
    if (outcome.status === 'started') return outcome.job.id;
    // The server keeps an unused photo for a day.
    if (outcome.error.code === 'media_not_found') uploadRef.current = null;
    if (!outcome.isHandled)
      setErrorText(
        outcome.error.code === 'validation_failed' ? invalidInputText : getErrorMessage(outcome.error),
      );
    return null;
  };

  const startPhotoJob: StartPhotoJob = async (photo, createRequest) => {
    setIsSending(true);
    setErrorText(null);
    const jobId = await sendRequest(photo, createRequest).catch((error: unknown) => {
      setErrorText(`${getErrorMessage(error)} No credit was used.`);
      return null;
    });
    setIsSending(false);
    return jobId;
  };

  return { isSending, errorText, startPhotoJob };
}
