import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoticeButton, NoticeCard } from './NoticeCard';

export function OfflineLimitNotice({ limit }: { limit: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <NoticeCard
      icon="cloud-offline-outline"
      tone="warning"
      title="Reconnect to keep editing"
      message={`You’ve made ${limit} changes offline, the most your tier allows. They’re safe here and will sync when you’re back online.`}
      testID="offline-limit-notice"
    >
      <NoticeButton
        label="Get unlimited offline edits"
        variant="tinted"
        onPress={() => navigation.navigate('Paywall', { reason: 'offline_limit' })}
      />
    </NoticeCard>
  );
}
