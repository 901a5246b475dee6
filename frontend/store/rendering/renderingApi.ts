import type { GalleryPlan, RenderThread, StyleCard } from '@/types/rendering';

import { baseApi } from '../api';
import type { AppThunk } from '../createStore';

/** A thread's tag has the thread's id. */
export const GALLERY_TAG_ID = 'gallery';

export const renderingApi = baseApi.enhanceEndpoints({ addTagTypes: ['Renderings'] }).injectEndpoints({
  endpoints: (build) => ({
    listRenderStyles: build.query<StyleCard[], void>({
      query: () => '/render-styles',
      keepUnusedDataFor: Infinity,
    }),
    // Both are kept for the session, so that what was opened also opens offline.
    getGallery: build.query<GalleryPlan[], void>({
      query: () => ({ url: '/renderings', isBackground: true }),
      providesTags: [{ type: 'Renderings', id: GALLERY_TAG_ID }],
      keepUnusedDataFor: Infinity,
    }),
    getRenderThread: build.query<RenderThread, string>({
      query: (threadId) => ({ url: `/render-threads/${threadId}`, isBackground: true }),
      providesTags: (_thread, _error, threadId) => [{ type: 'Renderings', id: threadId }],
      keepUnusedDataFor: Infinity,
    }),
    deleteRenderThread: build.mutation<void, string>({
      query: (threadId) => ({ method: 'DELETE', url: `/render-threads/${threadId}` }),
      invalidatesTags: ['Renderings'],
    }),
    deleteRendering: build.mutation<void, string>({
      query: (renderingId) => ({ method: 'DELETE', url: `/renderings/${renderingId}` }),
      invalidatesTags: ['Renderings'],
    }),
  }),
});

export const {
  useDeleteRenderingMutation,
  useDeleteRenderThreadMutation,
  useGetGalleryQuery,
  useGetRenderThreadQuery,
  useListRenderStylesQuery,
} = renderingApi;

/** Rejects with `ApiError`. */
export function downloadPicture(path: string): AppThunk<Promise<ArrayBuffer>> {
  return (_dispatch, _getState, { http }) => http.request<ArrayBuffer>({ url: path, isBinary: true });
}
