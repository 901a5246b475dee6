import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { JobProgress } from '@/components/jobs';
import { PhotoStepLayout } from '@/components/photo';
import { Notice, Screen, useTheme } from '@/components/ui';
import { OBJECT_STAGES } from '@/domain/objects';
import { useJob } from '@/hooks/jobs';
import { useIsOnline } from '@/hooks/sync';
import type { UserObject } from '@/types/objects';

import { SourcePhoto } from './SourcePhoto';

export function RunningObject({ header, object }: { header: ReactNode; object: UserObject }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const job = useJob(object.id);
  return (
    <Screen isScrollable={false} header={header}>
      <PhotoStepLayout stage={<SourcePhoto photoKey={object.input.photoKey} />}>
        {job && <JobProgress job={job} stages={OBJECT_STAGES} />}
        {!job && isOnline && <ActivityIndicator color={colors.ai} />}
        {!job && !isOnline && (
          <Notice icon="cloud-offline-outline" message="The result will be here when you reconnect." />
        )}
      </PhotoStepLayout>
    </Screen>
  );
}
