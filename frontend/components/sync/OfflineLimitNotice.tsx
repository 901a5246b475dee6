import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NoticeButton, NoticeCard } from './NoticeCard';

/** It can be dismissed, since the plan is still worth looking at offline. */
export function OfflineLimitNotice({ limit }: { limit: number }): ReactElement | null {
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <NoticeCard
      icon="cloud-offline-outline"
      tone="warning"
      title="Reconnect to keep editing"
      message={`You’ve made ${limit} changes offline, the most your tier allows. They’re safe here and will sync when you’re back online.`}
      testID="offline-limit-notice"
    >
      <NoticeButton
        label="Lift the limit"
        variant="tinted"
        onPress={() => navigation.navigate('Paywall', { reason: 'offline_limit' })}
      />
      <NoticeButton label="Got it" variant="neutral" onPress={() => setIsDismissed(true)} />
    </NoticeCard>
  );
}
