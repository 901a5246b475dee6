import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '@/components/drawing';
import { useTheme } from '@/components/ui';
import { drawPlan, type Shape } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import { LOUPE_RADIUS_PX } from '@/domain/tools';
import type { Plan } from '@/types/plan';

const DIAMETER = LOUPE_RADIUS_PX * 2;
const MAGNIFICATION = 2.5;
const CROSSHAIR_LENGTH = 40;
const CROSSHAIR_WIDTH = 1;

interface LoupeProps {
  /** A screen point. */
  center: Point;
  /** The plan point under the crosshair. */
  focus: Point;
  viewScale: number;
  plan: Plan;
  hiddenIds: readonly string[];
  previewShapes: Shape[];
}

/** A magnified view of what the finger covers. */
export function Loupe({
  center,
  focus,
  viewScale,
  plan,
  hiddenIds,
  previewShapes,
}: LoupeProps): ReactElement {
  const { colors } = useTheme();
  const planShapes = useMemo(() => drawPlan(plan, { hiddenIds }), [plan, hiddenIds]);
  const scale = viewScale * MAGNIFICATION;
  const transform = {
    scale,
    offsetX: LOUPE_RADIUS_PX - focus.x * scale,
    offsetY: LOUPE_RADIUS_PX - focus.y * scale,
  };
  const position = [{ translateX: center.x - LOUPE_RADIUS_PX }, { translateY: center.y - LOUPE_RADIUS_PX }];

  return (
    <View
      testID="loupe"
      aria-hidden
      style={[styles.loupe, { backgroundColor: colors.card, transform: position }]}
    >
      <View style={styles.clip}>
        <ShapeCanvas
          shapes={[...planShapes, ...previewShapes]}
          transform={transform}
          width={DIAMETER}
          height={DIAMETER}
        />
      </View>
      <View style={[styles.rim, { borderColor: colors.outline }]} />
      <View style={[styles.horizontalLine, { backgroundColor: colors.text, outlineColor: colors.card }]} />
      <View style={[styles.verticalLine, { backgroundColor: colors.text, outlineColor: colors.card }]} />
    </View>
  );
}

const circle = {
  position: 'absolute',
  width: DIAMETER,
  height: DIAMETER,
  borderRadius: LOUPE_RADIUS_PX,
} as const;
const crosshairLine = { position: 'absolute', outlineWidth: 0.5, outlineStyle: 'solid' } as const;

const styles = StyleSheet.create({
  loupe: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 20px rgba(15, 23, 42, 0.24)',
  },
  clip: { ...circle, overflow: 'hidden' },
  rim: { ...circle, borderWidth: 1 },
  horizontalLine: { ...crosshairLine, width: CROSSHAIR_LENGTH, height: CROSSHAIR_WIDTH },
  verticalLine: { ...crosshairLine, width: CROSSHAIR_WIDTH, height: CROSSHAIR_LENGTH },
});
