import type { CatalogFacets, ProductPage, ProductQuery } from '@/types/catalog';
import type { Units } from '@/types/plan';

import { baseApi } from '../api';

const FACETS_LIFETIME_SECONDS = 3600;

export const { useGetFacetsQuery, useGetProductsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFacets: build.query<CatalogFacets, void>({
      query: () => ({ url: '/catalog/facets', isPublic: true }),
      keepUnusedDataFor: FACETS_LIFETIME_SECONDS,
    }),
    getProducts: build.infiniteQuery<
      ProductPage,
      ProductQuery & { freeFirst: boolean; units: Units },
      number
    >({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/catalog/products',
        params: { ...queryArg, cursor: pageParam },
        isPublic: true,
      }),
    }),
  }),
});
