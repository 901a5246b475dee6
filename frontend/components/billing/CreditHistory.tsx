import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ListRow,
  ListSection,
  radii,
  Skeleton,
  StateView,
  type IconName,
} from '@/components/ui';
import { useOpenPaywall } from '@/hooks/billing';
import { useGetCreditHistoryInfiniteQuery } from '@/store/billing';
import type { CreditHistoryEntry } from '@/types/billing';

const REASONS: Record<CreditHistoryEntry['reason'], { title: string; icon: IconName }> = {
  monthly_grant: { title: 'Monthly credits', icon: 'calendar-outline' },
  monthly_expiry: { title: 'Unused monthly credits', icon: 'hourglass-outline' },
  pack: { title: 'Credit pack', icon: 'sparkles' },
  render: { title: 'Rendering', icon: 'image-outline' },
  photo_plan: { title: 'Photo to plan', icon: 'camera-outline' },
  photo_3d: { title: 'Photo to 3D', icon: 'cube-outline' },
  refund: { title: 'Credit returned', icon: 'arrow-undo-outline' },
  revocation: { title: 'Purchase refunded', icon: 'card-outline' },
};

export function CreditHistory(): ReactElement {
  const openPaywall = useOpenPaywall();
  const { data, isFetching, hasNextPage, fetchNextPage, refetch } = useGetCreditHistoryInfiniteQuery();
  const entries = data?.pages.flatMap((page) => page.entries);

  if (!entries && isFetching) {
    return (
      <View accessible aria-label="Loading credit history">
        <Skeleton style={styles.skeleton} />
      </View>
    );
  }
  if (!entries) {
    return (
      <StateView
        icon="cloud-offline-outline"
        tone="warning"
        title="We couldn’t load your history"
        message="Check your connection, then try again."
      >
        <Button label="Try again" onPress={refetch} />
      </StateView>
    );
  }
  if (entries.length === 0) {
    return (
      <StateView
        icon="sparkles"
        tone="ai"
        title="No credits yet"
        message="A credit makes one rendering, or turns one photo into a plan or a 3D object."
      >
        <Button label="Get credits" variant="tinted" onPress={() => openPaywall('credits', refetch)} />
      </StateView>
    );
  }

  return (
    <>
      <ListSection footer="Monthly credits are spent first and lapse at the end of their month. Pack credits never lapse.">
        {entries.map(({ id, reason, delta, createdAt }) => (
          <ListRow
            key={id}
            {...REASONS[reason]}
            tone={delta > 0 ? 'ai' : 'neutral'}
            subtitle={format(createdAt, 'd MMM yyyy, HH:mm')}
            trailing={
              <AppText variant="heading" color={delta > 0 ? 'ai' : 'secondaryText'}>
                {delta > 0 ? `+${delta}` : `−${-delta}`}
              </AppText>
            }
          />
        ))}
      </ListSection>
      {hasNextPage && (
        <Button label="Show earlier" variant="tinted" isLoading={isFetching} onPress={fetchNextPage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 240, borderRadius: radii.lg } });
