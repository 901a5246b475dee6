import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors, lightColors, shadows } from '@/components/ui';
import type { ViewSize } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import { toViewPoint, type PhotoLayout } from '@/domain/photo';
import { getLoupePosition, LOUPE_RADIUS_PX } from '@/domain/tools';

import { FramedPhoto } from './FramedPhoto';

const DIAMETER = 2 * LOUPE_RADIUS_PX;
const MAGNIFICATION = 3;
const CROSSHAIR_LENGTH = 36;
const CROSSHAIR_WIDTH = 1.5;

interface PhotoLoupeProps {
  uri: string;
  layout: PhotoLayout;
  stageSize: ViewSize;
  /** The photo point under the crosshair. `null` hides the loupe and keeps its picture decoded. */
  focus: Point | null;
}

/** A magnified view of what the finger covers. */
export function PhotoLoupe({ uri, layout, stageSize, focus }: PhotoLoupeProps): ReactElement {
  const point = focus ?? { x: 0, y: 0 };
  const area = { minX: 0, minY: 0, maxX: stageSize.width, maxY: stageSize.height };
  const { center } = getLoupePosition(toViewPoint(layout, point), [], area, 0);
  const width = layout.width * MAGNIFICATION;
  const height = layout.height * MAGNIFICATION;
  const loupeLayout = {
    left: LOUPE_RADIUS_PX - point.x * width,
    top: LOUPE_RADIUS_PX - point.y * height,
    width,
    height,
  };
  const transform = [{ translateX: center.x - LOUPE_RADIUS_PX }, { translateY: center.y - LOUPE_RADIUS_PX }];

  return (
    <View aria-hidden testID="photo-loupe" style={[styles.loupe, { transform }, !focus && styles.hidden]}>
      <View style={styles.clip}>
        <FramedPhoto uri={uri} layout={loupeLayout} />
        <View style={[styles.crosshair, { width: CROSSHAIR_LENGTH, height: CROSSHAIR_WIDTH }]} />
        <View style={[styles.crosshair, { width: CROSSHAIR_WIDTH, height: CROSSHAIR_LENGTH }]} />
      </View>
      <View style={styles.rim} />
    </View>
  );
}

const circle = {
  position: 'absolute',
  width: DIAMETER,
  height: DIAMETER,
  borderRadius: LOUPE_RADIUS_PX,
} as const;

const styles = StyleSheet.create({
  loupe: { ...circle, ...shadows.floating, backgroundColor: darkColors.field },
  hidden: { opacity: 0 },
  clip: { ...circle, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  crosshair: { position: 'absolute', backgroundColor: lightColors.guide },
  rim: { ...circle, borderWidth: 3, borderColor: lightColors.handle },
});
