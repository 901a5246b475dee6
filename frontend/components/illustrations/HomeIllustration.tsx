import { memo, type ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

import { projectBox } from './axonometry';
import { FURNISHED_FLAT } from './furnishedFlat';

const VIEW_BOX = { x: -390, y: -208, width: 1004, height: 832 };
const FACES = FURNISHED_FLAT.flatMap(projectBox);

/** A furnished flat with its near walls cut away. */
export const HomeIllustration = memo(function HomeIllustration({ height }: { height: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={Object.values(VIEW_BOX).join(' ')}
    >
      {FACES.map(({ points, color }, index) => (
        <Polygon
          key={index}
          points={points}
          fill={color}
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
