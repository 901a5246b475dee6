import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, spacing, type ColorRole, type IconName } from '@/components/ui';
import type { SyncState } from '@/hooks/sync';

const APPEARANCES: Record<SyncState | 'saving', { label: string; icon: IconName; color: ColorRole }> = {
  synced: { label: 'Synced', icon: 'cloud-done-outline', color: 'success' },
  saving: { label: 'Saving', icon: 'cloud-upload-outline', color: 'success' },
  pending: { label: 'Pending', icon: 'time-outline', color: 'warning' },
  conflict: { label: 'Conflict', icon: 'git-merge-outline', color: 'danger' },
};

interface SyncBadgeProps {
  state: SyncState;
  /** Shows a pending plan as "Saving". */
  isSaving?: boolean;
  /** Follows the label, after a dot. */
  suffix?: string;
}

export function SyncBadge({ state, isSaving = false, suffix }: SyncBadgeProps): ReactElement {
  const { label, icon, color } = APPEARANCES[state === 'pending' && isSaving ? 'saving' : state];
  return (
    <View style={styles.badge} testID="sync-badge">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.label}>
        {suffix ? `${label} · ${suffix}` : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
