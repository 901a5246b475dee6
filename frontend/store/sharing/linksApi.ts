import type { LinkMode, ShareLink } from '@/types/sharing';

import { baseApi } from '../api';

const linksApi = baseApi.enhanceEndpoints({ addTagTypes: ['Links'] }).injectEndpoints({
  endpoints: (build) => ({
    getLinks: build.query<ShareLink[], string>({
      query: (planId) => ({ url: `/plans/${planId}/links`, isBackground: true }),
      providesTags: ['Links'],
    }),
    createLink: build.mutation<ShareLink, { planId: string; mode: LinkMode }>({
      query: ({ planId, mode }) => ({ method: 'POST', url: `/plans/${planId}/links`, data: { mode } }),
      invalidatesTags: ['Links'],
    }),
    revokeLink: build.mutation<void, string>({
      query: (token) => ({ method: 'DELETE', url: `/links/${token}` }),
      invalidatesTags: ['Links'],
    }),
  }),
});

export const { useCreateLinkMutation, useGetLinksQuery, useRevokeLinkMutation } = linksApi;
