import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radii, sizes } from '@/components/ui';
import { clampNumber } from '@/domain/geometry';

const THUMB_SIZE = 30;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GradientSliderProps {
  label: string;
  gradient: readonly [string, string, ...string[]];
  thumbColor: string;
  /** From 0 to 1. */
  ratio: number;
  onChange: (ratio: number) => void;
}

export function GradientSlider({
  label,
  gradient,
  thumbColor,
  ratio,
  onChange,
}: GradientSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const moveThumb = ({ x }: { x: number }): void =>
    onChange(clampNumber((x - THUMB_SIZE / 2) / travel, 0, 1));
  const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(
            clampNumber(ratio + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP, 0, 1),
          )
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.track}
        />
        <View style={[styles.thumb, { left: ratio * travel, backgroundColor: thumbColor }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 22, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
});
