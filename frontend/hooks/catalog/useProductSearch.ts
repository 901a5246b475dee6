import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import { filterProductsByName } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import { getErrorCode } from '@/services/http';
import { productsSeen, selectCachedProducts, useGetProductsInfiniteQuery } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';
import type { Product, ProductPage, ProductQuery } from '@/types/catalog';

export interface ProductSearch extends Omit<ProductPage, 'nextCursor'> {
  /** `loading` only until the first results. Those of the previous query stay while the next loads. */
  status: 'loading' | 'ready' | 'error';
  /** The results are the products on this device, matched by name. */
  isOffline: boolean;
  /** The results belong to the previous query. */
  isStale: boolean;
  nextPageStatus: 'none' | 'available' | 'failed';
  loadNextPage(): void;
  retry(): void;
}

const NO_PRODUCTS: Product[] = [];

/** Whether a query got no response, which sync may not have noticed yet. */
export function isConnectionError(error: unknown): boolean {
  return getErrorCode(error) === 'network_error' || getErrorCode(error) === 'timeout';
}

/** Searches the catalogue, a page at a time. Without `hasFullCatalog` the free products come first. */
export function useProductSearch(productQuery: ProductQuery, hasFullCatalog: boolean): ProductSearch {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const units = useUnits();
  const result = useGetProductsInfiniteQuery(
    isOnline ? { ...productQuery, freeFirst: !hasFullCatalog, units } : skipToken,
  );
  const { data, currentData, error, isError, isFetching, hasNextPage } = result;
  const hasFailed = isError && !isFetching;
  const isOffline = !isOnline || (hasFailed && !currentData && isConnectionError(error));
  const cachedProducts = useAppSelector((state) => (isOffline ? selectCachedProducts(state) : NO_PRODUCTS));
  const queryText = productQuery.query ?? '';
  const offlineProducts = useMemo(
    () => filterProductsByName(cachedProducts, queryText),
    [cachedProducts, queryText],
  );
  const products = useMemo(() => data?.pages.flatMap((page) => page.products) ?? NO_PRODUCTS, [data]);

  useEffect(() => {
    const lastPage = currentData?.pages[currentData.pages.length - 1];
    if (lastPage) dispatch(productsSeen(lastPage.products));
  }, [dispatch, currentData]);

  const emptySearch: ProductSearch = {
    status: 'ready',
    products: NO_PRODUCTS,
    totalCount: 0,
    chips: [],
    color: null,
    isNearestMatch: false,
    isOffline,
    isStale: false,
    nextPageStatus: 'none',
    loadNextPage: () => void (!isOffline && hasNextPage && !isFetching && result.fetchNextPage()),
    retry: () => void (isOnline && result.refetch()),
  };
  if (isOffline) return { ...emptySearch, products: offlineProducts, totalCount: offlineProducts.length };
  if (hasFailed && !currentData) return { ...emptySearch, status: 'error' };
  if (!data) return { ...emptySearch, status: 'loading' };

  const { totalCount, chips, color, isNearestMatch } = data.pages[0];
  const search = {
    ...emptySearch,
    products,
    totalCount,
    chips,
    color,
    isNearestMatch,
    isStale: !currentData,
  };
  return hasNextPage ? { ...search, nextPageStatus: hasFailed ? 'failed' : 'available' } : search;
}
