import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { JobProgress } from '@/components/jobs';
import { MediaImage } from '@/components/media';
import { PhotoStepLayout } from '@/components/photo';
import { darkColors, Notice, radii, Screen, useTheme } from '@/components/ui';
import { OBJECT_STAGES } from '@/domain/objects';
import { useJob } from '@/hooks/jobs';
import { useIsOnline } from '@/hooks/sync';
import type { UserObject } from '@/types/objects';

export function RunningObject({ header, object }: { header: ReactNode; object: UserObject }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const job = useJob(object.id);
  const photo = (
    <MediaImage
      mediaKey={object.input.photoKey}
      label="Your photo"
      contentFit="contain"
      style={styles.photo}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <PhotoStepLayout stage={photo}>
        {job && <JobProgress job={job} stages={OBJECT_STAGES} />}
        {!job && isOnline && <ActivityIndicator color={colors.ai} />}
        {!job && !isOnline && (
          <Notice icon="cloud-offline-outline" message="The result will be here when you reconnect." />
        )}
      </PhotoStepLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.lg, backgroundColor: darkColors.field },
});
