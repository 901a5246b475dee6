import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defined for one choice among several, which screen readers announce as a radio button. */
  isSelected?: boolean;
  /** `card` sits on the screen's ground. `removable` is an active filter, which a press removes. */
  variant?: 'field' | 'card' | 'removable';
  icon?: IconName;
  isDisabled?: boolean;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = 'field',
  icon,
  isDisabled,
  testID,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isRemovable = variant === 'removable';
  const background = isSelected || isRemovable ? 'accentTint' : variant;
  const foreground = background === 'accentTint' ? 'accentText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={isRemovable ? `Remove ${label}` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {isRemovable && <Icon name="close" size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** The parent's horizontal padding, which the row scrolls through. */
  gutter?: number;
  children: ReactNode;
}

export function ChipRow({ gutter = spacing.lg, children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
