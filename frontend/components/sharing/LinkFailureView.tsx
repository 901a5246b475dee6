import { useState, type ReactElement } from 'react';

import { Button, Screen, ScreenHeader, StateView } from '@/components/ui';
import { INACTIVE_LINK_TITLE } from '@/domain/sharing';
import { useUser } from '@/hooks/account';
import type { LinkFailure } from '@/hooks/sharing';

const FAILURES = {
  revoked: {
    icon: 'unlink-outline',
    tone: 'warning',
    title: INACTIVE_LINK_TITLE,
    message: 'Ask the plan’s owner to send you a new one.',
  },
  notFound: {
    icon: 'unlink-outline',
    tone: 'warning',
    title: 'This link doesn’t work',
    message: 'Check that all of it was copied, or ask for a new one.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'Connect to the internet to open this plan.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'We couldn’t open this plan',
    message: 'Please try again in a moment.',
  },
} as const;

interface LinkFailureViewProps {
  failure: LinkFailure;
  onRetry?: () => Promise<void>;
  onClose: () => void;
}

export function LinkFailureView({ failure, onRetry, onClose }: LinkFailureViewProps): ReactElement {
  const user = useUser();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRequest(): Promise<void> {
    setIsRetrying(true);
    await onRetry?.();
    setIsRetrying(false);
  }

  return (
    <Screen header={<ScreenHeader title="Shared plan" onBack={onClose} />}>
      <StateView {...FAILURES[failure]}>
        {failure === 'offline' || failure === 'error' ? (
          <Button label="Try again" isLoading={isRetrying} onPress={() => void retryRequest()} />
        ) : (
          <Button label={user ? 'Close' : 'Draw a plan of your own'} onPress={onClose} />
        )}
      </StateView>
    </Screen>
  );
}
