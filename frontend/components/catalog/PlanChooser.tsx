import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/editor/sheets/PagedList';
import { PlanListError } from '@/components/plans/PlanListStates';
import { StoredPlanThumbnail } from '@/components/plans/StoredPlanThumbnail';
import { Button, ListRow, radii, Skeleton, StateView } from '@/components/ui';
import { isProductLocked } from '@/domain/catalog';
import { formatEditDate } from '@/domain/planList';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useIsOnline, usePlanList, useSharedPlans } from '@/hooks/sync';
import type { Product } from '@/types/catalog';

const THUMBNAIL_SIZE = { width: 68, height: 52 };

interface PlanChooserProps {
  product: Product;
  onChoose: (planId: string) => void;
  onCreatePlan: () => void;
}

/** The plans that can take `product` now: the account's own, then the joined ones, the last edited first. */
export function PlanChooser({ product, onChoose, onCreatePlan }: PlanChooserProps): ReactElement {
  const { status, plans: ownPlans, refresh } = usePlanList();
  const sharedPlans = useSharedPlans();
  const plans = [
    ...ownPlans,
    // The owner's tier decides what a joined plan can hold.
    ...sharedPlans.filter(({ sharedBy }) => !isProductLocked(product, sharedBy?.hasFullCatalog ?? false)),
  ];
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const editablePlans = plans.filter(
    (plan) => !plan.readOnly && !plan.refusalReason && (isOnline || plan.isAvailableOffline),
  );

  if (status === 'loading') return <Skeleton style={styles.skeleton} />;
  if (status !== 'ready') return <PlanListError isOffline={status === 'offline'} onRetry={refresh} />;
  if (plans.length === 0) {
    return (
      <StateView
        icon="glyph-room"
        title="Draw a room first"
        message="Then come back, and furnish it to scale."
      >
        <Button label="Start a plan" icon="pencil" onPress={onCreatePlan} />
      </StateView>
    );
  }
  if (editablePlans.length === 0) {
    return (
      <StateView
        icon="lock-closed-outline"
        tone="warning"
        title="No plan can be edited now"
        message="My Plans says what each one is waiting for."
      />
    );
  }
  return (
    <PagedList
      items={editablePlans}
      renderItem={({ id, name, updatedAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatEditDate(updatedAt, nowMs)}
          leading={
            <View style={styles.thumbnail}>
              <StoredPlanThumbnail planId={id} {...THUMBNAIL_SIZE} />
            </View>
          }
          onPress={() => onChoose(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { height: THUMBNAIL_SIZE.height },
  thumbnail: { borderRadius: radii.sm, overflow: 'hidden' },
});
