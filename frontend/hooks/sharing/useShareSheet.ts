import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useOpenPaywall } from '@/hooks/billing';
import { selectCapabilities } from '@/store/billing';
import { useAppStore } from '@/store/hooks';
import { selectSharedBy } from '@/store/plans';

export interface ShareSheetState {
  /** The plan whose sheet is shown. The sheet would cover other routes, so it waits while one is on top. */
  planId: string | null;
  /** Opens the Paywall first when the tier leaves the sheet with nothing to offer. */
  open(planId: string): void;
  close(): void;
}

export function useShareSheet(): ShareSheetState {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const openPaywall = useOpenPaywall();
  const [openPlanId, setOpenPlanId] = useState<string | null>(null);

  return {
    planId: isFocused ? openPlanId : null,
    open(planId) {
      const capabilities = selectCapabilities(store.getState());
      const isAvailable =
        capabilities?.canShare || capabilities?.canExport || selectSharedBy(store.getState(), planId);
      if (isAvailable) setOpenPlanId(planId);
      else openPaywall('share', () => setOpenPlanId(planId));
    },
    close: () => setOpenPlanId(null),
  };
}
