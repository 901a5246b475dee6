import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, radii, sizes, spacing, Touchable, useTheme } from '@/components/ui';
import { getColorName } from '@/domain/colors';

export const SWATCHES_PER_ROW = 7;

const DISC_SIZE = 36;
const RING_WIDTH = 2;
const SPECTRUM = ['#F87171', '#FBBF24', '#4ADE80', '#38BDF8', '#A78BFA'] as const;

interface SwatchProps {
  color: string;
  /** Defaults to the colour's name in the palettes. */
  label?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Swatch({
  color,
  label = getColorName(color),
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.target, isSelected && { borderColor: colors.accent }]}
    >
      <View style={[styles.disc, styles.outlinedDisc, { backgroundColor: color }]} />
    </Touchable>
  );
}

export function MoreColorsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label="More colours" onPress={onPress} pressedScale={0.9} style={styles.target}>
      <LinearGradient
        colors={SPECTRUM}
        start={{ x: 0.1, y: 0.1 }}
        end={{ x: 0.9, y: 0.9 }}
        style={styles.disc}
      >
        <View style={[styles.plus, { backgroundColor: colors.card }]}>
          <Icon name="add" size={16} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

/** Spreads up to seven swatches across a sheet. On a narrow phone it uses the sheet's padding too. */
export function SwatchRow({ children }: { children: ReactNode }): ReactElement {
  const spareWidth = useWindowDimensions().width - 2 * spacing.lg - SWATCHES_PER_ROW * sizes.touchTarget;
  return (
    <View style={[styles.row, { marginHorizontal: Math.min(-spacing.xs, spareWidth / 2) }]}>{children}</View>
  );
}

/** Keeps a short row aligned with a full one. */
export function SwatchSpacer(): ReactElement {
  return <View style={styles.target} />;
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  target: {
    ...centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  disc: { ...centered, width: DISC_SIZE, height: DISC_SIZE },
  // A translucent mid-grey edge shows on white and on black, in both themes.
  outlinedDisc: { borderWidth: 1, borderColor: 'rgba(128, 128, 128, 0.3)' },
  plus: { ...centered, width: 22, height: 22 },
});
