import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, radii, spacing, useTheme, type ColorRole } from '@/components/ui';
import { getLimitMessage } from '@/domain/editor';
import type { EditLimitReason } from '@/domain/plan/types';
import type { Units } from '@/types/plan';

/** The height under the top inset that the hint takes. */
export const HINT_AREA_HEIGHT = 48;

interface DragHintProps {
  top: number;
  units: Units;
  isSnapping: boolean;
  needsWall?: boolean;
  limitReason?: EditLimitReason;
  /** A value that the drag sets, such as an angle. It replaces the hint about snapping. */
  valueText?: string;
  warningText?: string | null;
}

function getHint({ units, isSnapping, needsWall, limitReason, valueText, warningText }: DragHintProps): {
  text: string;
  background: ColorRole;
} {
  if (limitReason) return { text: getLimitMessage(limitReason, units), background: 'warning' };
  if (warningText)
    return { text: valueText ? `${valueText} · ${warningText}` : warningText, background: 'warning' };
  if (valueText) return { text: valueText, background: 'accent' };
  if (needsWall) return { text: 'Drag it onto a wall', background: 'inverse' };
  return isSnapping
    ? { text: 'Hold a second finger to turn snapping off', background: 'inverse' }
    : { text: 'Snapping is off', background: 'accent' };
}

export const DragHint = memo(function DragHint(props: DragHintProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } = getHint(props);
  return (
    <View style={[styles.row, { top: props.top + spacing.md }]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <AppText testID="drag-hint" variant="caption" color="onInverse" align="center" style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  pill: { maxWidth: 320, borderRadius: radii.md, paddingHorizontal: spacing.md, paddingVertical: 7 },
  text: { fontWeight: '600' },
});
