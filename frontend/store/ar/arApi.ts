import { addRecentPiece } from '@/domain/ar';
import type { ArLinks, ArLinksRequest, ArPiece } from '@/types/ar';

import { baseApi } from '../api';
import type { RootState, ThunkExtra } from '../createStore';
import { getAccountPrefix } from '../persistence/storageKeys';
import { selectUser } from '../session';

function getStorageKey(state: unknown): string | null {
  const user = selectUser(state as RootState);
  return user && `${getAccountPrefix(user.id)}ar/recentPieces`;
}

/** Storage that cannot be read or written costs only the list of recent pieces. */
async function readRecentPieces({ keyValueStorage }: ThunkExtra, key: string | null): Promise<ArPiece[]> {
  const storedText = key && (await keyValueStorage.getItem(key).catch(() => null));
  return JSON.parse(storedText ?? '[]');
}

export const { useCreateArLinksMutation, useGetRecentPiecesQuery, useSaveRecentPieceMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['RecentPieces'] })
  .injectEndpoints({
    endpoints: (build) => ({
      createArLinks: build.mutation<ArLinks, ArLinksRequest>({
        query: (data) => ({ method: 'POST', url: '/ar/links', data }),
      }),
      getRecentPieces: build.query<ArPiece[], void>({
        queryFn: async (_argument, { extra, getState }) => ({
          data: await readRecentPieces(extra as ThunkExtra, getStorageKey(getState())),
        }),
        providesTags: ['RecentPieces'],
      }),
      saveRecentPiece: build.mutation<null, ArPiece>({
        async queryFn(piece, { extra, getState }) {
          const services = extra as ThunkExtra;
          const key = getStorageKey(getState());
          const pieces = addRecentPiece(await readRecentPieces(services, key), piece);
          if (key) await services.keyValueStorage.setItem(key, JSON.stringify(pieces)).catch(() => undefined);
          return { data: null };
        },
        invalidatesTags: ['RecentPieces'],
      }),
    }),
  });
