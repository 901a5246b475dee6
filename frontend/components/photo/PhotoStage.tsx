import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { PinchGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { darkColors, radii, spacing } from '@/components/ui';
import type { ViewSize } from '@/domain/drawing';
import { getBounds, type Bounds, type Point } from '@/domain/geometry';
import {
  FULL_PHOTO_CORNERS,
  getPhotoLayout,
  toViewPoint,
  zoomPhotoLayout,
  type CropCorners,
  type PhotoLayout,
} from '@/domain/photo';
import { usePhotoZoom } from '@/hooks/photo/usePhotoZoom';
import type { LocalPhoto } from '@/types/photo';

import { FramedPhoto } from './FramedPhoto';

/** A photo is judged against a dark ground in both themes. */
const STAGE_COLOR = darkColors.field;
const SHADE_OPACITY = 0.6;

export function getPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** What a layer over the photo needs of its stage. */
export interface StageView {
  layout: PhotoLayout;
  stageSize: ViewSize;
  /** A layer that takes touches attaches it, to let two fingers zoom. */
  pinchGesture: PinchGesture;
}

interface PhotoStageProps {
  photo: LocalPhoto;
  corners: CropCorners;
  /** Shows only the crop. Otherwise the whole photo is in view, shaded outside the crop. */
  fitsCrop?: boolean;
  /** The part to fit in the stage, in fractions of the photo. It replaces the crop or the whole photo. */
  region?: Bounds;
  /** Draws over the photo, in a layer that fills the stage. */
  children?: (view: StageView) => ReactNode;
}

function StageContent({
  photo,
  corners,
  fitsCrop = false,
  region = getBounds(fitsCrop ? corners : FULL_PHOTO_CORNERS),
  children,
  stageSize,
}: PhotoStageProps & { stageSize: ViewSize }): ReactElement {
  const { zoom, pinchGesture } = usePhotoZoom(stageSize);
  const layout = zoomPhotoLayout(
    getPhotoLayout(photo, region, stageSize, fitsCrop ? spacing.lg : spacing.xl),
    zoom,
  );
  const stagePath = `M0 0H${stageSize.width}V${stageSize.height}H0Z`;
  const cropPath = getPolygonPath(corners.map((corner) => toViewPoint(layout, corner)));
  return (
    <>
      <FramedPhoto uri={photo.uri} layout={layout} testID="photo" />
      <Svg {...stageSize} style={StyleSheet.absoluteFill}>
        <Path
          d={stagePath + cropPath}
          fillRule="evenodd"
          fill={STAGE_COLOR}
          fillOpacity={fitsCrop ? 1 : SHADE_OPACITY}
        />
      </Svg>
      {children?.({ layout, stageSize, pinchGesture })}
    </>
  );
}

/** Fills the space that its parent leaves with a photo and its crop. */
export function PhotoStage(props: PhotoStageProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another route can be laid out with no size.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="photo-stage" onLayout={handleLayout} style={styles.stage}>
      {size && <StageContent key={props.photo.uri} {...props} stageSize={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 96, overflow: 'hidden', borderRadius: radii.lg, backgroundColor: STAGE_COLOR },
});
