import { z } from 'zod';

import type { Services } from '@/services/types';

import { getDeviceKey } from './storageKeys';

/** Each launch numbers its operations in a range of its own, so none is reused even if a write was lost. */
const SEQUENCE_NUMBERS_PER_LAUNCH = 10_000_000;
/** A smaller change of the clock offset is network latency, and is ignored. */
const CLOCK_TOLERANCE_MS = 500;

const INSTALLATION_ID_KEY = 'sync.installationId';

const storedDeviceSchema = z.object({
  installationId: z.string(),
  deviceId: z.string(),
  launchCount: z.int(),
  clockOffsetMs: z.number(),
});

type StoredDevice = z.infer<typeof storedDeviceSchema>;

/** This device's identity, operation counter and clock, for one account. */
export interface DeviceState {
  /** Rejects when storage cannot be read. Call it before any other method. */
  load(): Promise<void>;
  /** Writes what changed. No operation may be stored or sent until it has resolved once. */
  save(): Promise<void>;
  isLaunchStored(): boolean;
  getDeviceId(): string;
  allocateSequenceNumber(): number;
  getServerTimeMs(): number;
  setServerTimeMs(serverTimeMs: number): void;
}

function parseStoredDevice(json: string | null): StoredDevice | null {
  try {
    return json === null ? null : storedDeviceSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn('The stored device row is invalid', error);
    return null;
  }
}

/** It is in secure storage, which does not follow AsyncStorage into a backup. `null` when that fails. */
async function loadInstallationId({ secureStorage, createUuid }: Services): Promise<string | null> {
  try {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;
    const installationId = createUuid();
    await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  } catch (error) {
    console.warn('Loading the installation id failed', error);
    return null;
  }
}

export function createDeviceState(services: Services, userId: string): DeviceState {
  const { keyValueStorage, createUuid, getTimeMs } = services;
  let device: StoredDevice = { installationId: '', deviceId: createUuid(), launchCount: 0, clockOffsetMs: 0 };
  let savedDevice: StoredDevice | null = null;
  let operationCount = 0;

  return {
    async load() {
      const stored = parseStoredDevice(await keyValueStorage.getItem(getDeviceKey(userId)));
      // A new identity starts from the clock, above the numbers of any queue that outlived its device row.
      const launchCount = stored ? stored.launchCount + 1 : Math.floor(getTimeMs() / 60_000);
      const installationId = (await loadInstallationId(services)) ?? stored?.installationId ?? '';
      // The server would drop the operations of one of two phones that shared a `deviceId` through a backup.
      const identity = stored?.installationId === installationId ? stored : device;
      device = { ...identity, installationId, launchCount };
    },
    async save() {
      const current = device;
      if (current === savedDevice) return;
      await keyValueStorage.setItem(getDeviceKey(userId), JSON.stringify(current));
      savedDevice = current;
    },
    isLaunchStored: () => savedDevice !== null,
    getDeviceId: () => device.deviceId,
    allocateSequenceNumber() {
      operationCount += 1;
      return device.launchCount * SEQUENCE_NUMBERS_PER_LAUNCH + operationCount;
    },
    getServerTimeMs: () => Math.round(getTimeMs() + device.clockOffsetMs),
    setServerTimeMs(serverTimeMs) {
      const clockOffsetMs = serverTimeMs - getTimeMs();
      if (Math.abs(clockOffsetMs - device.clockOffsetMs) > CLOCK_TOLERANCE_MS)
        device = { ...device, clockOffsetMs };
    },
  };
}
