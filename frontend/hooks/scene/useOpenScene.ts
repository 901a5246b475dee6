import { useNavigation } from '@react-navigation/native';

import { useOpenPaywall } from '@/hooks/billing';
import { selectCapabilities } from '@/store/billing';
import type { RootState } from '@/store/createStore';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectSharedBy } from '@/store/plans';

/** A collaborator has 3D inside a shared plan on any tier. */
function selectCanUse3d(state: RootState, planId: string): boolean {
  return selectCapabilities(state)?.canUse3d === true || selectSharedBy(state, planId) !== null;
}

export function useCanUse3d(planId: string): boolean {
  return useAppSelector((state) => selectCanUse3d(state, planId));
}

/** Runs an action at once if the plan can be seen in 3D. Otherwise it opens the Paywall, and runs it after an upgrade. */
export function useSceneGuard(planId: string): (action: () => void) => void {
  const store = useAppStore();
  const openPaywall = useOpenPaywall();
  return (action) => {
    if (selectCanUse3d(store.getState(), planId)) action();
    else openPaywall('scene', action);
  };
}

export function useOpenScene(planId: string): () => void {
  const navigation = useNavigation();
  const guardScene = useSceneGuard(planId);
  return () => guardScene(() => navigation.navigate('Scene', { planId }));
}
