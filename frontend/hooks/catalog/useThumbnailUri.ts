import { getThumbnailAsset } from '@/domain/catalog';
import { useServices } from '@/hooks/app/useServices';
import { selectCachedFileUri } from '@/store/catalog';
import { useAppSelector } from '@/store/hooks';

/** The thumbnail's file if it is kept for offline use, and otherwise its address in the API. */
export function useThumbnailUri(modelKey: string, color: string): string {
  const { apiUrl } = useServices();
  const { fileName, url } = getThumbnailAsset(modelKey, color);
  return useAppSelector((state) => selectCachedFileUri(state, fileName)) ?? apiUrl + url;
}
