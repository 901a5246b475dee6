import type { ReactElement } from 'react';

import { useToast } from '@/components/ui';

import { NoticeButton, NoticeCard } from './NoticeCard';

export function StorageFailureNotice({ onRetry }: { onRetry: () => Promise<boolean> }): ReactElement {
  const showToast = useToast();

  async function retryStorage(): Promise<void> {
    showToast({ message: (await onRetry()) ? 'Everything is saved.' : 'There still isn’t enough space.' });
  }

  return (
    <NoticeCard
      icon="warning-outline"
      tone="danger"
      title="Can’t save on this device"
      message="Its storage may be full. Free up some space, and keep Roomwright open until your plan says Synced."
      testID="storage-failure-notice"
    >
      <NoticeButton label="Try again" variant="tinted" onPress={() => void retryStorage()} />
    </NoticeCard>
  );
}
