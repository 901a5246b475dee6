import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, radii, spacing, useTheme } from '@/components/ui';
import type { EditLimitReason } from '@/domain/plan/types';

/** The height under the top inset that the hint takes. */
export const HINT_AREA_HEIGHT = 44;

interface DragHintProps {
  top: number;
  isSnapping: boolean;
  limitReason: EditLimitReason | undefined;
}

export const DragHint = memo(function DragHint({ top, isSnapping }: DragHintProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { top: top + spacing.sm }]}>
      <View style={[styles.pill, { backgroundColor: isSnapping ? colors.inverse : colors.accent }]}>
        <AppText
          variant="caption"
          color={isSnapping ? 'onInverse' : 'onAccent'}
          align="center"
          style={styles.text}
        >
          {isSnapping ? 'Hold a second finger to turn snapping off' : 'Snapping is off'}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  pill: { borderRadius: radii.md, paddingHorizontal: spacing.md, paddingVertical: 7 },
  text: { fontWeight: '600' },
});
