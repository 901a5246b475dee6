import { memo, type ReactElement, type ReactNode } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { getStrokeProps, ShapePath } from '@/components/drawing';
import { groupShapeRuns, type Shape, type StrokeShape } from '@/domain/drawing';

import { AnimatedGroup, getGroupTransformProps } from './animatedSvg';
import type { Viewport } from './useViewport';

interface StrokeGroupProps {
  stroke: StrokeShape;
  scale: SharedValue<number>;
  children: ReactNode;
}

/** Gives the strokes among `children` the screen width, dashes and opacity of `stroke`. */
function StrokeGroup({ stroke, scale, children }: StrokeGroupProps): ReactElement {
  // The worklet must not capture `stroke`, whose path would be copied to the UI thread.
  const { widthPx, dashPx, opacity, minScale } = stroke;
  const animatedProps = useAnimatedProps(() =>
    getStrokeProps({ widthPx, dashPx, opacity, minScale }, scale.get()),
  );
  return <AnimatedGroup animatedProps={animatedProps}>{children}</AnimatedGroup>;
}

/** Keys follow the style, so that an edit which adds a colour does not update the paths after it. */
function getStyleKeys(entries: readonly { styleKey: string }[]): string[] {
  const countsByStyle = new Map<string, number>();
  return entries.map(({ styleKey }) => {
    const count = countsByStyle.get(styleKey) ?? 0;
    countsByStyle.set(styleKey, count + 1);
    return `${styleKey} ${count}`;
  });
}

function renderPaths(shapes: readonly Shape[]): ReactElement[] {
  const keys = getStyleKeys(shapes);
  return shapes.map((shape, index) => <ShapePath key={keys[index]} shape={shape} />);
}

interface ViewportShapesProps {
  shapes: readonly Shape[];
  viewport: Viewport;
  testID?: string;
}

/** An SVG group that paints `shapes` in order and follows the viewport. */
export const ViewportShapes = memo(function ViewportShapes({
  shapes,
  viewport,
  testID = 'viewport-shapes',
}: ViewportShapesProps): ReactElement {
  const { scale, offsetX, offsetY } = viewport;
  const animatedProps = useAnimatedProps(() =>
    getGroupTransformProps(scale.get(), offsetX.get(), offsetY.get()),
  );
  const runs = groupShapeRuns(shapes);
  const keys = getStyleKeys(runs);
  return (
    <AnimatedGroup animatedProps={animatedProps} testID={testID}>
      {runs.map((run, index) =>
        run.stroke ? (
          <StrokeGroup key={keys[index]} stroke={run.stroke} scale={scale}>
            {renderPaths(run.shapes)}
          </StrokeGroup>
        ) : (
          renderPaths(run.shapes)
        ),
      )}
    </AnimatedGroup>
  );
});
