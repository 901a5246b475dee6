import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { ViewSize } from '@/domain/drawing';

import { ShapeGroup, type ShapeGroupProps } from './ShapeGroup';

export function ShapeCanvas({ width, height, ...groupProps }: ShapeGroupProps & ViewSize): ReactElement {
  return (
    <Svg width={width} height={height}>
      <ShapeGroup {...groupProps} />
    </Svg>
  );
}
