import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { PlanImportList } from '@/components/photo/plan/PlanImportList';
import {
  Button,
  CardSkeleton,
  GRID_GAP,
  radii,
  Skeleton,
  spacing,
  StateView,
  useGridLayout,
} from '@/components/ui';

import { THUMBNAIL_ASPECT_RATIO } from './PlanCard';

export function PlanGridSkeleton(): ReactElement {
  const { columnCount, cardWidth } = useGridLayout();
  return (
    <View accessible aria-label="Loading plans" style={styles.skeletonGrid}>
      <View style={styles.skeletonTiles}>
        <Skeleton style={styles.skeletonTile} />
        <Skeleton style={styles.skeletonTile} />
      </View>
      {Array.from({ length: 2 * columnCount }, (_, index) => (
        <CardSkeleton key={index} width={cardWidth} pictureAspectRatio={THUMBNAIL_ASPECT_RATIO} />
      ))}
    </View>
  );
}

export function PlanListError({
  isOffline,
  onRetry,
}: {
  isOffline: boolean;
  onRetry: () => void;
}): ReactElement {
  return (
    <StateView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={isOffline ? 'You’re offline' : 'We couldn’t load your plans'}
      message={
        isOffline
          ? 'Your plans will appear as soon as Roomwright can connect.'
          : 'They’re safe. Please try again in a moment.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </StateView>
  );
}

export function NoPlans({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <>
      <PlanImportList />
      <StateView
        illustration={<HomeIllustration height={Math.min(280, Math.max(96, (height - 440) * 0.5))} />}
        title="Every home starts with a wall"
        message="Drag a finger to draw it, type its length, and the room appears."
      >
        {children}
      </StateView>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  skeletonTiles: { width: '100%', flexDirection: 'row', gap: GRID_GAP },
  skeletonTile: { flex: 1, height: 110, borderRadius: radii.lg },
});
