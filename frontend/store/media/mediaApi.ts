import { findEvictableFileNames } from '@/domain/catalog';
import { ApiError, toApiError } from '@/services/http';
import type { FileCache } from '@/services/types';

import { baseApi } from '../api';
import type { AppThunk, RootState, ThunkExtra } from '../createStore';
import { selectUser } from '../session/sessionSlice';

const MAX_CACHE_BYTE_COUNT = 256 * 1024 * 1024;

type UrisByFileName = Partial<Record<string, string>>;

export function getMediaDirectoryName(userId: string): string {
  return `media-v1-${userId}`;
}

export function getMediaPath(mediaKey: string): string {
  return `/media/${mediaKey}`;
}

/** Distinct paths give distinct names, which hold only letters, digits, "-" and "_". */
export function getMediaFileName(path: string): string {
  return path.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** Deletes the oldest files past the cache's size, and lists the others. */
async function listStoredFiles(fileCache: FileCache, directoryName: string): Promise<UrisByFileName> {
  const files = await fileCache.listFiles(directoryName);
  const evictedNames = findEvictableFileNames(files, new Set(), MAX_CACHE_BYTE_COUNT);
  for (const name of evictedNames) await fileCache.deleteFile(directoryName, name);
  return Object.fromEntries(
    files.filter(({ name }) => !evictedNames.includes(name)).map(({ name, uri }) => [name, uri]),
  );
}

// Both results hold until a file is deleted or the session ends, which empties the query cache.
const storedFilesApi = baseApi.enhanceEndpoints({ addTagTypes: ['MediaFile'] }).injectEndpoints({
  endpoints: (build) => ({
    listMediaFiles: build.query<UrisByFileName, string>({
      queryFn: async (directoryName, { extra }) => ({
        data: await listStoredFiles((extra as ThunkExtra).fileCache, directoryName).catch(() => ({})),
      }),
      providesTags: (_uris, _error, directoryName) => [{ type: 'MediaFile', id: directoryName }],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const mediaApi = storedFilesApi.injectEndpoints({
  endpoints: (build) => ({
    /** The URI of a local copy of the private picture at an API path, whose content must never change. */
    getMediaFile: build.query<string, string>({
      async queryFn(path, { dispatch, getState, extra }) {
        const { fileCache, http } = extra as ThunkExtra;
        const getUserId = (): string | undefined => selectUser(getState() as RootState)?.id;
        const userId = getUserId();
        try {
          if (!userId) throw new ApiError('cancelled');
          const directoryName = getMediaDirectoryName(userId);
          const listing = dispatch(
            storedFilesApi.endpoints.listMediaFiles.initiate(directoryName, { subscribe: false }),
          );
          const storedUri = (await listing).data?.[getMediaFileName(path)];
          if (getUserId() !== userId) throw new ApiError('cancelled');
          if (storedUri) return { data: storedUri };
          const bytes = await http.request<ArrayBuffer>({ url: path, isBinary: true, isBackground: true });
          return { data: (await fileCache.writeFile(directoryName, getMediaFileName(path), bytes)).uri };
        } catch (error) {
          const { code, status, fields } = toApiError(error);
          return { error: { code, status, fields } };
        }
      },
      providesTags: (_uri, _error, path) => [{ type: 'MediaFile', id: path }],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { useGetMediaFileQuery } = mediaApi;

/** Deletes the local copy of the picture at an API path. */
export function deleteMediaFile(userId: string, path: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileCache }) => {
    const directoryName = getMediaDirectoryName(userId);
    await fileCache.deleteFile(directoryName, getMediaFileName(path));
    dispatch(mediaApi.util.invalidateTags([directoryName, path].map((id) => ({ type: 'MediaFile', id }))));
  };
}
