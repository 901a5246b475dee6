import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, radii, Screen, ScreenHeader, Skeleton, spacing, StateView } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';
import { useIsOnline } from '@/hooks/sync';

interface ThreadPlaceholderProps {
  status: 'loading' | 'ready' | 'failed' | 'deleted';
  onRetry: () => void;
}

/** What the chat and the viewer show while they have no picture. `ready` means that it is gone. */
export function ThreadPlaceholder({ status, onRetry }: ThreadPlaceholderProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<ScreenHeader title="Rendering" onBack={closeScreen} />}>
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton style={styles.bubble} />
          <Skeleton style={styles.card} />
        </View>
      )}
      {status === 'failed' && <LoadFailure onRetry={onRetry} />}
      {(status === 'deleted' || status === 'ready') && (
        <StateView
          icon="trash-outline"
          tone="neutral"
          title="This was deleted"
          message="Your other pictures are in the Gallery."
        >
          <Button label="Go back" onPress={closeScreen} />
        </StateView>
      )}
    </Screen>
  );
}

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <StateView
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={isOnline ? 'We couldn’t load your pictures' : 'You’re offline'}
      message={
        isOnline
          ? 'They’re safe. Please try again in a moment.'
          : 'Your pictures will appear as soon as Roomwright can connect.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  bubble: { alignSelf: 'flex-end', width: '60%', height: 40, borderRadius: radii.lg },
  card: { aspectRatio: 4 / 3, borderRadius: radii.lg },
});
