import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/jobs';
import { MediaImage } from '@/components/media';
import { AppText, Icon, radii, spacing, useTheme } from '@/components/ui';
import { describeProgress, PICTURE_ASPECT_RATIO } from '@/domain/rendering';
import { useJob } from '@/hooks/jobs';
import { useIsOnline } from '@/hooks/sync';

/** A picture on its way: the rough preview as soon as there is one, above the job's real progress. */
export function RunningPicture({ jobId }: { jobId: string }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const job = useJob(jobId);
  const progress = job?.progress ?? 0;

  return (
    <>
      <LinearGradient
        colors={[colors.aiTint, colors.accentTint]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.picture}
      >
        <Icon name="sparkles" size={36} color="ai" />
        {job?.previewKey && (
          <>
            <MediaImage mediaKey={job.previewKey} label="Rough preview" style={StyleSheet.absoluteFill} />
            <View style={[styles.badge, { backgroundColor: colors.card }]}>
              <AppText variant="iconLabel">Rough preview</AppText>
            </View>
          </>
        )}
      </LinearGradient>
      <View style={styles.progress}>
        <View style={styles.row}>
          <AppText variant="label" aria-live="polite" style={styles.stage}>
            {isOnline ? describeProgress(job) : 'It will be here when you’re back online'}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {Math.round(100 * progress)}%
          </AppText>
        </View>
        <ProgressBar value={progress} label="Rendering" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stage: { flex: 1 },
});
