import { memo, type ReactElement } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { getStrokeProps, ShapePath } from '@/components/drawing';
import type { Shape, StrokeShape } from '@/domain/drawing';

import { AnimatedGroup, getGroupTransformProps } from './animatedSvg';
import type { Viewport } from './useViewport';

function ScaledStroke({ shape, scale }: { shape: StrokeShape; scale: SharedValue<number> }): ReactElement {
  // The worklet must not capture `shape`, whose path would be copied to the UI thread.
  const { widthPx, dashPx, opacity, minScale } = shape;
  const animatedProps = useAnimatedProps(() =>
    getStrokeProps({ widthPx, dashPx, opacity, minScale }, scale.get()),
  );
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      <ShapePath shape={shape} />
    </AnimatedGroup>
  );
}

/** Keys follow the style, so that an edit which adds a colour does not update the paths after it. */
function getShapeKeys(shapes: readonly Shape[]): string[] {
  const countsByStyle = new Map<string, number>();
  return shapes.map(({ styleKey }) => {
    const count = countsByStyle.get(styleKey) ?? 0;
    countsByStyle.set(styleKey, count + 1);
    return `${styleKey} ${count}`;
  });
}

interface ViewportShapesProps {
  shapes: readonly Shape[];
  viewport: Viewport;
}

/** An SVG group that paints `shapes` in order and follows the viewport. */
export const ViewportShapes = memo(function ViewportShapes({
  shapes,
  viewport,
}: ViewportShapesProps): ReactElement {
  const { scale, offsetX, offsetY } = viewport;
  const animatedProps = useAnimatedProps(() =>
    getGroupTransformProps(scale.get(), offsetX.get(), offsetY.get()),
  );
  const keys = getShapeKeys(shapes);
  return (
    <AnimatedGroup animatedProps={animatedProps} testID="viewport-shapes">
      {shapes.map((shape, index) =>
        shape.type === 'fill' ? (
          <ShapePath key={keys[index]} shape={shape} />
        ) : (
          <ScaledStroke key={keys[index]} shape={shape} scale={scale} />
        ),
      )}
    </AnimatedGroup>
  );
});
