import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Notice, spacing } from '@/components/ui';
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
      <Button label="Try again" variant="plain" size="compact" onPress={onRetry} style={styles.retryButton} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm, paddingHorizontal: 0 },
});
