import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { radii, sizes } from './tokens';
import { Touchable } from './Touchable';

interface BarItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  role?: 'tab' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** An icon above a label, sharing the width of a tab bar or toolbar with its siblings. */
export function BarItem({
  label,
  icon,
  onPress,
  role = 'button',
  isSelected,
  isDisabled,
}: BarItemProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText
        variant="iconLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
  indicator: {
    width: '100%',
    maxWidth: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
