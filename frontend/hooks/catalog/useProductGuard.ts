import { isProductLocked } from '@/domain/catalog';
import { useOpenPaywall } from '@/hooks/billing';
import type { Product } from '@/types/catalog';

import { useHasFullCatalog } from './useHasFullCatalog';

/** Returns a function that runs an action on a product, after the Paywall if the product is locked. */
export function useProductGuard(): (product: Product, action: () => void) => void {
  const hasFullCatalog = useHasFullCatalog();
  const openPaywall = useOpenPaywall();
  return (product, action) =>
    isProductLocked(product, hasFullCatalog) ? openPaywall('full_catalog', action) : action();
}
