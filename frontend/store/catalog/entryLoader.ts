import isDeepEqual from 'fast-deep-equal';

import { getEntryFileName } from '@/domain/catalog';
import { isObjectId } from '@/domain/objects';
import type { HttpClient, HttpRequest } from '@/services/http';
import type { ProductEntry } from '@/types/catalog';
import { LIMITS } from '@/types/limits.generated';

import { selectIsOnline } from '../sync/syncSlice';
import { coalesceCalls } from '../sync/tasks';
import type { AccountFiles, CatalogContext } from './accountFiles';
import { entriesReceived } from './catalogSlice';
import { selectProductEntry, selectProductLinkToken } from './selectors';

type Lookup = Pick<HttpRequest, 'url' | 'isPublic' | 'linkToken'>;

const CATALOG_LOOKUP: Lookup = { url: '/catalog/products/lookup', isPublic: true };

export type LoadEntries = (productIds: readonly string[]) => Promise<void>;

/**
 * Returns a function that puts entries in the state: from the device at once, then from the API, which is asked
 * for each product once a session, and for a user's object, whose name and access change, on every call.
 * Concurrent calls share their requests, and none rejects.
 */
export function createEntryLoader(
  context: CatalogContext,
  files: AccountFiles,
  http: HttpClient,
): LoadEntries {
  const { dispatch, getState, isActive, userId } = context;
  const queuedIds = new Set<string>();
  const refreshedIds = new Set<string>();
  const isMissing = (productId: string): boolean => !selectProductEntry(getState(), productId);

  async function readEntry(productId: string): Promise<ProductEntry | null> {
    const fileName = getEntryFileName(productId);
    if (files.hasFile(fileName)) return files.readJson(fileName);
    // A product that was only seen in a list has no symbols until the API answers.
    const product = getState().catalog.seenProducts.find(({ id }) => id === productId);
    return product ? { product, symbols: {} } : null;
  }

  async function refreshBatch(ids: string[], lookup: Lookup): Promise<void> {
    const entries = await http
      .request<ProductEntry[]>({
        method: 'POST',
        data: { ids },
        isBackground: true,
        ...lookup,
      })
      .catch(() => null);
    if (!entries) return;
    for (const id of ids) if (!isObjectId(id)) refreshedIds.add(id);
    const changedEntries = entries.filter(
      (entry) => !isDeepEqual(entry, selectProductEntry(getState(), entry.product.id)),
    );
    if (changedEntries.length > 0) dispatch(entriesReceived(changedEntries));
    for (const entry of entries) {
      const fileName = getEntryFileName(entry.product.id);
      if (changedEntries.includes(entry) || !files.hasFile(fileName))
        await files.writeFile(fileName, JSON.stringify(entry));
    }
  }

  async function refreshEntries(ids: string[], lookup: Lookup): Promise<void> {
    while (ids.length > 0 && isActive() && selectIsOnline(getState()))
      await refreshBatch(ids.splice(0, LIMITS.maxProductLookupCount), lookup);
  }

  async function refreshObjectEntries(ids: string[]): Promise<void> {
    const linkTokens = ids.map((id) => selectProductLinkToken(getState(), id));
    for (const linkToken of new Set(linkTokens)) {
      const lookup = { url: '/objects/lookup', isPublic: userId === null, linkToken };
      await refreshEntries(
        ids.filter((_id, index) => linkTokens[index] === linkToken),
        lookup,
      );
    }
  }

  const refreshQueuedEntries = coalesceCalls(async () => {
    const ids = [...queuedIds].filter((id) => !refreshedIds.has(id));
    queuedIds.clear();
    await refreshEntries(
      ids.filter((id) => !isObjectId(id)),
      CATALOG_LOOKUP,
    );
    await refreshObjectEntries(ids.filter(isObjectId));
  });

  return async (productIds) => {
    await files.restore();
    const storedEntries = (await Promise.all(productIds.filter(isMissing).map(readEntry)))
      .filter((entry) => entry !== null)
      .filter(({ product }) => isMissing(product.id));
    if (storedEntries.length > 0) dispatch(entriesReceived(storedEntries));
    for (const id of productIds) queuedIds.add(id);
    await refreshQueuedEntries();
  };
}
