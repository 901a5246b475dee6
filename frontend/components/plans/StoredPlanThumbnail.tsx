import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing';
import { Icon, Skeleton, useTheme } from '@/components/ui';
import { useIsOnline, usePlanContent } from '@/hooks/sync';

interface StoredPlanThumbnailProps {
  planId: string;
  width: number;
  height: number;
}

/** Loads a plan's content and draws it on the canvas colour. */
export function StoredPlanThumbnail({ planId, width, height }: StoredPlanThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const plan = usePlanContent(planId);
  const isOnline = useIsOnline();
  const placeholder = isOnline ? (
    <Skeleton style={styles.skeleton} />
  ) : (
    <Icon name="cloud-offline-outline" size={28} color="placeholderText" />
  );
  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: colors.thumbnail }]}>
      {plan ? <PlanThumbnail plan={plan} width={width} height={height} /> : placeholder}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  skeleton: { width: '60%', height: '70%' },
});
