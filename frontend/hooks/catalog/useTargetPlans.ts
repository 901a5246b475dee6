import { isProductLocked } from '@/domain/catalog';
import { useAppSelector } from '@/store/hooks';
import { selectPlanList, selectSharedPlans, type PlanListItem } from '@/store/plans';
import { selectIsOnline } from '@/store/sync';
import type { Product } from '@/types/catalog';

/** The plans that can take `product` now: the account's own, then the joined ones, the last edited first. */
export function useTargetPlans(product: Product): PlanListItem[] {
  const ownPlans = useAppSelector((state) => selectPlanList(state, 'live'));
  const sharedPlans = useAppSelector(selectSharedPlans);
  const isOnline = useAppSelector(selectIsOnline);
  return [
    ...ownPlans,
    // The owner's tier decides what a joined plan can hold.
    ...sharedPlans.filter(({ sharedBy }) => !isProductLocked(product, sharedBy?.hasFullCatalog ?? false)),
  ].filter((plan) => !plan.readOnly && !plan.refusalReason && (isOnline || plan.isAvailableOffline));
}
