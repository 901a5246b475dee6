import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing, useTheme } from '@/components/ui';

/** Without the safe area below it. */
export const TOOLBAR_HEIGHT = 55;

interface ToolbarFrameProps {
  role: 'toolbar' | 'tablist';
  label: string;
  /** `BarItem`s. */
  children: ReactNode;
}

export function ToolbarFrame({ role, label, children }: ToolbarFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.separator, paddingBottom: insets.bottom },
      ]}
    >
      <View role={role} aria-label={label} style={styles.items}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  items: { ...contentColumn, flexDirection: 'row', paddingVertical: spacing.xs },
});
