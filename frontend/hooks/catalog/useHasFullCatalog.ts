import { createContext, useContext } from 'react';

import { selectCapabilities } from '@/store/billing';
import { useAppSelector } from '@/store/hooks';

interface OwnerCatalog {
  hasFullCatalog: boolean;
  /** Replaces the Paywall, since the user's own tier makes no difference. */
  reportLockedProduct(): void;
}

/** Set inside someone else's plan. */
export const OwnerCatalogContext = createContext<OwnerCatalog | null>(null);

/** Whether paid products can be placed. */
export function useHasFullCatalog(): boolean {
  const hasFullCatalog = useAppSelector((state) => selectCapabilities(state)?.hasFullCatalog ?? false);
  return useContext(OwnerCatalogContext)?.hasFullCatalog ?? hasFullCatalog;
}
