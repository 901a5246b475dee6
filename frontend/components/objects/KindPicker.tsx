import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { OBJECT_KIND_LABELS } from '@/domain/objects';
import type { ObjectKind } from '@/types/objects';

/** Line glyphs on a 32 × 24 grid, in the order of the tiles. */
const GLYPH_PATHS: Record<ObjectKind, string> = {
  sofa: 'M5 11V7q0-2 2-2h18q2 0 2 2v4M2 13a2 2 0 0 1 4 0v2h20v-2a2 2 0 0 1 4 0v6H2zM16 5v10M5 19v2M27 19v2',
  armchair: 'M10 11V6q0-3 3-3h6q3 0 3 3v5M7 13a2 2 0 0 1 4 0v2h10v-2a2 2 0 0 1 4 0v6H7zM10 19v3M22 19v3',
  chair: 'M12 13V2h8v11M12 6h8M12 9.5h8M10.5 13h11v2.5h-11zM11.5 15.5V22M20.5 15.5V22',
  office_chair:
    'M13.5 2h5q2 0 2 2v4q0 2-2 2h-5q-2 0-2-2V4q0-2 2-2zM16 10v2.5M10.5 12.5h11V15h-11zM16 15v4M11 22v-1.5l5-1.5 5 1.5V22',
  stool: 'M10.5 4h11v3h-11zM13 7l-2.5 15M19 7l2.5 15M11.5 16h9',
  table: 'M3 7h26v3H3zM7.5 10L6 21M24.5 10L26 21',
  desk: 'M3 6h26M5 6v15M27 6v15h-9V6M18 11h9M18 16h9M22 8.5h1M22 13.5h1',
  bed: 'M3 5v16M3 18h26M29 21v-7q0-3-3-3H13v7M3 14h10M5.5 14v-2q0-2 2-2h1q2 0 2 2v2',
  storage: 'M8 2.5h16V20H8zM16 2.5V20M13.5 10v3M18.5 10v3M10 20v2M22 20v2',
  shelving: 'M8 2v20M24 2v20M8 3h16M8 9h16M8 15h16M8 21h16M11.5 9V5.5M14 9V5.5M20.5 15v-3.5M18 15l-1-3.5',
  lamp: 'M12.5 2.5h7L22.5 11h-13zM16 11v10.5M12 21.5h8',
  other: 'M16 2.5l8.5 4.7v9.6L16 21.5l-8.5-4.7V7.2zM7.5 7.2L16 12l8.5-4.8M16 12v9.5',
};
const KINDS = Object.keys(GLYPH_PATHS) as ObjectKind[];
/** Below this width, in points at the user's text size, a row holds three tiles. */
const MIN_FOUR_COLUMN_WIDTH = 320;

interface KindPickerProps {
  value: ObjectKind | null;
  onChange: (kind: ObjectKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '33.33%' : '25%';
  return (
    <View role="radiogroup" aria-label="Kind of piece" style={styles.grid}>
      {KINDS.map((kind) => {
        const isSelected = kind === value;
        const foreground = isSelected ? 'accentText' : 'text';
        return (
          <View key={kind} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              role="radio"
              aria-label={OBJECT_KIND_LABELS[kind]}
              aria-checked={isSelected}
              onPress={() => onChange(kind)}
              style={[
                styles.tile,
                isSelected
                  ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                  : { backgroundColor: colors.card, borderColor: colors.card },
              ]}
            >
              <Svg width={37} height={28} viewBox="0 0 32 24" aria-hidden>
                <Path
                  d={GLYPH_PATHS[kind]}
                  fill="none"
                  stroke={colors[foreground]}
                  strokeWidth={1.4}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
              <AppText variant="iconLabel" color={foreground} maxFontSizeMultiplier={1.5}>
                {OBJECT_KIND_LABELS[kind]}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
});
