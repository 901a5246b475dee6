import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, useTheme } from '@/components/ui';

/** A job that has only been queued still shows the start of the bar. */
const MIN_VISIBLE_PERCENT = 4;

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label = 'Progress' }: { value: number; label?: string }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * value);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.max(MIN_VISIBLE_PERCENT, percent)}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.aiTint }]}
    >
      <Animated.View style={[styles.track, { backgroundColor: colors.ai }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill },
});
