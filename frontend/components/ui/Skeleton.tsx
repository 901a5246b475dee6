import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from './theme';
import { radii } from './tokens';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for content that is loading. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ backgroundColor: colors.track, borderRadius: radii.sm }, style, animatedStyle]}
    />
  );
}
