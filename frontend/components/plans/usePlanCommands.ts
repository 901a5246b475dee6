import { useConfirm, useToast } from '@/components/ui';
import { getCopyName } from '@/domain/sync';
import { useOpenPaywall } from '@/hooks/billing';
import { usePlanActions } from '@/hooks/sync';
import type { PlanActionOutcome, PlanListItem } from '@/store/plans';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, PlanSummary } from '@/types/plan';

const UNDO_DURATION_MS = 10_000;

type NamedPlan = Pick<PlanSummary, 'id' | 'name'>;

interface PlanCommands {
  createPlan(name: string, content: Plan, onCreated: (planId: string) => void): Promise<boolean>;
  renamePlan(planId: string, name: string): Promise<boolean>;
  duplicatePlan(plan: NamedPlan): Promise<void>;
  deletePlan(plan: NamedPlan): Promise<void>;
  restorePlan(plan: NamedPlan): Promise<boolean>;
  leavePlan(plan: NamedPlan & Pick<PlanListItem, 'syncState'>): Promise<void>;
}

/** The store's plan actions, with their confirmations, messages and Paywall. */
export function usePlanCommands(): PlanCommands {
  const actions = usePlanActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const openPaywall = useOpenPaywall();

  async function runAction(
    verb: string,
    action: () => Promise<PlanActionOutcome>,
    onDone?: (planId: string) => void,
  ): Promise<boolean> {
    const outcome = await action();
    const retryAction = (): void => void runAction(verb, action, onDone);
    switch (outcome.status) {
      case 'done':
        onDone?.(outcome.planId);
        return true;
      case 'plan_limit':
        openPaywall('plan_limit', retryAction);
        return false;
      case 'read_only':
        openPaywall('read_only_plan', retryAction);
        return false;
      case 'product_locked':
        openPaywall('full_catalog', retryAction);
        return false;
      case 'offline':
        showToast({ message: `You need a connection to ${verb} a plan.` });
        return false;
      case 'failed':
        showToast({ message: `We couldn’t ${verb} the plan. Please try again.` });
        return false;
    }
  }

  function restorePlan({ id, name }: NamedPlan): Promise<boolean> {
    return runAction(
      'restore',
      () => actions.restorePlan(id),
      () => showToast({ message: `“${name}” is back in My Plans.` }),
    );
  }

  return {
    createPlan: (name, content, onCreated) =>
      runAction('create', () => actions.createPlan(name, content), onCreated),
    renamePlan: (planId, name) => runAction('rename', () => actions.renamePlan(planId, name)),
    restorePlan,
    async duplicatePlan({ id, name }) {
      const isConfirmed = await confirm({
        title: 'Duplicate this plan?',
        message: `The copy will be called “${getCopyName(name)}”.`,
        confirmLabel: 'Duplicate',
      });
      if (isConfirmed) await runAction('duplicate', () => actions.duplicatePlan(id));
    },
    async leavePlan({ id, name, syncState }) {
      const warning = syncState === 'synced' ? '' : ' Changes of yours that can’t be synced will be lost.';
      const isConfirmed = await confirm({
        title: 'Leave this plan?',
        message: `“${name}” stays with its owner. You’ll need a link to open it again.${warning}`,
        confirmLabel: 'Leave',
        isDestructive: true,
      });
      if (isConfirmed) await runAction('leave', () => actions.leavePlan(id));
    },
    async deletePlan(plan) {
      const isConfirmed = await confirm({
        title: 'Delete this plan?',
        message: `“${plan.name}” stays in Recently deleted for ${LIMITS.deletedPlanRetentionDays} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const offerUndo = (): void =>
        showToast({
          message: `“${plan.name}” deleted`,
          action: { label: 'Undo', onPress: () => void restorePlan(plan) },
          durationMs: UNDO_DURATION_MS,
        });
      await runAction('delete', () => actions.deletePlan(plan.id), offerUndo);
    },
  };
}
