import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText, lightColors, radii, shadows, spacing } from '@/components/ui';
import type { Dimension } from '@/domain/ar';
import type { LabelPoints } from '@/services/ar/ArStage';

/** The label is centred in a box of this size, so that it needs no measuring. */
const BOX_WIDTH = 120;
const BOX_HEIGHT = 40;

interface DimensionLabelProps {
  dimension: Dimension;
  text: string;
  labelPoints: SharedValue<LabelPoints>;
}

export function DimensionLabel({ dimension, text, labelPoints }: DimensionLabelProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const point = labelPoints.get()[dimension];
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: (point?.x ?? 0) - BOX_WIDTH / 2 },
        { translateY: (point?.y ?? 0) - BOX_HEIGHT / 2 },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID={`ar-label-${dimension}`} style={[styles.box, animatedStyle]}>
      <View style={styles.label}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    ...shadows.raised,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: lightColors.card,
  },
  text: { color: lightColors.text, fontWeight: '700' },
});
