import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useBillingStatus } from '@/hooks/billing';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';

function describeCost(balance: number | undefined): string {
  if (balance === undefined) return 'Uses 1 credit';
  if (balance <= 0) return 'Needs 1 credit, and you have none';
  return balance === 1 ? 'Uses your last credit' : `Uses 1 of your ${balance} credits`;
}

/** What an AI action costs, or why it is unavailable. */
export function CreditNote(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const balance = useBillingStatus()?.credits.balance;
  return (
    <View style={styles.note}>
      <Icon
        name={isOnline ? 'sparkles' : 'cloud-offline-outline'}
        size={15}
        color={isOnline ? 'ai' : 'warning'}
      />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {isOnline ? describeCost(balance) : 'You’re offline. AI needs a connection.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
