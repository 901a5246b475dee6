import { randomUUID } from 'node:crypto';

import { disconnectedBilling } from '@/services/billing';
import type { Services, Subscribe } from '@/services/types';
import type { User } from '@/types/account';
import type { Tier } from '@/types/billing';

import { createBillingStatus, createInMemoryApi, type InMemoryApi } from '../inMemoryApi';
import { createMemoryFileCache } from './memoryFileCache';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** A boolean that a test sets and the app subscribes to. */
export interface Flag {
  subscribe: Subscribe<boolean>;
  setValue(value: boolean): void;
}

export interface TestServices {
  services: Services;
  api: InMemoryApi;
  /** An account that exists in `api`, with the password `TEST_PASSWORD`. */
  user: User;
  storage: MemoryStorage;
  appActivity: Flag;
  /** Switches airplane mode. For a server that is down, use `api.setReachable`. */
  setConnected(isConnected: boolean): void;
}

export function createFlag(initialValue: boolean, { reportsInitialValue = false } = {}): Flag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (reportsInitialValue) listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
  };
}

/** The services of a device with empty storage, a connection and no app store. */
export function createMemoryServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://localhost',
    openSocket: () => ({ send: () => undefined, close: () => undefined }),
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    fileCache: createMemoryFileCache(),
    connectivity: createFlag(true, { reportsInitialValue: true }),
    appActivity: createFlag(true),
    haptics: { playTick: () => undefined, playWarning: () => undefined },
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      Feed: () => null,
    },
    motion: { isAvailable: async () => false, subscribe: () => () => undefined },
    linking: { openUrl: async () => undefined, openSettings: async () => undefined },
    sharing: {
      shareLink: async () => undefined,
      copyText: async () => undefined,
      shareFile: async () => undefined,
      saveImageToGallery: async () => 'saved',
    },
    capture: {
      printPdf: async () => new ArrayBuffer(1),
      captureView: async () => new ArrayBuffer(1),
      captureGlFrame: async () => 'file:///frame.png',
    },
    photos: {
      takePhoto: async () => ({ uri: 'file:///camera.heic' }),
      pickPhoto: async () => ({ uri: 'file:///library.heic' }),
      convertPhoto: async ({ uri }) => ({ uri: `${uri}.jpg`, width: 1200, height: 900 }),
      readPhoto: async () => new ArrayBuffer(1),
    },
    uploadBytes: async () => undefined,
    billing: disconnectedBilling,
    socialSignIn: { requestGrant: async () => null },
    getLocaleUnits: () => 'metric',
    createUuid: randomUUID,
    getTimeMs: () => Date.now(),
    ...overrides,
  };
}

export interface TestServicesOptions {
  tier?: Tier;
  user?: Partial<User>;
  services?: Partial<Services>;
}

export function createTestServices({
  tier = 'starter',
  user,
  services,
}: TestServicesOptions = {}): TestServices {
  const api = createInMemoryApi();
  api.billing.status = createBillingStatus(tier);
  const storage = createMemoryStorage();
  const connectivity = createFlag(true, { reportsInitialValue: true });
  const appActivity = createFlag(true);
  return {
    services: createMemoryServices({
      httpAdapter: api.adapter,
      keyValueStorage: storage,
      connectivity,
      appActivity,
      ...services,
    }),
    api,
    user: api.addUser(user),
    storage,
    appActivity,
    setConnected(isConnected) {
      api.setReachable(isConnected);
      connectivity.setValue(isConnected);
    },
  };
}
