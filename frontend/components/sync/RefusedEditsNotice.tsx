import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useConfirm, useToast } from '@/components/ui';
import { INACTIVE_LINK_TITLE } from '@/domain/sharing';
import { useOpenPaywall } from '@/hooks/billing';
import type { PlanActionOutcome, RefusalReason } from '@/hooks/sync';

import { NoticeButton, NoticeCard } from './NoticeCard';

const EXPLANATIONS: Record<RefusalReason, string> = {
  read_only: 'This plan became read-only because you have more plans than your tier includes.',
  deleted: 'This plan was deleted on another device.',
  link_revoked: 'You can’t edit this plan any more.',
  invalid: 'They don’t fit the version saved in your account.',
  plan_limit: 'You already have all the plans that your tier includes.',
  product_locked: 'They add furniture that your tier doesn’t include.',
};

const SHARED_PLAN_EXPLANATIONS: Record<RefusalReason, string> = {
  ...EXPLANATIONS,
  read_only: 'This plan became read-only because its owner has more plans than their tier includes.',
  invalid: 'They don’t fit the version that its owner has.',
  product_locked: 'They add furniture that the owner’s tier doesn’t include.',
};

interface RefusedEditsNoticeProps {
  reason: RefusalReason;
  isShared: boolean;
  onSaveAsCopy: () => Promise<PlanActionOutcome>;
  onDiscard: () => Promise<void>;
}

export function RefusedEditsNotice({
  reason,
  isShared,
  onSaveAsCopy,
  onDiscard,
}: RefusedEditsNoticeProps): ReactElement {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAsCopy(): Promise<void> {
    setIsSaving(true);
    const outcome = await onSaveAsCopy();
    setIsSaving(false);
    if (outcome.status === 'done') {
      navigation.dispatch(StackActions.replace('Editor', { planId: outcome.planId }));
      showToast({
        message: outcome.hasOmittedObjects
          ? 'Your changes are saved, without the objects that other people made from photos.'
          : 'Your changes are saved.',
      });
    } else if (outcome.status === 'plan_limit') {
      openPaywall('plan_limit', () => void saveAsCopy());
    } else if (outcome.status === 'product_locked') {
      openPaywall('full_catalog', () => void saveAsCopy());
    } else if (outcome.status === 'offline') {
      showToast({ message: 'Connect to the internet to save a copy.' });
    } else {
      showToast({ message: 'The copy couldn’t be saved. Your changes are still here.' });
    }
  }

  async function discardAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'They are only on this device, so they can’t be brought back.',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }

  return (
    <NoticeCard
      icon="alert-circle-outline"
      tone="warning"
      title={reason === 'link_revoked' ? INACTIVE_LINK_TITLE : 'Your changes couldn’t be synced'}
      message={`${(isShared ? SHARED_PLAN_EXPLANATIONS : EXPLANATIONS)[reason]} Your changes are only on this device.`}
      testID="refused-edits-notice"
    >
      <NoticeButton label="Save as a copy" isLoading={isSaving} onPress={() => void saveAsCopy()} />
      <NoticeButton
        label="Discard"
        variant="neutral"
        isDisabled={isSaving}
        onPress={() => void discardAfterConfirmation()}
      />
    </NoticeCard>
  );
}
