import type { UnknownAction } from '@reduxjs/toolkit';

import { findEvictableFileNames } from '@/domain/catalog';
import type { FileCache } from '@/services/types';

import type { RootState } from '../createStore';
import { coalesceCalls } from '../sync/tasks';
import { catalogRestored, fileRemoved, fileWritten, type CatalogManifest } from './catalogSlice';
import { selectPlacedFileNames } from './selectors';

const MANIFEST_FILE_NAME = 'manifest.json';
const EMPTY_MANIFEST: CatalogManifest = { seenProducts: [], usesByPlanId: {} };

export interface CatalogContext {
  /** `null` while nobody is signed in, when nothing is stored. */
  userId: string | null;
  /** `false` once another account, or none, is signed in. */
  isActive(): boolean;
  /** Does nothing unless `isActive()`. */
  dispatch(action: UnknownAction): void;
  getState(): RootState;
}

/** An account's catalogue files. No method rejects: a file that is unreadable or unwritable is a cache miss. */
export interface AccountFiles {
  /** Reads the manifest and the file list into the state, once. */
  restore(): Promise<void>;
  hasFile(name: string): boolean;
  readJson<Value>(name: string): Promise<Value | null>;
  readBytes(name: string): Promise<ArrayBuffer | null>;
  writeFile(name: string, content: string | ArrayBuffer): Promise<void>;
  deleteFile(name: string): Promise<void>;
  saveManifest(): Promise<void>;
  evictUnusedFiles(): Promise<void>;
}

export function getCatalogDirectoryName(userId: string): string {
  return `catalog-v1-${userId}`;
}

export function createAccountFiles(context: CatalogContext, fileCache: FileCache): AccountFiles {
  const { userId, isActive, dispatch, getState } = context;
  const hasFile = (name: string): boolean => name in getState().catalog.files;
  let restoration: Promise<void> | undefined;

  async function runFileTask<Result>(
    task: (directoryName: string) => Promise<Result>,
  ): Promise<Result | null> {
    if (userId === null || !isActive()) return null;
    return task(getCatalogDirectoryName(userId)).catch((error: unknown) => {
      console.warn('Accessing the catalogue cache failed', error);
      return null;
    });
  }

  async function readFile<Content>(
    name: string,
    readContent: (directoryName: string) => Promise<Content>,
  ): Promise<Content | null> {
    if (!hasFile(name)) return null;
    const content = await runFileTask(readContent);
    if (content === null) dispatch(fileRemoved(name));
    return content;
  }

  async function parseFile<Value>(directoryName: string, name: string): Promise<Value> {
    return JSON.parse(await fileCache.readText(directoryName, name));
  }

  async function readManifest(): Promise<void> {
    if (userId === null) return;
    const files = (await runFileTask(fileCache.listFiles)) ?? [];
    const manifest = files.some(({ name }) => name === MANIFEST_FILE_NAME)
      ? await runFileTask((directoryName) => parseFile<CatalogManifest>(directoryName, MANIFEST_FILE_NAME))
      : null;
    dispatch(catalogRestored({ ...(manifest ?? EMPTY_MANIFEST), files }));
  }

  const restore = (): Promise<void> => (restoration ??= readManifest());

  async function writeFile(name: string, content: string | ArrayBuffer): Promise<void> {
    const file = await runFileTask((directoryName) => fileCache.writeFile(directoryName, name, content));
    if (file) dispatch(fileWritten(file));
  }

  async function deleteFile(name: string): Promise<void> {
    dispatch(fileRemoved(name));
    await runFileTask((directoryName) => fileCache.deleteFile(directoryName, name));
  }

  return {
    restore,
    hasFile,
    writeFile,
    deleteFile,
    readJson: <Value>(name: string) =>
      readFile(name, (directoryName) => parseFile<Value>(directoryName, name)),
    readBytes: (name) => readFile(name, (directoryName) => fileCache.readBytes(directoryName, name)),
    saveManifest: coalesceCalls(async () => {
      await restore();
      const { seenProducts, usesByPlanId } = getState().catalog;
      await writeFile(MANIFEST_FILE_NAME, JSON.stringify({ seenProducts, usesByPlanId }));
    }),
    async evictUnusedFiles() {
      const files = Object.values(getState().catalog.files).filter((file) => file !== undefined);
      const usedNames = new Set([MANIFEST_FILE_NAME, ...selectPlacedFileNames(getState())]);
      for (const name of findEvictableFileNames(files, usedNames)) await deleteFile(name);
    },
  };
}
