import type { GalleryPlan, RenderThread, StyleCard } from '@/types/rendering';

import { baseApi } from '../api';
import type { AppThunk } from '../createStore';
import { deleteStoredResponse, fetchOrReadStored } from './storedResponses';

/** A thread's tag has the thread's id. */
export const GALLERY_TAG_ID = 'gallery';

const getThreadPath = (threadId: string): string => `/render-threads/${threadId}`;

export const renderingApi = baseApi.enhanceEndpoints({ addTagTypes: ['Renderings'] }).injectEndpoints({
  endpoints: (build) => ({
    listRenderStyles: build.query<StyleCard[], void>({
      query: () => '/render-styles',
      keepUnusedDataFor: Infinity,
    }),
    // Both are kept on the device, so that what was opened also opens offline.
    getGallery: build.query<GalleryPlan[], void>({
      queryFn: (_argument, context) => fetchOrReadStored<GalleryPlan[]>('/renderings', context),
      providesTags: [{ type: 'Renderings', id: GALLERY_TAG_ID }],
      keepUnusedDataFor: Infinity,
    }),
    getRenderThread: build.query<RenderThread, string>({
      queryFn: (threadId, context) => fetchOrReadStored<RenderThread>(getThreadPath(threadId), context),
      providesTags: (_thread, _error, threadId) => [{ type: 'Renderings', id: threadId }],
      keepUnusedDataFor: Infinity,
    }),
    deleteRenderThread: build.mutation<void, string>({
      query: (threadId) => ({ method: 'DELETE', url: getThreadPath(threadId) }),
      onQueryStarted: (threadId, context) =>
        context.queryFulfilled.then(
          () => deleteStoredResponse(getThreadPath(threadId), context),
          () => undefined,
        ),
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
