import type { AxiosAdapter } from 'axios';

import type { Units } from '@/types/plan';

import type { Camera, Motion } from './ar/types';
import type { Billing } from './billing';
import type { Capture } from './capture';
import type { OpenSocket } from './live/socket';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { SocialSignIn } from './socialSignIn';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Storage for tokens: the keychain or keystore. Keys hold only letters, digits, ".", "-" and "_". */
export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface CachedFile {
  name: string;
  /** An image source can read it. */
  uri: string;
  byteCount: number;
  writtenAtMs: number;
}

/** Downloads kept in the app's own directories. The reads reject when there is no such file. */
export interface FileCache {
  listFiles(directoryName: string): Promise<CachedFile[]>;
  readBytes(directoryName: string, name: string): Promise<ArrayBuffer>;
  readText(directoryName: string, name: string): Promise<string>;
  writeFile(directoryName: string, name: string, content: string | ArrayBuffer): Promise<CachedFile>;
  deleteFile(directoryName: string, name: string): Promise<void>;
  deleteDirectory(directoryName: string): Promise<void>;
}

/** Calls `listener` on every change and returns a function that unsubscribes it. */
export type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

export interface Haptics {
  /** A light tick, for a press or a snap. */
  playTick(): void;
  /** For an edit that was refused or stopped at a limit. */
  playWarning(): void;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `registerApp`. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's network transport. Absent on a device. */
  httpAdapter?: AxiosAdapter;
  openSocket: OpenSocket;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileCache: FileCache;
  /** Reports whether the device has a network connection, starting with the current state. */
  connectivity: { subscribe: Subscribe<boolean> };
  /** Reports whether the app is in the foreground. */
  appActivity: { subscribe: Subscribe<boolean> };
  haptics: Haptics;
  camera: Camera;
  motion: Motion;
  /** Both leave the app. `openSettings` shows its page in the device's settings. */
  linking: { openUrl(url: string): Promise<void>; openSettings(): Promise<void> };
  sharing: Sharing;
  capture: Capture;
  photos: Photos;
  /** Sends a file to a signed upload target, outside the API client and its credentials. */
  uploadBytes(url: string, bytes: ArrayBuffer): Promise<void>;
  billing: Billing;
  socialSignIn: SocialSignIn;
  getLocaleUnits(): Units;
  createUuid(): string;
  /** The device clock in epoch milliseconds. It may be wrong. */
  getTimeMs(): number;
}
