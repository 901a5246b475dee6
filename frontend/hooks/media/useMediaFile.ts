import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '@/store/hooks';
import { useGetMediaFileQuery } from '@/store/media';
import { selectIsOnline } from '@/store/sync';

export interface MediaFile {
  /** A file on this device, or `null` until there is one. */
  uri: string | null;
  hasFailed: boolean;
  retry(): void;
}

/** Downloads the private picture at an API path once, into the account's own directory. */
export function useMediaFile(path: string | null): MediaFile {
  const { currentData, isError, refetch } = useGetMediaFileQuery(path ?? skipToken);
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = path !== null && isError;
  const retry = (): void => void (hasFailed && refetch());
  const retryOnReconnection = useEffectEvent(retry);

  useEffect(() => {
    if (isOnline) retryOnReconnection();
  }, [isOnline]);

  return { uri: currentData ?? null, hasFailed, retry };
}
