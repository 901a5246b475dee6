import { useState, type ReactElement } from 'react';

import { NoticeButton, NoticeCard } from './NoticeCard';

/** It can be dismissed, since the plan is still worth looking at. It offers no upgrade, which needs a connection. */
export function OfflineLimitNotice({ limit }: { limit: number }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <NoticeCard
      icon="cloud-offline-outline"
      tone="warning"
      title="Reconnect to keep editing"
      message={`You’ve made ${limit} changes offline, the most your tier allows. They’re safe here and will sync when you’re back online. Professional has no limit.`}
      testID="offline-limit-notice"
    >
      <NoticeButton label="Got it" variant="neutral" onPress={() => setIsDismissed(true)} />
    </NoticeCard>
  );
}
