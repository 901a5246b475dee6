import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/components/ui';
import { getScaleBarStep, LABEL_FONTS } from '@/domain/drawing';
import type { Units } from '@/types/plan';

import type { Viewport } from './useViewport';

// A text input is the one native view whose text can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export interface ScaleBarProps {
  viewport: Viewport;
  units: Units;
  /** The distance from the bottom of the parent, in points. */
  bottom: number;
}

export function ScaleBar({ viewport, units, bottom }: ScaleBarProps): ReactElement {
  const { colors } = useTheme();
  const { scale } = viewport;
  const barStyle = useAnimatedStyle(() => ({
    width: getScaleBarStep(scale.get(), units).lengthCm * scale.get(),
  }));
  const textProps = useAnimatedProps(() => {
    const { text } = getScaleBarStep(scale.get(), units);
    return { text, defaultValue: text };
  });
  return (
    <View aria-hidden style={[styles.container, { bottom }]}>
      <View style={[styles.backing, { backgroundColor: colors.canvas }]} />
      <AnimatedTextInput
        testID="scale-bar-text"
        animatedProps={textProps}
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        style={[styles.text, { color: colors.secondaryText }]}
      />
      <Animated.View
        testID="scale-bar"
        style={[styles.bar, { borderColor: colors.secondaryText }, barStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    pointerEvents: 'none',
  },
  // Keeps the bar legible over a floor of any colour.
  backing: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.sm,
    opacity: 0.88,
  },
  text: {
    position: 'relative',
    width: 44,
    padding: 0,
    paddingLeft: spacing.xs,
    marginBottom: -2,
    fontSize: LABEL_FONTS.length.fontSize,
    fontWeight: '600',
  },
  bar: { height: 6, borderLeftWidth: 1.25, borderRightWidth: 1.25, borderBottomWidth: 1.25 },
});
