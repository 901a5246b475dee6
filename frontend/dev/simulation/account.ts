import axios from 'axios';

import { createHttpClient, type HttpClient } from '@/services/http';
import { saveCachedSession } from '@/store/session/sessionCache';
import type { SessionResponse } from '@/types/account';
import type { Tier } from '@/types/billing';
import type { PlanSummary } from '@/types/plan';
import type { PlanChanges, PlanSyncResponse } from '@/types/sync';

import { createMemoryStorage } from '../testing/memoryStorage';
import type { Device } from './client';

const DEVICE_COUNT = 3;
const DEV_PASSWORD = 'roomwright-dev';
/** Well within the life of an access token, so that no refresh alters the requests of a run. */
const SESSION_REUSE_MS = 5 * 60 * 1000;

/** One of the dev server's test logins, reached with no faults. */
export interface SimulatedAccount {
  /** Deletes the account's plans, and returns signed-in devices that hold nothing else. */
  prepareDevices(): Promise<Device[]>;
  listPlans(): Promise<PlanSummary[]>;
  getPlanContent(planId: string): Promise<PlanChanges>;
}

export function createSimulatedAccount(apiUrl: string, tier: Tier): SimulatedAccount {
  const storage = createMemoryStorage();
  const secureStorage = createMemoryStorage();
  const sendToServer = axios.getAdapter('http');
  const http: HttpClient = createHttpClient({
    apiUrl,
    secureStorage,
    httpAdapter: (config) => sendToServer({ ...config, proxy: false, timeout: 0 }),
  });
  let signInTimeMs = -Infinity;

  async function signIn(): Promise<void> {
    const data = { email: `${tier}@example.com`, password: DEV_PASSWORD };
    const { user, ...tokens } = await http.request<SessionResponse>({
      method: 'POST',
      url: '/auth/login',
      data,
      isPublic: true,
    });
    await http.setCredentials({ userId: user.id, ...tokens });
    await saveCachedSession(storage, { user, pendingUnits: null });
    signInTimeMs = Date.now();
  }

  const listPlans = (): Promise<PlanSummary[]> => http.request({ url: '/plans' });

  return {
    listPlans,
    getPlanContent: async (planId) =>
      (await http.request<PlanSyncResponse>({ url: `/plans/${planId}` })).changes,
    async prepareDevices() {
      if (Date.now() - signInTimeMs > SESSION_REUSE_MS) await signIn();
      for (const { id } of await listPlans()) await http.request({ method: 'DELETE', url: `/plans/${id}` });
      const device = {
        rows: storage.rows,
        secureRows: secureStorage.rows,
        isConnected: true,
        clockSkewMs: 0,
      };
      return Array.from({ length: DEVICE_COUNT }, () => ({ ...device }));
    },
  };
}
