import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShapeCanvas } from '@/components/drawing';
import { StaticTracingImage } from '@/components/editor/viewport';
import { lightColors, useTheme } from '@/components/ui';
import { createStroke, drawPlan, type Shape } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import type { TracingLayer } from '@/domain/photo';
import { LOUPE_RADIUS_PX } from '@/domain/tools';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

const DIAMETER = LOUPE_RADIUS_PX * 2;
const MAGNIFICATION = 2.5;
const CROSSHAIR_RADIUS_PX = 20;

interface LoupeProps {
  /** A screen point. */
  center: Point;
  /** The plan point under the crosshair. */
  focus: Point;
  viewScale: number;
  plan: Plan;
  products: ProductIndex;
  hiddenIds: readonly string[];
  previewShapes: Shape[];
  tracing?: TracingLayer | null;
}

/** Floors keep their colour in both themes, so the lines are always dark, with a light halo for dark ground. */
function drawCrosshair({ x, y }: Point, scale: number): Shape[] {
  const radiusCm = CROSSHAIR_RADIUS_PX / scale;
  const lines = [
    [
      { x: x - radiusCm, y },
      { x: x + radiusCm, y },
    ],
    [
      { x, y: y - radiusCm },
      { x, y: y + radiusCm },
    ],
  ];
  return [
    createStroke(lines, lightColors.card, { widthPx: 2.5, opacity: 0.65 }),
    createStroke(lines, lightColors.text, { widthPx: 1 }),
  ];
}

/** A magnified view of what the finger covers. */
export function Loupe({
  center,
  focus,
  viewScale,
  plan,
  products,
  hiddenIds,
  previewShapes,
  tracing,
}: LoupeProps): ReactElement {
  const { colors } = useTheme();
  const planShapes = useMemo(() => drawPlan(plan, { products, hiddenIds }), [plan, products, hiddenIds]);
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
          shapes={[...planShapes, ...previewShapes, ...drawCrosshair(focus, scale)]}
          transform={transform}
          width={DIAMETER}
          height={DIAMETER}
        />
        {tracing && <StaticTracingImage tracing={tracing} transform={transform} />}
      </View>
      <View style={[styles.rim, { borderColor: colors.outline }]} />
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
  loupe: {
    ...circle,
    boxShadow: '0 6px 20px rgba(15, 23, 42, 0.24)',
  },
  clip: { ...circle, overflow: 'hidden' },
  rim: { ...circle, borderWidth: 1 },
});
