import { useEffect, useEffectEvent, useState } from 'react';

import { getThumbnailAsset } from '@/domain/catalog';
import { isObjectId } from '@/domain/objects';
import { useServices } from '@/hooks/app/useServices';
import { cacheThumbnail, selectCachedFileUri } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';

const FIRST_RETRY_DELAY_MS = 1500;
const MAX_RETRY_COUNT = 4;

interface Thumbnail {
  /** The thumbnail's file, or else its public address. A user's object has none, so it is `null` until stored. */
  uri: string | null;
  /** Changes when a failed image should be loaded again. */
  attemptIndex: number;
  reportFailure(): void;
}

/** An image view never reloads by itself, so a failure is retried here, with backoff and only while online. */
export function useThumbnail(modelKey: string, color: string): Thumbnail {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const { fileName, url } = getThumbnailAsset(modelKey, color);
  const publicUri = isObjectId(modelKey) ? null : apiUrl + url;
  const uri = useAppSelector((state) => selectCachedFileUri(state, fileName)) ?? publicUri;
  const isOnline = useAppSelector(selectIsOnline);
  const [failures, setFailures] = useState({ fileName, count: 0 });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const failureCount = failures.fileName === fileName ? failures.count : 0;
  const reportFailure = (): void => setFailures({ fileName, count: failureCount + 1 });
  const reportDownloadFailure = useEffectEvent(reportFailure);

  useEffect(() => {
    if (uri === null && isOnline)
      dispatch(cacheThumbnail(modelKey, color)).catch(() => reportDownloadFailure());
  }, [dispatch, uri, isOnline, modelKey, color, attemptIndex]);

  useEffect(() => {
    if (!isOnline || failureCount === 0 || failureCount > MAX_RETRY_COUNT) return;
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    const timer = setTimeout(() => setAttemptIndex((index) => index + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isOnline, failureCount]);

  return { uri, attemptIndex, reportFailure };
}
