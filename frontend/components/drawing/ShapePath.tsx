import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Shape } from '@/domain/drawing';

import { useShapeColor } from './useShapeColor';

function ShapePathView({ shape }: { shape: Shape }): ReactElement {
  const color = useShapeColor(shape.color);
  return shape.type === 'fill' ? (
    <Path d={shape.path} fill={color} fillOpacity={shape.opacity} />
  ) : (
    <Path d={shape.path} fill="none" stroke={color} strokeLinejoin="round" />
  );
}

/**
 * One shape as an SVG path. A stroke inherits its width, dashes and opacity from a parent group, because
 * they depend on the zoom and iOS parses a path again whenever any of its own props changes.
 */
export const ShapePath = memo(
  ShapePathView,
  (previous, next) =>
    previous.shape.styleKey === next.shape.styleKey && previous.shape.path === next.shape.path,
);
