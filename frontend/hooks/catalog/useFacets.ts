import { skipToken } from '@reduxjs/toolkit/query';

import { useGetFacetsQuery } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';
import type { CatalogFacets } from '@/types/catalog';

import { isConnectionError } from './useProductSearch';

export interface FacetsResult {
  status: 'loading' | 'ready' | 'offline' | 'error';
  facets: CatalogFacets | undefined;
  retry(): void;
}

export function useFacets(): FacetsResult {
  const isOnline = useAppSelector(selectIsOnline);
  const {
    data: facets,
    error,
    isError,
    isFetching,
    refetch,
  } = useGetFacetsQuery(isOnline ? undefined : skipToken);

  function getStatus(): FacetsResult['status'] {
    if (!isOnline) return 'offline';
    if (facets) return 'ready';
    if (!isError || isFetching) return 'loading';
    return isConnectionError(error) ? 'offline' : 'error';
  }

  return { status: getStatus(), facets, retry: () => void (isOnline && refetch()) };
}
