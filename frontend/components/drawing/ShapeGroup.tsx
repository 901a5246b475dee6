import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getStrokeProps, type Shape, type ViewTransform } from '@/domain/drawing';

import { ShapePath } from './ShapePath';

export interface ShapeGroupProps {
  shapes: readonly Shape[];
  transform: ViewTransform;
}

/** Paints `shapes` in order at a fixed transform, inside an `Svg`. */
export function ShapeGroup({ shapes, transform }: ShapeGroupProps): ReactElement {
  const { scale, offsetX, offsetY } = transform;
  return (
    <G transform={[scale, 0, 0, scale, offsetX, offsetY]}>
      {shapes.map((shape, index) =>
        shape.type === 'fill' ? (
          <ShapePath key={index} shape={shape} />
        ) : (
          <G key={index} {...getStrokeProps(shape, scale)}>
            <ShapePath shape={shape} />
          </G>
        ),
      )}
    </G>
  );
}
