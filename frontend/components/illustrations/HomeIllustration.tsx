import { memo, type ReactElement } from 'react';

import { FURNISHED_FLAT } from './furnishedFlat';
import { Boxes, Illustration } from './Illustration';

const VIEW_BOX = { x: -390, y: -208, width: 1004, height: 832 };

/** A furnished flat with its near walls cut away. */
export const HomeIllustration = memo(function HomeIllustration({ height }: { height: number }): ReactElement {
  return (
    <Illustration viewBox={VIEW_BOX} height={height}>
      <Boxes boxes={FURNISHED_FLAT} />
    </Illustration>
  );
});
