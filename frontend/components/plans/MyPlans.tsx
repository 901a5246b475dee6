import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AdBanner, TierPill } from '@/components/billing';
import { ImportPlanButton } from '@/components/photo/plan/ImportPlanButton';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';
import { usePlanLimitGuard } from '@/hooks/plans/usePlanLimitGuard';
import { useShareSheet } from '@/hooks/sharing';
import { usePlanList, useSharedPlans } from '@/hooks/sync';
import type { PlanListItem } from '@/store/plans';

import { PlanGrid } from './PlanGrid';
import { NoPlans, PlanGridSkeleton, PlanListError } from './PlanListStates';
import { PlanMenuSheet, type PlanMenuChoice } from './PlanMenuSheet';
import { PlanStartTiles } from './PlanStartTiles';
import { RecentlyDeletedButton } from './RecentlyDeletedButton';
import { RenameDialog } from './RenameDialog';
import { usePlanCommands } from './usePlanCommands';

export function MyPlans(): ReactElement {
  const navigation = useNavigation();
  const { status, plans, isRefreshing, refresh } = usePlanList();
  const sharedPlans = useSharedPlans();
  const shareSheet = useShareSheet();
  const commands = usePlanCommands();
  const openPaywall = useOpenPaywall();
  const runWithinPlanLimit = usePlanLimitGuard(plans.length);
  const [menuPlan, setMenuPlan] = useState<PlanListItem | null>(null);
  const [renamedPlan, setRenamedPlan] = useState<PlanListItem | null>(null);
  const showsAds = useBillingStatus()?.capabilities.showsAds;
  const showsGrid = status === 'ready' && plans.length + sharedPlans.length > 0;

  const openNewPlan = (): void => runWithinPlanLimit(() => navigation.navigate('NewPlan'));

  function runMenuChoice(plan: PlanListItem, choice: PlanMenuChoice): void {
    setMenuPlan(null);
    if (choice === 'unlock')
      openPaywall('read_only_plan', () => navigation.navigate('Editor', { planId: plan.id }));
    if (choice === 'share') shareSheet.open(plan.id);
    if (choice === 'leave') void commands.leavePlan(plan);
    if (choice === 'rename') setRenamedPlan(plan);
    if (choice === 'duplicate') runWithinPlanLimit(() => void commands.duplicatePlan(plan));
    if (choice === 'delete') void commands.deletePlan(plan);
  }

  return (
    <Screen
      isInTab
      isScrollable={!showsGrid && status !== 'loading'}
      header={<ScreenHeader title="My Plans" trailing={<TierPill />} />}
      footer={showsAds && <AdBanner />}
    >
      {status === 'loading' && <PlanGridSkeleton />}
      {(status === 'offline' || status === 'error') && (
        <PlanListError isOffline={status === 'offline'} onRetry={refresh} />
      )}
      {status === 'ready' && !showsGrid && (
        <NoPlans>
          <Button label="Draw your first room" icon="pencil" onPress={openNewPlan} />
          <ImportPlanButton />
          <RecentlyDeletedButton />
        </NoPlans>
      )}
      {showsGrid && (
        <PlanGrid
          plans={plans}
          sharedPlans={sharedPlans}
          header={<PlanStartTiles onNewPlan={openNewPlan} />}
          footer={<RecentlyDeletedButton />}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          onOpenMenu={setMenuPlan}
        />
      )}
      {menuPlan && (
        <PlanMenuSheet
          plan={menuPlan}
          onChoose={(choice) => runMenuChoice(menuPlan, choice)}
          onClose={() => setMenuPlan(null)}
        />
      )}
      {shareSheet.planId && <ShareSheet planId={shareSheet.planId} onClose={shareSheet.close} />}
      {renamedPlan && (
        <RenameDialog
          subject="plan"
          name={renamedPlan.name}
          onRename={(name) => commands.renamePlan(renamedPlan.id, name)}
          onDismiss={() => setRenamedPlan(null)}
        />
      )}
    </Screen>
  );
}
