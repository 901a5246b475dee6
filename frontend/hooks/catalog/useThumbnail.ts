import { useEffect, useState } from 'react';

import { getThumbnailAsset } from '@/domain/catalog';
import { useServices } from '@/hooks/app/useServices';
import { selectCachedFileUri } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';

const FIRST_RETRY_DELAY_MS = 1500;
const MAX_RETRY_COUNT = 4;

interface Thumbnail {
  /** The thumbnail's file if it is kept for offline use, and otherwise its address in the API. */
  uri: string;
  /** Changes when a failed image should be loaded again. */
  attemptIndex: number;
  reportFailure(): void;
}

/** An image view never reloads by itself, so a failure is retried here, with backoff and only while online. */
export function useThumbnail(modelKey: string, color: string): Thumbnail {
  const { apiUrl } = useServices();
  const { fileName, url } = getThumbnailAsset(modelKey, color);
  const uri = useAppSelector((state) => selectCachedFileUri(state, fileName)) ?? apiUrl + url;
  const isOnline = useAppSelector(selectIsOnline);
  const [failures, setFailures] = useState({ uri, count: 0 });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const failureCount = failures.uri === uri ? failures.count : 0;

  useEffect(() => {
    if (!isOnline || failureCount === 0 || failureCount > MAX_RETRY_COUNT) return;
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    const timer = setTimeout(() => setAttemptIndex((index) => index + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isOnline, failureCount]);

  return { uri, attemptIndex, reportFailure: () => setFailures({ uri, count: failureCount + 1 }) };
}
