import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme, type IconName } from '@/components/ui';

interface SheetActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

export function SheetAction({ label, icon, onPress, isDestructive = false }: SheetActionProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <View style={[styles.disc, { backgroundColor: isDestructive ? colors.dangerTint : colors.field }]}>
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
