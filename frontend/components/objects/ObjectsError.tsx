import type { ReactElement } from 'react';

import { Button, StateView } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

export function ObjectsError({ onRetry }: { onRetry: () => void }): ReactElement {
  if (!useIsOnline()) {
    return (
      <StateView
        icon="cloud-offline-outline"
        tone="warning"
        title="You’re offline"
        message="Your objects will appear when you reconnect."
      />
    );
  }
  return (
    <StateView
      icon="alert-circle-outline"
      tone="warning"
      title="We couldn’t load your objects"
      message="They’re safe. Please try again in a moment."
    >
      <Button label="Try again" onPress={onRetry} />
    </StateView>
  );
}
