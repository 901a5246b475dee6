import { useNavigation } from '@react-navigation/native';

import { useOpenPaywall } from '@/hooks/billing';
import { selectCapabilities } from '@/store/billing';
import { useAppSelector, useAppStore } from '@/store/hooks';

export function useCanUse3d(): boolean {
  return useAppSelector(selectCapabilities)?.canUse3d === true;
}

/** Runs an action at once on a tier with 3D. Otherwise it opens the Paywall, and runs it after an upgrade. */
export function useSceneGuard(): (action: () => void) => void {
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  return (action) => {
    if (selectCapabilities(store.getState())?.canUse3d) action();
    else openPaywall('scene', action);
  };
}

export function useOpenScene(planId: string): () => void {
  const navigation = useNavigation();
  const guardScene = useSceneGuard();
  return () => guardScene(() => navigation.navigate('Scene', { planId }));
}
