import { toApiError } from '@/services/http';

import type { QueryError } from '../api';
import type { RootState, ThunkExtra } from '../createStore';
import { getAccountPrefix } from '../persistence/storageKeys';
import { selectUser } from '../session/sessionSlice';

interface QueryContext {
  extra: unknown;
  getState(): unknown;
}

/** `null` with no session. */
function getStorageKey(path: string, { getState }: QueryContext): string | null {
  const userId = selectUser(getState() as RootState)?.id;
  return userId ? `${getAccountPrefix(userId)}renderings-v1${path}` : null;
}

export async function deleteStoredResponse(path: string, context: QueryContext): Promise<void> {
  const key = getStorageKey(path, context);
  if (key) await (context.extra as ThunkExtra).keyValueStorage.removeItem(key).catch(() => undefined);
}

/** Fetches `path` and stores the body. While no response arrives, it answers with the stored body. */
export async function fetchOrReadStored<Data>(
  path: string,
  context: QueryContext,
): Promise<{ data: Data } | { error: QueryError }> {
  const { http, keyValueStorage } = context.extra as ThunkExtra;
  const key = getStorageKey(path, context);
  const isSameAccount = (): boolean => key === getStorageKey(path, context);
  try {
    const data = await http.request<Data>({ url: path, isBackground: true });
    // A failed write costs only the offline copy.
    if (key && isSameAccount())
      await keyValueStorage.setItem(key, JSON.stringify(data)).catch(() => undefined);
    return { data };
  } catch (error) {
    const { code, status, fields } = toApiError(error);
    if (code === 'not_found') await deleteStoredResponse(path, context);
    const json = key && status === null ? await keyValueStorage.getItem(key).catch(() => null) : null;
    return json && isSameAccount() ? { data: JSON.parse(json) } : { error: { code, status, fields } };
  }
}
