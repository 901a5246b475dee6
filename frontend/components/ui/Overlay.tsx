import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '@/hooks/app/useBackHandler';

import { useTheme } from './theme';

interface OverlayProps {
  /** Called on a tap on the backdrop and on Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Dims the whole app and shows `children` above it. The children render at the root of the app:
 * they see its providers, but not the route's navigation context.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  useBackHandler(onDismiss);
  // An open keyboard would cover `children`. The portal mounts them after this, so `autoFocus` still works.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(160)}
          exiting={FadeOut.duration(160)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        >
          <Pressable
            accessible={false}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
            testID="backdrop"
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
