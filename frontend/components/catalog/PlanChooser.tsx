import type { ReactElement } from 'react';

import { PlanListError } from '@/components/plans/PlanListStates';
import { PlanRows, ROW_THUMBNAIL_SIZE } from '@/components/plans/PlanRows';
import { Button, Skeleton, StateView } from '@/components/ui';
import { useTargetPlans } from '@/hooks/catalog';
import { usePlanList } from '@/hooks/sync';
import type { Product } from '@/types/catalog';

interface PlanChooserProps {
  product: Product;
  onChoose: (planId: string) => void;
  onCreatePlan: () => void;
}

export function PlanChooser({ product, onChoose, onCreatePlan }: PlanChooserProps): ReactElement {
  const { status, plans: ownPlans, refresh } = usePlanList();
  const targetPlans = useTargetPlans(product);

  if (status === 'loading') return <Skeleton style={{ height: ROW_THUMBNAIL_SIZE.height }} />;
  if (status !== 'ready') return <PlanListError isOffline={status === 'offline'} onRetry={refresh} />;
  if (targetPlans.length > 0) return <PlanRows plans={targetPlans} onChoose={onChoose} />;
  if (ownPlans.length === 0) {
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
  return (
    <StateView
      icon="lock-closed-outline"
      tone="warning"
      title="No plan can be edited now"
      message="My Plans says what each one is waiting for."
    />
  );
}
