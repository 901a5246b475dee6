import { useContext } from 'react';

import { isProductLocked } from '@/domain/catalog';
import { useOpenPaywall } from '@/hooks/billing';
import type { Product } from '@/types/catalog';

import { OwnerCatalogContext, useHasFullCatalog } from './useHasFullCatalog';

/** Returns a function that runs an action on a product, after the Paywall if the product is locked. */
export function useProductGuard(): (product: Product, action: () => void) => void {
  const hasFullCatalog = useHasFullCatalog();
  const openPaywall = useOpenPaywall();
  const ownerCatalog = useContext(OwnerCatalogContext);
  return (product, action) => {
    if (!isProductLocked(product, hasFullCatalog)) action();
    else if (ownerCatalog) ownerCatalog.reportLockedProduct();
    else openPaywall('full_catalog', action);
  };
}
