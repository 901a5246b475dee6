import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, radii, sizes, Touchable, useTheme } from '@/components/ui';
import { readInput, type KeypadKey, type Quantity } from '@/domain/units';
import type { KeypadField } from '@/hooks/editor';

const KEY_GAP = 6;
const REGULAR_KEY_HEIGHT = 48;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** The submit key fills what the last row leaves. */
const KEY_ROWS: Record<'metric' | 'imperial' | 'angle', KeypadKey[][]> = {
  metric: [
    ['1', '2', '3', 'backspace'],
    ['4', '5', '6', 'cm'],
    ['7', '8', '9', 'm'],
    ['.', '0'],
  ],
  imperial: [
    ['1', '2', '3', '¼', 'backspace'],
    ['4', '5', '6', '½', 'ft'],
    ['7', '8', '9', '¾', 'in'],
    ['.', '0'],
  ],
  angle: [['1', '2', '3'], ['4', '5', '6'], ['7', '8', '9'], ['.', '0', 'backspace'], []],
};

const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  backspace: 'Delete last key',
  '.': 'Decimal point',
  cm: 'Centimetres',
  m: 'Metres',
  ft: 'Feet',
  in: 'Inches',
  '¼': 'One quarter',
  '½': 'One half',
  '¾': 'Three quarters',
};

function getKeyRows({ kind, units }: Quantity): KeypadKey[][] {
  return KEY_ROWS[kind === 'angle' ? kind : units];
}

interface KeypadProps {
  field: KeypadField;
  submitLabel: string;
  onSubmit: () => void;
}

export function Keypad({ field, submitLabel, onSubmit }: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const height = isCompact ? sizes.touchTarget : REGULAR_KEY_HEIGHT;
  const rows = getKeyRows(field.quantity);
  const keyWidth = `${100 / rows[0].length}%` as const;
  const impliedUnit = readInput(field.input, field.quantity)?.impliedUnit;

  return (
    <View style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={[styles.cell, { width: keyWidth }]}>
              <Touchable
                aria-label={KEY_LABELS[key] ?? key}
                testID={`key-${key}`}
                onPress={() => field.pressKey(key)}
                style={[styles.key, { height, backgroundColor: colors.field }]}
              >
                {key === 'backspace' ? (
                  <Icon name="backspace-outline" />
                ) : (
                  <AppText
                    variant={/^[a-z]/.test(key) ? 'heading' : 'title'}
                    color={key === impliedUnit ? 'accent' : 'text'}
                    maxFontSizeMultiplier={1.3}
                    style={styles.keyText}
                  >
                    {key}
                  </AppText>
                )}
              </Touchable>
            </View>
          ))}
          {rowIndex === rows.length - 1 && (
            <View style={[styles.cell, styles.submitCell]}>
              <Touchable
                aria-label={submitLabel}
                testID="key-submit"
                onPress={onSubmit}
                pressedScale={0.98}
                style={[styles.key, { height, backgroundColor: colors.accent }]}
              >
                <AppText
                  variant="heading"
                  color="onAccent"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {submitLabel}
                </AppText>
              </Touchable>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { margin: -KEY_GAP / 2 },
  row: { flexDirection: 'row' },
  cell: { padding: KEY_GAP / 2 },
  submitCell: { flex: 1 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm + 2 },
  keyText: { fontWeight: '500' },
});
