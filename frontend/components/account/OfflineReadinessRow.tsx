import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useOfflineReadiness } from '@/hooks/sync';
import { selectCapabilities } from '@/store/billing';
import { useAppSelector } from '@/store/hooks';

export function OfflineReadinessRow(): ReactElement {
  const navigation = useNavigation();
  const { status, cachedPlanCount, planCount } = useOfflineReadiness();
  const operationLimit = useAppSelector(selectCapabilities)?.offlineOperationLimit;

  if (status === 'ready') {
    return (
      <ListRow
        icon="cloud-done-outline"
        tone="success"
        title="Ready for offline use"
        subtitle="Every plan is on this phone"
      />
    );
  }
  if (status === 'preparing') {
    return (
      <ListRow
        icon="cloud-download-outline"
        title="Getting ready for offline use"
        subtitle={
          cachedPlanCount === planCount && planCount > 0
            ? 'Downloading your plans’ furniture'
            : `Plans on this phone: ${cachedPlanCount} of ${planCount}`
        }
      />
    );
  }
  return (
    <ListRow
      icon="cloud-offline-outline"
      title="Offline use"
      subtitle={
        operationLimit ? `${operationLimit} edits, or unlimited on Professional` : 'Unlimited on Professional'
      }
      onPress={() => navigation.navigate('Paywall', { reason: 'offline_limit' })}
    />
  );
}
