import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, ListSection, radii, Skeleton } from '@/components/ui';
import { describeTier, formatCount, TIER_NAMES } from '@/domain/billing';
import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';
import type { BillingStatus } from '@/types/billing';

function describePeriod({ periodEnd, willRenew, capabilities }: BillingStatus): string {
  if (!periodEnd) return `${describeTier(capabilities)}, with ads`;
  return `${willRenew ? 'Renews' : 'Ends'} on ${format(periodEnd, 'd MMMM yyyy')}`;
}

function describeCredits({ credits, capabilities }: BillingStatus): string | undefined {
  if (credits.pack === 0) return credits.monthly > 0 ? 'Left this month' : undefined;
  if (!capabilities.canBuyCreditPacks)
    return `Your ${formatCount(credits.pack, 'pack credit')} will wait until you subscribe`;
  return `${credits.monthly} this month, ${credits.pack} from packs`;
}

export function SubscriptionCard(): ReactElement {
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const status = useBillingStatus();
  if (!status) return <Skeleton style={styles.skeleton} />;

  const isStoreSubscription = status.source === 'app_store' || status.source === 'play';
  return (
    <ListSection
      title="Subscription"
      footer={
        isStoreSubscription ? 'Change or cancel it in your app store’s subscription settings.' : undefined
      }
    >
      <ListRow
        icon="ribbon-outline"
        title={TIER_NAMES[status.tier]}
        subtitle={describePeriod(status)}
        value={status.tier === 'free' ? 'Upgrade' : undefined}
        onPress={() => openPaywall('browse')}
      />
      <ListRow
        icon="sparkles"
        tone="ai"
        title="AI credits"
        subtitle={describeCredits(status)}
        value={String(status.credits.balance)}
        onPress={() => openPaywall('credits')}
      />
      <ListRow
        icon="receipt-outline"
        tone="neutral"
        title="Credit history"
        onPress={() => navigation.navigate('CreditHistory')}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 200, borderRadius: radii.lg } });
