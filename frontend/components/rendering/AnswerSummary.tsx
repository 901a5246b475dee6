import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, useTheme } from '@/components/ui';
import { listAnswerNotes } from '@/domain/rendering';
import type { Answer } from '@/types/rendering';

const SWATCH_SIZE = 14;

/** What was applied, and what was not. */
export function AnswerSummary({ answer }: { answer: Answer }): ReactElement {
  const { colors } = useTheme();
  const appliedTexts = answer.applied.map(({ text }) => text);
  return (
    <View style={styles.summary}>
      {appliedTexts.length > 0 && (
        <View accessible aria-label={`Applied: ${appliedTexts.join(', ')}`} style={styles.changes}>
          {answer.applied.map(({ text, color }, index) => (
            <View key={index} style={[styles.change, { backgroundColor: colors.field }]}>
              {color ? (
                <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.outline }]} />
              ) : (
                <Icon name="checkmark" size={SWATCH_SIZE} color="success" />
              )}
              <AppText variant="caption" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {listAnswerNotes(answer).map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="help-circle-outline" size={18} color="warning" />
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {note}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  changes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  change: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
  note: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
