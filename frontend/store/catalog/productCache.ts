import type { Asset } from '@/domain/catalog';

import { selectCapabilities } from '../billing/billingSlice';
import type { AppThunk, ThunkExtra } from '../createStore';
import { selectUser } from '../session/sessionSlice';
import { selectIsOnline } from '../sync/syncSlice';
import { coalesceCalls, createKeyedMutex } from '../sync/tasks';
import { createAccountFiles, type CatalogContext } from './accountFiles';
import { createEntryLoader, type LoadEntries } from './entryLoader';
import { selectAssetGrant, selectPlacedAssets, selectPlacedProductIds } from './selectors';

/** The catalogue data of one sign-in, or of the time between two. */
export interface ProductCache {
  loadEntries: LoadEntries;
  /** Reads the asset's file, or downloads and stores it. Rejects with `ApiError`. */
  loadAsset(asset: Asset): Promise<ArrayBuffer>;
  /** Removes the asset's file, so that the next load downloads it. Never rejects. */
  discardAsset(asset: Asset): Promise<void>;
  /** Stores the placed products' entries and, with offline access, their assets. Never rejects. */
  cachePlacedProducts(): Promise<void>;
  saveManifest(): Promise<void>;
}

function createProductCache(context: CatalogContext, { fileCache, http }: ThunkExtra): ProductCache {
  const { userId, getState, isActive } = context;
  const files = createAccountFiles(context, fileCache);
  const loadEntries = createEntryLoader(context, files, http);
  const isPublic = userId === null;
  const runExclusive = createKeyedMutex();

  const loadAsset: ProductCache['loadAsset'] = (asset) =>
    runExclusive(asset.fileName, async () => {
      const { fileName, url } = asset;
      await files.restore();
      const storedBytes = await files.readBytes(fileName);
      if (storedBytes) return storedBytes;
      const grant = selectAssetGrant(getState(), asset);
      const bytes = await http.request<ArrayBuffer>({
        url,
        isPublic,
        isBinary: true,
        isBackground: true,
        ...grant,
      });
      await files.writeFile(fileName, bytes);
      return bytes;
    });

  const discardAsset: ProductCache['discardAsset'] = ({ fileName }) =>
    runExclusive(fileName, () => files.deleteFile(fileName));

  const cachePlacedProducts = coalesceCalls(async () => {
    await files.restore();
    await loadEntries(selectPlacedProductIds(getState()));
    await files.evictUnusedFiles();
    if (!selectCapabilities(getState())?.hasOfflineAccess) return;
    for (const asset of selectPlacedAssets(getState())) {
      if (!isActive() || !selectIsOnline(getState())) return;
      // A failed download leaves the account short of ready, and the next sync tries it again.
      if (!files.hasFile(asset.fileName)) await loadAsset(asset).catch(() => undefined);
    }
  });

  return { loadEntries, loadAsset, discardAsset, cachePlacedProducts, saveManifest: files.saveManifest };
}

/** Returns the current cache, which is created on its first use after a session starts or ends. */
export function getProductCache(): AppThunk<ProductCache> {
  return (dispatch, getState, extra) => {
    if (extra.catalog.cache) return extra.catalog.cache;
    const isActive = (): boolean => extra.catalog.cache === cache;
    const cache = createProductCache(
      {
        userId: selectUser(getState())?.id ?? null,
        isActive,
        dispatch: (action) => void (isActive() && dispatch(action)),
        getState,
      },
      extra,
    );
    extra.catalog.cache = cache;
    return cache;
  };
}
