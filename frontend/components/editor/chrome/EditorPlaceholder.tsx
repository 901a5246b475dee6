import type { ReactElement } from 'react';

import { LinkFailureView } from '@/components/sharing/LinkFailureView';
import { Button, Screen, ScreenHeader, StateView } from '@/components/ui';
import type { PlanDocument } from '@/hooks/sync';

import { PlanSkeleton } from './PlanSkeleton';

const FAILURES = {
  unavailableOffline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Not on this device yet',
    message: 'Connect to the internet to open this plan. After that it opens offline too.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'We couldn’t open this plan',
    message: 'Nothing has been lost. Please try again.',
  },
  deleted: {
    icon: 'trash-outline',
    tone: 'neutral',
    title: 'This plan was deleted',
    message: 'A deleted plan waits in Recently deleted, where you can restore it.',
  },
} as const;

interface EditorPlaceholderProps {
  status: Exclude<PlanDocument['status'], 'ready'>;
  name: string;
  onBack: () => void;
  onRetry: () => void;
  onShowDeletedPlans: () => void;
}

/** What the editor shows while it has no plan to show. */
export function EditorPlaceholder({
  status,
  name,
  onBack,
  onRetry,
  onShowDeletedPlans,
}: EditorPlaceholderProps): ReactElement {
  if (status === 'link_revoked') return <LinkFailureView failure="revoked" onClose={onBack} />;
  return (
    <Screen header={<ScreenHeader title={name} onBack={onBack} />}>
      {status === 'loading' ? (
        <PlanSkeleton />
      ) : (
        <StateView {...FAILURES[status]}>
          {status === 'deleted' ? (
            <Button label="Open Recently deleted" onPress={onShowDeletedPlans} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
        </StateView>
      )}
    </Screen>
  );
}
