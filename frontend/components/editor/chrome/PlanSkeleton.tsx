import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, spacing } from '@/components/ui';

export function PlanSkeleton(): ReactElement {
  return (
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
