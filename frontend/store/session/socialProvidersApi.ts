import type { SocialProvider, SocialProviderList } from '@/types/account';

import { baseApi } from '../api';

const socialProvidersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSocialProviders: build.query<SocialProvider[], void>({
      query: () => ({ url: '/auth/providers', isPublic: true, isBackground: true }),
      transformResponse: (response: SocialProviderList) => response.providers,
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useGetSocialProvidersQuery } = socialProvidersApi;
