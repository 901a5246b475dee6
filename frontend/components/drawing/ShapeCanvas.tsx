import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import type { Shape, ViewTransform } from '@/domain/drawing';

import { ShapePath } from './ShapePath';
import { getStrokeProps } from './strokeProps';

export interface ShapeCanvasProps {
  shapes: readonly Shape[];
  transform: ViewTransform;
  width: number;
  height: number;
}

/** Paints `shapes` in order at a fixed transform. */
export function ShapeCanvas({ shapes, transform, width, height }: ShapeCanvasProps): ReactElement {
  const { scale, offsetX, offsetY } = transform;
  return (
    <Svg width={width} height={height}>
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
    </Svg>
  );
}
