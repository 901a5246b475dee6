import type { UserObject } from '@/types/objects';

import { baseApi } from '../api';
import type { AppThunk, RootState, ThunkExtra } from '../createStore';
import { getAccountPrefix } from '../persistence/storageKeys';
import { selectUser } from '../session';

function getStorageKey(state: unknown): string | null {
  const user = selectUser(state as RootState);
  return user && `${getAccountPrefix(user.id)}objects/list`;
}

const objectsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Objects'] }).injectEndpoints({
  endpoints: (build) => ({
    /** When the request fails, the device's last copy answers. A storage failure costs only that copy. */
    listObjects: build.query<UserObject[], void>({
      async queryFn(_argument, { extra, getState }, _options, sendQuery) {
        const { keyValueStorage } = extra as ThunkExtra;
        const key = getStorageKey(getState());
        const { data, error } = await sendQuery({ url: '/objects', isBackground: true });
        if (!error) {
          if (key) await keyValueStorage.setItem(key, JSON.stringify(data)).catch(() => undefined);
          return { data: data as UserObject[] };
        }
        const storedText = key && (await keyValueStorage.getItem(key).catch(() => null));
        return storedText ? { data: JSON.parse(storedText) } : { error };
      },
      providesTags: ['Objects'],
    }),
    renameObject: build.mutation<void, { objectId: string; name: string }>({
      query: ({ objectId, name }) => ({ method: 'PATCH', url: `/objects/${objectId}`, data: { name } }),
      invalidatesTags: ['Objects'],
    }),
    deleteObject: build.mutation<void, string>({
      query: (objectId) => ({ method: 'DELETE', url: `/objects/${objectId}` }),
      invalidatesTags: ['Objects'],
    }),
  }),
});

export const { useDeleteObjectMutation, useListObjectsQuery, useRenameObjectMutation } = objectsApi;

export function invalidateObjects(): AppThunk {
  return (dispatch) => void dispatch(objectsApi.util.invalidateTags(['Objects']));
}
