import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkColors, radii, spacing } from '@/components/ui';
import type { ViewSize } from '@/domain/drawing';
import { getBounds, type Point } from '@/domain/geometry';
import {
  FULL_PHOTO_CORNERS,
  getPhotoLayout,
  toViewPoint,
  type CropCorners,
  type PhotoLayout,
} from '@/domain/photo';
import type { LocalPhoto } from '@/types/photo';

/** A photo is judged against a dark ground in both themes. */
const STAGE_COLOR = darkColors.field;
const SHADE_OPACITY = 0.7;

export function getPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

interface PhotoStageProps {
  photo: LocalPhoto;
  /** The photo outside them is shaded. */
  corners: CropCorners;
  /** Zooms to the crop. Otherwise the whole photo is in view. */
  fitsCrop?: boolean;
  /** Draws over the photo, in a layer that fills the stage. */
  children?: (layout: PhotoLayout, stageSize: ViewSize) => ReactNode;
}

/** Fills the space that its parent leaves with a photo and its crop. */
export function PhotoStage({ photo, corners, fitsCrop = false, children }: PhotoStageProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);

  function renderContent(stageSize: ViewSize): ReactElement {
    const region = getBounds(fitsCrop ? corners : FULL_PHOTO_CORNERS);
    const layout = getPhotoLayout(photo, region, stageSize, spacing.xl);
    const stageCorners = FULL_PHOTO_CORNERS.map((corner) =>
      toViewPoint({ left: 0, top: 0, ...stageSize }, corner),
    );
    const cropPath = getPolygonPath(corners.map((corner) => toViewPoint(layout, corner)));
    return (
      <>
        <Image source={{ uri: photo.uri }} contentFit="fill" style={[styles.photo, layout]} testID="photo" />
        <Svg {...stageSize} style={StyleSheet.absoluteFill}>
          <Path
            d={getPolygonPath(stageCorners) + cropPath}
            fillRule="evenodd"
            fill={STAGE_COLOR}
            fillOpacity={SHADE_OPACITY}
          />
        </Svg>
        {children?.(layout, stageSize)}
      </>
    );
  }

  return (
    <View
      testID="photo-stage"
      // A screen under another route can be laid out with no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
      style={styles.stage}
    >
      {size && renderContent(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 96, overflow: 'hidden', borderRadius: radii.lg, backgroundColor: STAGE_COLOR },
  photo: { position: 'absolute' },
});
