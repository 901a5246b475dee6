import { z } from 'zod';

import type { SecureStorage } from '../types';

const CREDENTIALS_KEY = 'session.credentials';

const credentialsSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export type Credentials = z.infer<typeof credentialsSchema>;

export interface CredentialStore {
  load(): Promise<Credentials | null>;
  /** Stores `credentials`, or removes them for null. Writes are applied in call order. */
  save(credentials: Credentials | null): Promise<void>;
}

/** Neither method rejects: with a failing keychain, a sign-in lasts until the app closes. */
export function createCredentialStore(secureStorage: SecureStorage): CredentialStore {
  let lastWrite = Promise.resolve();

  return {
    async load() {
      try {
        const json = await secureStorage.getItem(CREDENTIALS_KEY);
        return json === null ? null : credentialsSchema.parse(JSON.parse(json));
      } catch (error) {
        console.warn('Reading credentials from secure storage failed', error);
        return null;
      }
    },
    save(credentials) {
      lastWrite = lastWrite
        .then(() =>
          credentials
            ? secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
            : secureStorage.removeItem(CREDENTIALS_KEY),
        )
        .catch((error: unknown) => console.warn('Writing credentials to secure storage failed', error));
      return lastWrite;
    },
  };
}
