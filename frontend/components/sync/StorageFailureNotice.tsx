import type { ReactElement } from 'react';

import { useToast } from '@/components/ui';
import { usePendingOperationCount } from '@/hooks/sync';

import { NoticeButton, NoticeCard } from './NoticeCard';

export function StorageFailureNotice({ onRetry }: { onRetry: () => Promise<boolean> }): ReactElement {
  const showToast = useToast();
  const hasPendingChanges = usePendingOperationCount() > 0;

  async function retryStorage(): Promise<void> {
    showToast({ message: (await onRetry()) ? 'Everything is saved.' : 'There still isn’t enough space.' });
  }

  return (
    <NoticeCard
      icon="warning-outline"
      tone="danger"
      title="Can’t save on this device"
      message={
        hasPendingChanges
          ? 'Its storage may be full. Keep Roomwright open until you free up space or your changes sync.'
          : 'Your changes are safe in your account. Free up some space on this device to work offline.'
      }
      testID="storage-failure-notice"
    >
      <NoticeButton label="Try again" variant="tinted" onPress={() => void retryStorage()} />
    </NoticeCard>
  );
}
