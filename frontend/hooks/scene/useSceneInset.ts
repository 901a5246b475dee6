import { useIsFocused } from '@react-navigation/native';

import { usePreference } from '@/hooks/app/usePreference';

import { useCanUse3d, useSceneGuard } from './useOpenScene';

export interface SceneInsetState {
  /** `false` while another screen covers the editor, so that the inset builds no meshes then. */
  isShown: boolean;
  open(): void;
  close(): void;
}

/** Whether the editor shows its 3D inset. The device remembers the choice. */
export function useSceneInset(planId: string): SceneInsetState {
  const [isOpen, setIsOpen] = usePreference('isSceneInsetOpen');
  const canUse3d = useCanUse3d(planId);
  const isFocused = useIsFocused();
  const guardScene = useSceneGuard(planId);
  return {
    isShown: isOpen && canUse3d && isFocused,
    open: () => guardScene(() => setIsOpen(true)),
    close: () => setIsOpen(false),
  };
}
