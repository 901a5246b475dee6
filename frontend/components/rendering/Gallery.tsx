import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TierPill } from '@/components/billing';
import { RenderingIllustration } from '@/components/illustrations/RenderingIllustration';
import { Button, radii, Screen, ScreenHeader, Skeleton, spacing, StateView } from '@/components/ui';
import { useGallery, useOpenStudio } from '@/hooks/rendering';

import { GalleryList } from './GalleryList';
import { LoadFailure } from './ThreadPlaceholder';

const MAX_ILLUSTRATION_HEIGHT = 225;

/** The Gallery tab: every rendering, by plan. */
export function Gallery(): ReactElement {
  const { plans, hasFailed, isRefreshing, refresh } = useGallery();
  const openStudio = useOpenStudio();
  const { width, height } = useWindowDimensions();
  const illustrationHeight = Math.min(MAX_ILLUSTRATION_HEIGHT, width * 0.46, height * 0.21);
  const newButton = <Button label="New rendering" icon="sparkles" onPress={() => openStudio()} />;

  function renderContent(): ReactElement {
    if (plans?.length)
      return <GalleryList plans={plans} header={newButton} isRefreshing={isRefreshing} onRefresh={refresh} />;
    if (plans) {
      return (
        <StateView
          illustration={<RenderingIllustration height={illustrationHeight} />}
          title="See your room as a photo"
          message="Your own walls, windows and furniture, in any style and light. Then refine it by chat."
        >
          {newButton}
        </StateView>
      );
    }
    if (hasFailed) return <LoadFailure onRetry={refresh} />;
    return (
      <View accessible role="progressbar" aria-label="Loading pictures" style={styles.skeleton}>
        <Skeleton style={styles.skeletonButton} />
        <Skeleton style={styles.skeletonPicture} />
      </View>
    );
  }

  return (
    <Screen
      isInTab
      isScrollable={!plans?.length}
      header={<ScreenHeader title="Gallery" trailing={<TierPill />} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  skeletonButton: { height: 54, borderRadius: radii.md },
  skeletonPicture: { aspectRatio: 4 / 3, borderRadius: radii.md },
});
