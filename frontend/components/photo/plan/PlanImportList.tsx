import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, ListSection, useTheme, type IconName, type Tone } from '@/components/ui';
import { getImportFailureText, PLAN_IMPORT_STAGES } from '@/domain/photo';
import { useJobs } from '@/hooks/jobs';
import { useAppSelector } from '@/store/hooks';
import { isJobRunning } from '@/store/jobs';
import { selectPlanImports } from '@/store/photo';
import type { Job } from '@/types/jobs';

function describeImport(job: Job): { icon: IconName; tone: Tone; title: string; subtitle: string } {
  if (job.status === 'done')
    return {
      icon: 'checkmark-circle',
      tone: 'success',
      title: 'Your plan is ready',
      subtitle: 'Open it to check the walls',
    };
  if (job.status === 'failed')
    return {
      icon: 'alert-circle',
      tone: 'warning',
      title: 'Your photo didn’t work',
      subtitle: getImportFailureText(job),
    };
  const stage = PLAN_IMPORT_STAGES.find(({ id }) => id === job.stage);
  return {
    icon: 'sparkles',
    tone: 'ai',
    title: 'Reading your plan',
    subtitle: stage?.label ?? 'Waiting for its turn',
  };
}

/** The Photo to Plan jobs that have not become plans yet. It renders nothing when there are none. */
export function PlanImportList(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  useJobs('photo_plan');
  const jobs = useAppSelector(selectPlanImports);
  if (jobs.length === 0) return null;
  return (
    <ListSection>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          {...describeImport(job)}
          trailing={isJobRunning(job) ? <ActivityIndicator color={colors.ai} /> : undefined}
          onPress={() => navigation.navigate('PhotoToPlan', { jobId: job.id })}
          testID="plan-import"
        />
      ))}
    </ListSection>
  );
}
