import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from './theme';
import { radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            pressedScale={1}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && [shadows.raised, { backgroundColor: colors.thumb }]]}>
              <AppText variant="label" color={isSelected ? 'text' : 'secondaryText'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sm + TRACK_INSET },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: TRACK_INSET },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.sm },
});
