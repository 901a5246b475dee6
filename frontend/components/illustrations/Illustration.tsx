import type { ReactElement, ReactNode } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { projectBox, type Box } from './axonometry';

interface IllustrationProps {
  viewBox: { x: number; y: number; width: number; height: number };
  height: number;
  children: ReactNode;
}

export function Illustration({ viewBox, height, children }: IllustrationProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * viewBox.width) / viewBox.height}
      height={height}
      viewBox={[viewBox.x, viewBox.y, viewBox.width, viewBox.height].join(' ')}
    >
      {children}
    </Svg>
  );
}

/** Paints `boxes` in order. The stroke closes the seams between their faces. */
export function Boxes({ boxes }: { boxes: readonly Box[] }): ReactElement[] {
  return boxes
    .flatMap(projectBox)
    .map(({ points, color }, index) => (
      <Polygon
        key={index}
        points={points}
        fill={color}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    ));
}
