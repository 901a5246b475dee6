import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/editor/sheets/PagedList';
import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { PlanListError } from '@/components/plans/PlanListStates';
import { StoredPlanThumbnail } from '@/components/plans/StoredPlanThumbnail';
import {
  Button,
  Card,
  ListRow,
  radii,
  Screen,
  ScreenHeader,
  Skeleton,
  spacing,
  StateView,
} from '@/components/ui';
import { formatEditDate } from '@/domain/planList';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { usePlanList } from '@/hooks/sync';

const THUMBNAIL_SIZE = { width: 96, height: 72 };

export function PlanStep({ onChoose }: { onChoose: (planId: string) => void }): ReactElement {
  const navigation = useNavigation();
  const { status, plans, refresh } = usePlanList();
  const nowMs = useCurrentTime();

  function renderContent(): ReactElement {
    if (status === 'loading') return <Skeleton style={styles.skeleton} />;
    if (status !== 'ready') return <PlanListError isOffline={status === 'offline'} onRetry={refresh} />;
    if (plans.length === 0) {
      return (
        <StateView
          illustration={<HomeIllustration height={160} />}
          title="Draw a room first"
          message="A rendering is a picture of your own plan, with its true walls, windows and furniture."
        >
          <Button
            label="Start a plan"
            icon="pencil"
            onPress={() => navigation.dispatch(StackActions.replace('NewPlan'))}
          />
        </StateView>
      );
    }
    return (
      <Card style={styles.card}>
        <PagedList
          items={plans}
          renderItem={({ id, name, updatedAt }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={formatEditDate(updatedAt, nowMs)}
              leading={
                <View style={styles.thumbnail}>
                  <StoredPlanThumbnail planId={id} {...THUMBNAIL_SIZE} />
                </View>
              }
              onPress={() => onChoose(id)}
            />
          )}
        />
      </Card>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Choose a plan" onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 3 * THUMBNAIL_SIZE.height, borderRadius: radii.lg },
  card: { paddingVertical: spacing.sm },
  thumbnail: { borderRadius: radii.sm, overflow: 'hidden' },
});
