import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, radii, shadows, spacing, useTheme } from '@/components/ui';
import { useHasSlowRequest } from '@/hooks/account';

/** Below the header of every screen. */
const TOP_OFFSET = 68;

export function SlowRequestIndicator(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!useHasSlowRequest()) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.pill, { top: insets.top + TOP_OFFSET, backgroundColor: colors.inverse }]}
    >
      <ActivityIndicator color={colors.onInverse} />
      <AppText variant="label" color="onInverse">
        Still working…
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
