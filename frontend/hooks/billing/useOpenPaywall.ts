import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { isPaywallResolved } from '@/domain/billing';
import { selectBillingStatus } from '@/store/billing';
import { useAppStore } from '@/store/hooks';
import type { BillingStatus } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

type OpenPaywall = (reason: PaywallReason, resumeAction?: () => void) => void;

interface Interruption {
  reason: PaywallReason;
  status: BillingStatus;
  resumeAction: () => void;
}

/** Opens the Paywall. If the user comes back with a tier or a credit that meets `reason`, `resumeAction` runs. */
export function useOpenPaywall(): OpenPaywall {
  const navigation = useNavigation();
  const store = useAppStore();
  const interruptionRef = useRef<Interruption | null>(null);

  useFocusEffect(
    useCallback(() => {
      const interruption = interruptionRef.current;
      interruptionRef.current = null;
      const status = selectBillingStatus(store.getState());
      if (interruption && status && isPaywallResolved(interruption.reason, interruption.status, status))
        interruption.resumeAction();
    }, [store]),
  );

  return (reason, resumeAction) => {
    const status = selectBillingStatus(store.getState());
    interruptionRef.current = status && resumeAction ? { reason, status, resumeAction } : null;
    navigation.navigate('Paywall', { reason });
  };
}
