import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasMessage } from '@/components/editor/chrome/CanvasMessage';
import { Button, contentColumn, Notice, spacing } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';
import type { ModelCounts } from '@/services/scene';

interface ModelNoticeProps extends ModelCounts {
  onRetry: () => void;
}

/** Says why some items show as boxes. */
export function ModelNotice({
  unknownCount,
  loadingCount,
  failedCount,
  onRetry,
}: ModelNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (loadingCount > 0) return <CanvasMessage text="Loading furniture…" />;
  if (!isOnline && unknownCount + failedCount > 0)
    return <CanvasMessage text="Some furniture shows as boxes while you’re offline" />;
  if (failedCount === 0) return null;
  return (
    <View style={contentColumn}>
      <Notice
        icon="cube-outline"
        tone="warning"
        message={
          failedCount === 1
            ? 'One piece didn’t load, so it shows as a box of its size.'
            : `${failedCount} pieces didn’t load, so they show as boxes of their size.`
        }
      >
        <View style={styles.action}>
          <Button label="Try again" size="compact" variant="neutral" onPress={onRetry} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: spacing.xs } });
