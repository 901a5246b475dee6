import { useNavigation } from '@react-navigation/native';

import { useOpenPaywall } from '@/hooks/billing';
import { selectCapabilities } from '@/store/billing';
import { useAppStore } from '@/store/hooks';

/** Opens the Rendering Studio, after the Paywall on a tier that can hold no credits. */
export function useOpenStudio(): (planId?: string) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  return (planId) => {
    const openStudio = (): void => navigation.navigate('Studio', { planId });
    if (selectCapabilities(store.getState())?.canBuyCreditPacks) openStudio();
    else openPaywall('render', openStudio);
  };
}
