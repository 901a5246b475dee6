import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, lightColors, radii, spacing } from '@/components/ui';
import type { ViewSize } from '@/domain/drawing';
import {
  clampNumber,
  getDirection,
  getLeftNormal,
  getMidpoint,
  movePoint,
  type Point,
} from '@/domain/geometry';
import { toViewPoint, type PhotoLayout, type ScaleLine } from '@/domain/photo';

const TICK_RADIUS_PX = 7;
const LABEL_BOX = { width: 120, height: 32 };
const LABEL_EDGE_MARGIN_PX = 44;

interface ScaleLineOverlayProps {
  line: ScaleLine;
  layout: PhotoLayout;
  stageSize: ViewSize;
  label?: string;
}

function getSegmentPath(start: Point, end: Point): string {
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

/** The marked wall as a dimension line. It lies on the photo, so its colours are the same in both themes. */
export function ScaleLineOverlay({ line, layout, stageSize, label }: ScaleLineOverlayProps): ReactElement {
  const [start, end] = line.map((point) => toViewPoint(layout, point));
  const normal = getLeftNormal(getDirection(start, end));
  const ticks = [start, end].map((point) =>
    getSegmentPath(movePoint(point, normal, -TICK_RADIUS_PX), movePoint(point, normal, TICK_RADIUS_PX)),
  );
  const path = getSegmentPath(start, end) + ticks.join('');
  const center = getMidpoint(start, end);
  const labelX = clampNumber(center.x, LABEL_EDGE_MARGIN_PX, stageSize.width - LABEL_EDGE_MARGIN_PX);

  return (
    <>
      <Svg {...stageSize} style={StyleSheet.absoluteFill}>
        <Path d={path} stroke={lightColors.handle} strokeWidth={5.5} strokeLinecap="round" />
        <Path d={path} stroke={lightColors.accent} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      {label && (
        <View
          style={[
            styles.labelBox,
            { left: labelX - LABEL_BOX.width / 2, top: center.y - LABEL_BOX.height / 2 },
          ]}
        >
          <View style={styles.pill}>
            <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelBox: { position: 'absolute', ...LABEL_BOX, alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: lightColors.accent,
  },
  label: { color: lightColors.onAccent },
});
