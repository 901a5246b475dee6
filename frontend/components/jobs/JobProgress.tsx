import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, spacing, useTheme } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';
import type { Job } from '@/types/jobs';

import { ProgressBar } from './ProgressBar';

export interface JobStage {
  /** The `stage` that the server reports. */
  id: string;
  label: string;
}

interface JobProgressProps {
  job: Job;
  /** In the order in which they run. */
  stages: readonly JobStage[];
}

function StageRow({ label, state }: { label: string; state: 'done' | 'active' | 'waiting' }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}, ${state === 'active' ? 'in progress' : state}`}
      style={styles.row}
    >
      <View style={styles.marker}>
        {state === 'active' && <ActivityIndicator color={colors.ai} />}
        {state === 'done' && <Icon name="checkmark-circle" color="success" />}
        {state === 'waiting' && <Icon name="ellipse-outline" color="outline" />}
      </View>
      <AppText
        color={state === 'active' ? 'text' : 'secondaryText'}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The stages that the server has finished, is running and has still to run. */
export function JobProgress({ job, stages }: JobProgressProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isDone = job.status === 'done';
  const activeIndex = isDone ? stages.length : stages.findIndex(({ id }) => id === job.stage);
  const queuedText = job.status === 'queued' ? 'Waiting for its turn. ' : '';

  return (
    <Card style={styles.card}>
      <ProgressBar value={isDone ? 1 : job.progress} />
      {stages.map(({ id, label }, index) => (
        <StageRow
          key={id}
          label={label}
          state={index < activeIndex ? 'done' : index === activeIndex ? 'active' : 'waiting'}
        />
      ))}
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3} aria-live="polite">
        {isOnline
          ? `${queuedText}You can leave. We’ll keep the result.`
          : 'You’re offline. The result will be here when you reconnect.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
