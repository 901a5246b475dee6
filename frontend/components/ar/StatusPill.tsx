import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, darkColors, sizes, spacing } from '@/components/ui';
import type { TrackingStatus } from '@/domain/ar';

import { overlayPill, overlayText } from './overlayStyle';

export type PillStatus = TrackingStatus | 'choosing' | 'loading';

/** A status without a `dotColor` shows a spinner. */
const STATUSES: Record<PillStatus, { text: string; dotColor?: string }> = {
  choosing: { text: 'Choose a piece below', dotColor: darkColors.accent },
  starting: { text: 'Starting up' },
  loading: { text: 'Loading the piece' },
  searching: { text: 'Point at the floor', dotColor: darkColors.warning },
  aiming: { text: 'Tap the floor to place it', dotColor: darkColors.accent },
  placed: { text: 'Drag to move, twist to turn', dotColor: darkColors.success },
  outOfView: { text: 'Turn back, or tap to bring it here', dotColor: darkColors.warning },
};

export function StatusPill({ status }: { status: PillStatus }): ReactElement {
  const { text, dotColor } = STATUSES[status];
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={styles.pill}>
      {dotColor ? (
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
      ) : (
        <ActivityIndicator size="small" color={overlayText.color} />
      )}
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...overlayPill,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { ...overlayText, flexShrink: 1 },
});
