import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, spacing, useTheme } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

export function OfflineBanner(): ReactElement | null {
  const { colors } = useTheme();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="caption" style={styles.text}>
        You’re offline. Edits sync when you’re back.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
