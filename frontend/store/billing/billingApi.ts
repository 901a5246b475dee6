import type { StoreProduct } from '@/services/billing';
import type { Services } from '@/services/types';
import type { BillingOffers, CreditHistoryPage } from '@/types/billing';

import { baseApi } from '../api';

export const { useGetOffersQuery, useGetStoreProductsQuery, useGetCreditHistoryInfiniteQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getOffers: build.query<BillingOffers, void>({ query: () => '/billing/offers' }),
      getStoreProducts: build.query<StoreProduct[], void>({
        queryFn: (_argument, { extra }) =>
          (extra as Services).billing.getProducts().then(
            (data) => ({ data }),
            () => ({ error: { code: 'store_unavailable' as const, status: null, fields: {} } }),
          ),
      }),
      getCreditHistory: build.infiniteQuery<CreditHistoryPage, void, number | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        query: ({ pageParam }) => ({ url: '/billing/credits', params: { cursor: pageParam ?? undefined } }),
        keepUnusedDataFor: 0,
      }),
    }),
  });
