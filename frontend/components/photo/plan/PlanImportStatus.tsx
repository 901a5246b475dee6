import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { JobProgress } from '@/components/jobs';
import { Button, Screen, ScreenHeader, useTheme } from '@/components/ui';
import { PLAN_IMPORT_STAGES } from '@/domain/photo';
import { useJob } from '@/hooks/jobs';
import { usePlanImportClaim } from '@/hooks/photo/usePlanImportClaim';

import { PhotoStepLayout } from '../PhotoStepLayout';
import { FailedImport, UnclaimedImport, type RetryStep } from './ImportOutcomes';
import { MarkedPhoto, type MarkedPhotoProps } from './MarkedPhoto';
import { PlanPhotoIllustration } from './PlanPhotoIllustration';

const MAX_ILLUSTRATION_HEIGHT = 260;

interface PlanImportStatusProps {
  jobId: string;
  /** `null` for a job that was started on an earlier visit. */
  draft: MarkedPhotoProps | null;
  onOpenPlan: (planId: string) => void;
  onRetry: (step: RetryStep) => void;
  onClose: () => void;
}

/** Follows a Photo to Plan job, and opens its plan when it is done. */
export function PlanImportStatus({
  jobId,
  draft,
  onOpenPlan,
  onRetry,
  onClose,
}: PlanImportStatusProps): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const job = useJob(jobId);
  const claim = usePlanImportClaim(job, onOpenPlan);

  if (job && (job.status === 'failed' || claim.failure)) {
    return (
      <Screen header={<ScreenHeader title="Photo to plan" onBack={onClose} />}>
        {claim.failure ? (
          <UnclaimedImport job={job} failure={claim.failure} onRetry={claim.retry} onClose={onClose} />
        ) : (
          <FailedImport job={job} hasDraft={draft !== null} onRetry={onRetry} />
        )}
      </Screen>
    );
  }

  const illustration = (
    <View style={styles.illustration}>
      <PlanPhotoIllustration height={Math.min(MAX_ILLUSTRATION_HEIGHT, (windowHeight - 360) * 0.6)} />
    </View>
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Reading your plan" onBack={onClose} />}>
      <PhotoStepLayout stage={draft ? <MarkedPhoto {...draft} /> : illustration}>
        {job ? (
          <JobProgress job={job} stages={PLAN_IMPORT_STAGES} />
        ) : (
          <ActivityIndicator color={colors.ai} />
        )}
        <Button label="Back to My Plans" variant="plain" size="compact" onPress={onClose} />
      </PhotoStepLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
