import { z } from 'zod';

import type { Services } from '@/services/types';

import { getDeviceKey } from './storageKeys';

/** Each launch numbers its operations in a range of its own, so none is reused even if a write was lost. */
const SEQUENCE_NUMBERS_PER_LAUNCH = 10_000_000;
/** A smaller change of the clock offset is network latency, and is ignored. */
const CLOCK_TOLERANCE_MS = 500;

const storedDeviceSchema = z.object({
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

export function createDeviceState(
  { keyValueStorage, createUuid, getTimeMs }: Pick<Services, 'keyValueStorage' | 'createUuid' | 'getTimeMs'>,
  userId: string,
): DeviceState {
  let device: StoredDevice = { deviceId: createUuid(), launchCount: 0, clockOffsetMs: 0 };
  let savedDevice: StoredDevice | null = null;
  let operationCount = 0;

  return {
    async load() {
      const stored = parseStoredDevice(await keyValueStorage.getItem(getDeviceKey(userId)));
      // A new identity starts from the clock, above the numbers of any queue that outlived its device row.
      const launchCount = stored ? stored.launchCount + 1 : Math.floor(getTimeMs() / 60_000);
      device = { ...(stored ?? device), launchCount };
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
