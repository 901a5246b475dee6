import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, radii, spacing, Touchable, useTheme } from '@/components/ui';

const BORDER_WIDTH = 1.5;

interface ValueTileProps {
  label: string;
  value: string;
  /** Omitted for a value that cannot be edited, which is then outlined and not filled. */
  onPress?: () => void;
  /** Marks the tile that the keypad is typing into. */
  isActive?: boolean;
}

export function ValueTile({ label, value, onPress, isActive }: ValueTileProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };
  const content = (
    <>
      <AppText variant="caption" color={isActive ? 'accentText' : 'secondaryText'} {...textProps}>
        {label}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {value}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        aria-label={`${label}, ${value}`}
        style={[styles.tile, { borderColor: colors.separator }]}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-selected={isActive}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.field, borderColor: isActive ? colors.accent : colors.field },
      ]}
    >
      {content}
    </Touchable>
  );
}

export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md - 2 - BORDER_WIDTH,
    paddingRight: 2,
    paddingVertical: 5,
    borderRadius: radii.md - 2,
    borderWidth: BORDER_WIDTH,
  },
});
