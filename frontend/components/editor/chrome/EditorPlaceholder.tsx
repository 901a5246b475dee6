import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, radii, Screen, ScreenHeader, Skeleton, spacing, StateView } from '@/components/ui';
import type { PlanDocument } from '@/hooks/sync';

const FAILURES = {
  unavailableOffline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Not on this device yet',
    message: 'Connect to the internet to open this plan. After that it opens offline too.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'We couldn’t open this plan',
    message: 'Nothing has been lost. Please try again.',
  },
  deleted: {
    icon: 'trash-outline',
    tone: 'neutral',
    title: 'This plan was deleted',
    message: 'A deleted plan waits in Recently deleted, where you can restore it.',
  },
} as const;

interface EditorPlaceholderProps {
  status: Exclude<PlanDocument['status'], 'ready'>;
  name: string;
  onBack: () => void;
  onRetry: () => void;
  onShowDeletedPlans: () => void;
}

/** What the editor shows while it has no plan to show. */
export function EditorPlaceholder({
  status,
  name,
  onBack,
  onRetry,
  onShowDeletedPlans,
}: EditorPlaceholderProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={name} onBack={onBack} />}>
      {status === 'loading' ? (
        <View accessible role="progressbar" aria-label="Opening the plan" style={styles.skeleton}>
          <View style={styles.plan}>
            <Skeleton style={styles.largeRoom} />
            <View style={styles.smallRooms}>
              <Skeleton style={styles.largeRoom} />
              <Skeleton style={styles.smallRoom} />
            </View>
          </View>
          <Skeleton style={styles.dock} />
        </View>
      ) : (
        <StateView {...FAILURES[status]}>
          {status === 'deleted' ? (
            <Button label="Open Recently deleted" onPress={onShowDeletedPlans} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
        </StateView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'space-between' },
  plan: {
    aspectRatio: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: 'auto',
    padding: spacing.xl,
  },
  largeRoom: { flex: 3 },
  smallRooms: { flex: 2, gap: spacing.sm },
  smallRoom: { flex: 2 },
  dock: { height: 62, borderRadius: radii.lg },
});
