import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme, type IconName } from '@/components/ui';

const ACTION_COLORS = {
  plain: { foreground: 'text', background: 'field' },
  active: { foreground: 'accentText', background: 'accentTint' },
  destructive: { foreground: 'dangerText', background: 'dangerTint' },
} as const;

interface SheetActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** For a toggle that is on. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function SheetAction({
  label,
  icon,
  onPress,
  isDestructive,
  isActive,
  isDisabled,
}: SheetActionProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } =
    ACTION_COLORS[isDestructive ? 'destructive' : isActive ? 'active' : 'plain'];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.action}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <AppText
        variant="iconLabel"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  label: { fontSize: 12, lineHeight: 16 },
});
