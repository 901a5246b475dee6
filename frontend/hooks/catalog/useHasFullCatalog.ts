import { selectCapabilities } from '@/store/billing';
import { useAppSelector } from '@/store/hooks';

/** Whether paid products can be placed. */
export function useHasFullCatalog(): boolean {
  return useAppSelector((state) => selectCapabilities(state)?.hasFullCatalog ?? false);
}
