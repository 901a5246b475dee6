import type { KeyValueStorage } from '@/services/types';

import { getAccountPrefix } from './storageKeys';

/** Removes every row of the account, those of other features included. */
export async function clearAccount(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getAccountPrefix(userId)));
  if (keys.length > 0) await storage.multiRemove(keys);
}
