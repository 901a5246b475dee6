export type {
  EditOutcome,
  EditRefusalReason,
  OfflineReadiness,
  PlanActionOutcome,
  PlanListItem,
  ReadOnlyReason,
  RefusalReason,
  SyncState,
} from '@/store/plans';

export { getEditRefusalMessage } from './editRefusalMessages';
export { usePlanActions, type PlanActions } from './usePlanActions';
export { usePlanContent } from './usePlanContent';
export { usePlanDocument, type PlanDocument } from './usePlanDocument';
export { useDeletedPlans, usePlanList, useSharedPlans, type PlanList } from './usePlanList';
export { useIsOnline, useOfflineReadiness, usePendingOperationCount } from './useSyncStatus';
export { useSyncNotices, type SyncNoticeState } from './useSyncNotices';
