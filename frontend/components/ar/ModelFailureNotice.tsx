import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

export function ModelFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  if (!useIsOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="warning"
        title="This piece isn’t on your phone yet"
        message="It downloads when you’re back online. Until then you can place its footprint."
      />
    );
  }
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      message="This piece didn’t load, so only its footprint is shown."
    >
      <Button
        label="Try again"
        variant="plain"
        size="compact"
        onPress={onRetry}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
      />
    </Notice>
  );
}
