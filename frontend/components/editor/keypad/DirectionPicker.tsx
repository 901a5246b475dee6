import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, radii, sizes, Touchable, useTheme } from '@/components/ui';
import type { Turn } from '@/domain/editor';

interface DirectionPickerProps {
  turns: Turn[];
  selectedTurnDeg: number;
  onChange: (turnDeg: number) => void;
}

/** One arrow for each direction in which the next wall can run. */
export function DirectionPicker({ turns, selectedTurnDeg, onChange }: DirectionPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Direction" style={[styles.track, { backgroundColor: colors.track }]}>
      {turns.map(({ turnDeg, angleDeg, label }) => {
        const isSelected = turnDeg === selectedTurnDeg;
        return (
          <Touchable
            key={turnDeg}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(turnDeg)}
            style={styles.option}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.accent }]}>
              <View style={{ transform: [{ rotate: `${angleDeg}deg` }] }}>
                <Icon name="arrow-forward" color={isSelected ? 'onAccent' : 'secondaryText'} />
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sm + 3 },
  option: { flex: 1, height: sizes.touchTarget, padding: 3 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
