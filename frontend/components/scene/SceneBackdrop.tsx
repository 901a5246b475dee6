import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui';

/** The studio ground behind an orbit view. */
export function SceneBackdrop(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.canvas, colors.sceneGround]}
      locations={[0.12, 0.9]}
      style={StyleSheet.absoluteFill}
    />
  );
}
