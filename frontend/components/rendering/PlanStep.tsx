import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { PlanListError } from '@/components/plans/PlanListStates';
import { PlanRows, ROW_THUMBNAIL_SIZE } from '@/components/plans/PlanRows';
import { Button, Card, radii, Screen, ScreenHeader, Skeleton, spacing, StateView } from '@/components/ui';
import { usePlanList, useSharedPlans } from '@/hooks/sync';

export function PlanStep({ onChoose }: { onChoose: (planId: string) => void }): ReactElement {
  const navigation = useNavigation();
  const { status, plans: ownPlans, refresh } = usePlanList();
  const plans = [...ownPlans, ...useSharedPlans()];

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
        <PlanRows plans={plans} onChoose={onChoose} />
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
  skeleton: { height: 3 * ROW_THUMBNAIL_SIZE.height, borderRadius: radii.lg },
  card: { paddingVertical: spacing.sm },
});
