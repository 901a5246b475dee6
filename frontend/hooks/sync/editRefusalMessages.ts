import type { EditRefusalReason } from '@/store/plans';

const MESSAGES: Record<EditRefusalReason, string> = {
  offline_limit: 'You’ve reached your limit of offline changes. Reconnect to keep editing.',
  read_only: 'This plan can’t be edited at the moment.',
  plan_changed: 'That no longer applies, because the plan was changed elsewhere.',
};

export function getEditRefusalMessage(reason: EditRefusalReason): string {
  return MESSAGES[reason];
}
