import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Button,
  Card,
  contentColumn,
  ListRow,
  radii,
  Skeleton,
  spacing,
  StateView,
} from '@/components/ui';
import { formatCount } from '@/domain/billing';
import { getDaysUntilPurge } from '@/domain/planList';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useDeletedPlans } from '@/hooks/sync';
import type { PlanListItem } from '@/store/plans';
import { LIMITS } from '@/types/limits.generated';

import { PlanListError } from './PlanListStates';
import { StoredPlanThumbnail } from './StoredPlanThumbnail';
import { usePlanCommands } from './usePlanCommands';

const RETENTION_MESSAGE = `Deleted plans are kept for ${LIMITS.deletedPlanRetentionDays} days.`;

export function DeletedPlans(): ReactElement {
  const { status, plans, isRefreshing, refresh } = useDeletedPlans();
  const commands = usePlanCommands();
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentTime();
  const [pendingPlanId, setPendingPlanId] = useState<string | null>(null);

  async function restorePlan(plan: PlanListItem): Promise<void> {
    setPendingPlanId(plan.id);
    await commands.restorePlan(plan);
    setPendingPlanId(null);
  }

  if (status !== 'ready' || plans.length === 0) {
    return (
      <View style={[styles.column, styles.gutter]}>
        {status === 'loading' && [0, 1, 2].map((index) => <Skeleton key={index} style={styles.skeleton} />)}
        {(status === 'offline' || status === 'error') && (
          <PlanListError isOffline={status === 'offline'} onRetry={refresh} />
        )}
        {status === 'ready' && (
          <StateView icon="trash-outline" title="Nothing here" message={RETENTION_MESSAGE} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <FlashList
        data={plans}
        keyExtractor={(plan) => plan.id}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <AppText variant="caption" color="secondaryText" style={styles.message}>
            {RETENTION_MESSAGE}
          </AppText>
        }
        renderItem={({ item: plan }) => (
          <Card style={styles.card}>
            <ListRow
              title={plan.name}
              subtitle={`${formatCount(getDaysUntilPurge(plan.deletedAt ?? plan.updatedAt, nowMs), 'day')} left`}
              leading={
                <View style={styles.thumbnail}>
                  <StoredPlanThumbnail planId={plan.id} width={64} height={64} />
                </View>
              }
              trailing={
                <Button
                  label="Restore"
                  accessibilityLabel={`Restore ${plan.name}`}
                  variant="tinted"
                  size="compact"
                  isLoading={plan.id === pendingPlanId}
                  onPress={() => restorePlan(plan)}
                />
              }
            />
          </Card>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, flex: 1 },
  gutter: { paddingHorizontal: spacing.lg },
  skeleton: { height: 88, marginBottom: spacing.md, borderRadius: radii.lg },
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  card: { marginBottom: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  thumbnail: { borderRadius: radii.md - 2, overflow: 'hidden' },
});
