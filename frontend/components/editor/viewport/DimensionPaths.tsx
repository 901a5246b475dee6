import { memo, type ReactElement } from 'react';
import { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

import { useShapeColor } from '@/components/drawing';
import { getDimensionPath, type Dimension, type Label, type ShapeColor } from '@/domain/drawing';

import { AnimatedGroup, AnimatedPath, getGroupTransformProps } from './animatedSvg';
import type { Viewport } from './useViewport';

interface DimensionPathProps {
  dimensions: readonly Dimension[];
  color: ShapeColor;
  scale: SharedValue<number>;
}

function DimensionPath({ dimensions, color, scale }: DimensionPathProps): ReactElement {
  const stroke = useShapeColor(color);
  const animatedProps = useAnimatedProps(() => ({ d: getDimensionPath(dimensions, scale.get()) }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={stroke}
      strokeWidth={1}
      strokeOpacity={0.45}
    />
  );
}

function groupByColor(labels: readonly Label[]): Map<ShapeColor, Dimension[]> {
  const groups = new Map<ShapeColor, Dimension[]>();
  for (const label of labels) {
    if (label.type !== 'length' || label.variant !== 'plain') continue;
    const group = groups.get(label.color);
    if (group) group.push(label);
    else groups.set(label.color, [label]);
  }
  return groups;
}

/** The lines of all plain length labels, as one SVG path per colour that is rebuilt when the scale changes. */
export const DimensionPaths = memo(function DimensionPaths({
  labels,
  viewport,
}: {
  labels: readonly Label[];
  viewport: Viewport;
}): ReactElement {
  const { scale, offsetX, offsetY } = viewport;
  const animatedProps = useAnimatedProps(() => getGroupTransformProps(1, offsetX.get(), offsetY.get()));
  return (
    <AnimatedGroup animatedProps={animatedProps}>
      {Array.from(groupByColor(labels), ([color, dimensions]) => (
        <DimensionPath key={color} dimensions={dimensions} color={color} scale={scale} />
      ))}
    </AnimatedGroup>
  );
});
