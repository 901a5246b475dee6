import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasMessage } from '@/components/editor/chrome/CanvasMessage';
import { Button, contentColumn, Notice, spacing } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

interface ModelNoticeProps {
  loadingCount: number;
  failedCount: number;
  onRetry: () => void;
}

/** Says why some items show as boxes. */
export function ModelNotice({ loadingCount, failedCount, onRetry }: ModelNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (loadingCount > 0 && isOnline) return <CanvasMessage text="Loading furniture…" />;
  const boxCount = failedCount + loadingCount;
  if (boxCount === 0) return null;
  if (!isOnline) return <CanvasMessage text="Some furniture shows as boxes until you’re online" />;
  return (
    <View style={contentColumn}>
      <Notice
        icon="cube-outline"
        tone="warning"
        message={
          boxCount === 1
            ? 'One piece didn’t load, so it shows as a box of its size.'
            : `${boxCount} pieces didn’t load, so they show as boxes of their size.`
        }
      >
        <View style={styles.action}>
          <Button label="Try again" size="compact" variant="outline" onPress={onRetry} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginTop: spacing.xs } });
