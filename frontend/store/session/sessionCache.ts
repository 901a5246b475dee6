import { z } from 'zod';

import type { KeyValueStorage } from '@/services/types';
import type { User } from '@/types/account';
import type { Units } from '@/types/plan';

const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

/** What the app needs to open signed in with no server. The tokens are in secure storage. */
export interface CachedSession {
  user: User;
  pendingUnits: Units | null;
}

const unitsSchema = z.enum(['metric', 'imperial']);
const storedSessionSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    units: unitsSchema,
    hasPassword: z.boolean(),
    createdAt: z.string(),
  }),
  pendingUnits: unitsSchema.nullable(),
});

export async function loadCachedSession(storage: KeyValueStorage): Promise<CachedSession | null> {
  try {
    const json = await storage.getItem(SESSION_KEY);
    if (json === null) return null;
    const { user, pendingUnits } = storedSessionSchema.parse(JSON.parse(json));
    return { user, pendingUnits };
  } catch (error) {
    console.warn('Reading the cached session failed', error);
    return null;
  }
}

/** Stores `session`, or removes it for null. A failure costs at most another sign-in, so it never rejects. */
export async function saveCachedSession(
  storage: KeyValueStorage,
  session: CachedSession | null,
): Promise<void> {
  try {
    if (session)
      await storage.setItem(SESSION_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, ...session }));
    else await storage.removeItem(SESSION_KEY);
  } catch (error) {
    console.warn('Writing the cached session failed', error);
  }
}
