import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, IconButton, spacing, useTheme } from '@/components/ui';
import { formatQuantity, getInputText, readInput } from '@/domain/units';
import type { KeypadField } from '@/hooks/editor';

interface KeypadReadoutProps {
  label: string;
  field: KeypadField;
  /** Shown as selected text until the first key replaces it. `null` for a new value. */
  storedValue: number | null;
  /** Shown while the field is empty. */
  placeholder?: string;
  onClose?: () => void;
}

/** The typed text, and beside it how that text is read. */
export function KeypadReadout({
  label,
  field,
  storedValue,
  placeholder,
  onClose,
}: KeypadReadoutProps): ReactElement {
  const { colors } = useTheme();
  const { input, quantity, error } = field;
  const showsStoredValue = input === null && storedValue !== null;
  const text = showsStoredValue ? formatQuantity(storedValue, quantity) : getInputText(input ?? []);
  const explanation = readInput(input, quantity)?.explanation ?? '';
  const announcement = error ?? `${input ? '' : label} ${text} ${explanation}`.trim();

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View style={styles.readout}>
      <View style={styles.column}>
        {error ? (
          <AppText role="alert" variant="caption" color="dangerText">
            {error}
          </AppText>
        ) : (
          <AppText role="heading" variant="caption" color="secondaryText">
            {label}
          </AppText>
        )}
        <View accessible testID="keypad-readout" style={styles.valueRow}>
          <View style={[styles.value, showsStoredValue && { backgroundColor: colors.accentTint }]}>
            <AppText variant="display" maxFontSizeMultiplier={1.15} style={styles.valueText}>
              {text}
            </AppText>
          </View>
          {!showsStoredValue && (
            <View style={[styles.caret, { backgroundColor: error ? colors.danger : colors.accent }]} />
          )}
          <AppText color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.explanation}>
            {text === '' ? placeholder : explanation}
          </AppText>
        </View>
      </View>
      {onClose && (
        <IconButton
          icon="close"
          label="Close"
          variant="filled"
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', gap: spacing.xs, marginBottom: -spacing.xs },
  column: { flex: 1, gap: 2 },
  valueRow: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  value: { marginLeft: -3, paddingHorizontal: 3, borderRadius: 6 },
  valueText: { fontWeight: '700' },
  caret: { width: 2, height: 34, borderRadius: 1 },
  explanation: { flex: 1, marginLeft: 6, paddingTop: spacing.sm },
  closeButton: { marginRight: -spacing.xs },
});
