import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TierPill } from '@/components/billing';
import {
  Button,
  radii,
  Screen,
  ScreenHeader,
  shadows,
  Skeleton,
  spacing,
  StateView,
  useTheme,
} from '@/components/ui';
import { useGallery, useOpenStudio } from '@/hooks/rendering';

import { GalleryList } from './GalleryList';
import { STYLE_PICTURES } from './stylePictures';
import { LoadFailure } from './ThreadPlaceholder';

const SAMPLES = [
  { style: 'industrial', rotate: '-9deg', shiftRatio: -0.26, scale: 0.78 },
  { style: 'glam', rotate: '9deg', shiftRatio: 0.26, scale: 0.78 },
  { style: 'scandinavian', rotate: '0deg', shiftRatio: 0, scale: 1 },
] as const;

function SamplePictures(): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(300, windowSize.width * 0.62, windowSize.height * 0.28);
  const size = { width, height: width * 0.75 };
  return (
    <View aria-hidden style={size}>
      {SAMPLES.map(({ style, rotate, shiftRatio, scale }) => (
        <View
          key={style}
          style={[
            styles.sample,
            {
              backgroundColor: colors.card,
              transform: [{ translateX: shiftRatio * width }, { rotate }, { scale }],
            },
          ]}
        >
          <Image source={STYLE_PICTURES[style]} style={styles.samplePicture} />
        </View>
      ))}
    </View>
  );
}

/** The Gallery tab: every rendering, by plan. */
export function Gallery(): ReactElement {
  const { plans, hasFailed, isRefreshing, refresh } = useGallery();
  const openStudio = useOpenStudio();
  const newButton = <Button label="New rendering" icon="sparkles" onPress={() => openStudio()} />;

  function renderContent(): ReactElement {
    if (plans?.length)
      return <GalleryList plans={plans} header={newButton} isRefreshing={isRefreshing} onRefresh={refresh} />;
    if (plans) {
      return (
        <StateView
          illustration={<SamplePictures />}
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
  sample: {
    ...StyleSheet.absoluteFill,
    ...shadows.floating,
    padding: spacing.xs,
    borderRadius: radii.md + spacing.xs,
  },
  samplePicture: { flex: 1, borderRadius: radii.md },
  skeleton: { gap: spacing.lg },
  skeletonButton: { height: 54, borderRadius: radii.md },
  skeletonPicture: { aspectRatio: 4 / 3, borderRadius: radii.md },
});
