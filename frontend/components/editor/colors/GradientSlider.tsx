import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, Slider } from '@/components/ui';
import { clampNumber } from '@/domain/geometry';

const ACCESSIBILITY_STEP = 0.05;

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
  return (
    <Slider
      label={label}
      ratio={ratio}
      track={
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={styles.track}
        />
      }
      thumbStyle={[styles.thumb, { backgroundColor: thumbColor }]}
      onChange={onChange}
      onStep={(direction) => onChange(clampNumber(ratio + direction * ACCESSIBILITY_STEP, 0, 1))}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 22, borderRadius: radii.pill },
  thumb: { borderWidth: 3, borderColor: 'white' },
});
