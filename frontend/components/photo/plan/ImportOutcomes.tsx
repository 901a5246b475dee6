import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PlanThumbnail } from '@/components/drawing';
import { Button, Card, StateView, useConfirm } from '@/components/ui';
import { createTracedPlan } from '@/domain/edits';
import { getImportFailureText } from '@/domain/photo';
import { EMPTY_PLAN } from '@/domain/plan';
import { useUnits } from '@/hooks/account';
import { useOpenPaywall } from '@/hooks/billing';
import type { ClaimFailure } from '@/hooks/photo/usePlanImportClaim';
import { useAppDispatch } from '@/store/hooks';
import { acknowledgeJob } from '@/store/jobs';
import type { Job } from '@/types/jobs';

const MAX_THUMBNAIL_HEIGHT = 200;
const THUMBNAIL_ASPECT_RATIO = 1.3;

export type RetryStep = 'source' | 'crop' | 'mark' | 'confirm';

interface Retry {
  label: string;
  step: RetryStep;
}

/** The likeliest remedy comes first. */
function getRetries({ errorCode }: Job, hasDraft: boolean): Retry[] {
  const anotherPhoto: Retry = { label: 'Try another photo', step: 'source' };
  if (!hasDraft) return [anotherPhoto];
  if (errorCode === 'no_plan_found') return [anotherPhoto, { label: 'Change the crop', step: 'crop' }];
  if (errorCode === 'implausible_scale')
    return [{ label: 'Mark the wall again', step: 'mark' }, anotherPhoto];
  return [{ label: 'Try again', step: 'confirm' }, anotherPhoto];
}

interface FailedImportProps {
  job: Job;
  hasDraft: boolean;
  onRetry: (step: RetryStep) => void;
}

export function FailedImport({ job, hasDraft, onRetry }: FailedImportProps): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(acknowledgeJob(job.id)), [dispatch, job.id]);
  return (
    <StateView
      icon="scan-outline"
      tone="warning"
      title={getImportFailureText(job)}
      message="Your credit has been returned."
    >
      {getRetries(job, hasDraft).map(({ label, step }, index) => (
        <Button
          key={step}
          label={label}
          variant={index === 0 ? 'primary' : 'tinted'}
          onPress={() => onRetry(step)}
        />
      ))}
    </StateView>
  );
}

function getUnclaimedMessage(failure: ClaimFailure): string {
  if (failure === 'plan_limit')
    return 'You’re at your plan limit. It waits in My Plans until you upgrade or delete a plan.';
  if (failure === 'offline') return 'It will open as soon as you’re back online.';
  return 'We couldn’t add it just now. It’s safe, and waits for you in My Plans.';
}

interface UnclaimedImportProps {
  job: Job;
  failure: ClaimFailure;
  onRetry: () => void;
  onClose: () => void;
}

/** A result that could not become a plan yet. */
export function UnclaimedImport({
  job: { id, result },
  failure,
  onRetry,
  onClose,
}: UnclaimedImportProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openPaywall = useOpenPaywall();
  const units = useUnits();
  const height = Math.min(MAX_THUMBNAIL_HEIGHT, useWindowDimensions().height * 0.22);
  const plan = useMemo(
    () => (result?.kind === 'photo_plan' ? createTracedPlan(result, units) : EMPTY_PLAN),
    [result, units],
  );

  async function discardResult(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this plan?',
      message: 'It can’t be brought back, and its credit isn’t returned.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    void dispatch(acknowledgeJob(id));
    onClose();
  }

  const thumbnail = (
    <Card style={styles.thumbnail}>
      <PlanThumbnail plan={plan} width={height * THUMBNAIL_ASPECT_RATIO} height={height} />
    </Card>
  );
  return (
    <StateView illustration={thumbnail} title="Your plan is ready" message={getUnclaimedMessage(failure)}>
      {failure === 'plan_limit' ? (
        <Button label="Upgrade" onPress={() => openPaywall('plan_limit')} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      <Button label="Back to My Plans" variant="tinted" onPress={onClose} />
      {failure !== 'offline' && (
        <Button label="Discard it" variant="plain" size="compact" onPress={discardResult} />
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: 0 },
});
