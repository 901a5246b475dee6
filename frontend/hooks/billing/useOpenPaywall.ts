import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { selectBillingStatus } from '@/store/billing';
import { useAppStore } from '@/store/hooks';
import type { Tier } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

type OpenPaywall = (reason: PaywallReason, resumeAction?: () => void) => void;

/** Opens the Paywall. If the user comes back from it on another tier, `resumeAction` runs. */
export function useOpenPaywall(): OpenPaywall {
  const navigation = useNavigation();
  const store = useAppStore();
  const interruptionRef = useRef<{ tier?: Tier; resumeAction?: () => void } | null>(null);

  useFocusEffect(
    useCallback(() => {
      const interruption = interruptionRef.current;
      interruptionRef.current = null;
      if (interruption && interruption.tier !== selectBillingStatus(store.getState())?.tier)
        interruption.resumeAction?.();
    }, [store]),
  );

  return (reason, resumeAction) => {
    interruptionRef.current = { tier: selectBillingStatus(store.getState())?.tier, resumeAction };
    navigation.navigate('Paywall', { reason });
  };
}
