import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '@/domain/geometry';

import { useTheme } from './theme';
import { radii, sizes } from './tokens';

const THUMB_SIZE = 28;
/** A drag must be this far along the track to start, so that a vertical one scrolls the sheet. */
const ACTIVATION_DISTANCE = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  /** Read by screen readers in place of the percentage. */
  valueText?: string;
  /** Replaces the plain track. */
  track?: ReactNode;
  thumbStyle?: StyleProp<ViewStyle>;
  /** Called for each movement of the thumb, and for a tap on the track. */
  onChange: (ratio: number) => void;
  /** Called once after each gesture, with its last position, or `null` if it was cancelled. */
  onEnd?: (ratio: number | null) => void;
  /** Called for a screen reader's adjustment. */
  onStep: (direction: 1 | -1) => void;
}

export function Slider({
  label,
  ratio,
  valueText,
  track,
  thumbStyle,
  onChange,
  onEnd,
  onStep,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const getRatioAt = (x: number): number => clampNumber((x - THUMB_SIZE / 2) / travel, 0, 1);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`slider-${label}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onChange(getRatioAt(x)))
    .onEnd(({ x }, isCompleted) => onEnd?.(isCompleted ? getRatioAt(x) : null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onEnd(({ x }, isCompleted) => {
      // Touching the thumb without moving it changes nothing.
      if (!isCompleted || Math.abs(getRatioAt(x) - ratio) * travel < THUMB_SIZE / 2) return;
      onChange(getRatioAt(x));
      onEnd?.(getRatioAt(x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        {track ?? (
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <View
              style={[
                styles.track,
                { width: THUMB_SIZE / 2 + ratio * travel, backgroundColor: colors.accent },
              ]}
            />
          </View>
        )}
        <View style={[styles.thumb, { left: ratio * travel, backgroundColor: colors.handle }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    boxShadow: '0 1px 4px rgba(15, 23, 42, 0.36)',
  },
});
