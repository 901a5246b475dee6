export type { LinkedPlan, LinkFailure } from '@/store/sharing';

export { useJoinPlan } from './useJoinPlan';
export { useLinkedPlan } from './useLinkedPlan';
export { usePlanSummary, usePresence, useSharedBy } from './usePlanSharing';
export { useReplaceWithEditor } from './useReplaceWithEditor';
export { useShareLinks, type ShareLinks } from './useShareLinks';
export { useShareSheet } from './useShareSheet';
