import { memo, type ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';

import type { Box } from './axonometry';
import { Boxes, Illustration } from './Illustration';

const VIEW_BOX = { x: -232, y: -256, width: 464, height: 418 };
const PHONE = { x: -92, y: -192, width: 192, height: 324, rx: 34 };
const WALL = { color: '#F3EBDD', topColor: '#334155' };
const FABRIC = { color: '#7FA583' };
const LEG = { color: '#8A5A2B', z: [0, 14] } satisfies Partial<Box>;

const ROOM: Box[] = [
  { x: [-160, 170], y: [-140, 150], z: [-10, 0], color: '#C9A36F', topColor: '#E3C392' },
  { ...WALL, x: [-160, 170], y: [-140, -130], z: [0, 150] },
  { ...WALL, x: [-160, -150], y: [-130, 150], z: [0, 150] },
  { x: [-150, -148], y: [22, 124], z: [44, 128], color: '#FFFFFF' },
  { x: [-148, -147], y: [28, 70], z: [50, 122], color: '#BFDBFE' },
  { x: [-148, -147], y: [76, 118], z: [50, 122], color: '#BFDBFE' },
  { x: [64, 134], y: [-130, -128], z: [66, 122], color: '#8A5A2B' },
  { x: [70, 128], y: [-128, -127], z: [72, 116], color: '#E8A87C' },
];
const ARMCHAIR: Box[] = [
  { ...LEG, x: [-12, -6], y: [64, 70] },
  { ...LEG, x: [68, 74], y: [-8, -2] },
  { ...LEG, x: [68, 74], y: [64, 70] },
  { ...FABRIC, x: [-16, 78], y: [-12, 74], z: [14, 32] },
  { ...FABRIC, x: [-16, 78], y: [-12, 6], z: [32, 92] },
  { ...FABRIC, x: [-16, 0], y: [6, 74], z: [32, 62] },
  { color: '#9DBD9F', x: [0, 62], y: [6, 18], z: [46, 86] },
  { color: '#9DBD9F', x: [0, 62], y: [18, 76], z: [32, 46] },
  { ...FABRIC, x: [62, 78], y: [6, 74], z: [32, 62] },
];

/** An empty room, and a phone on whose screen an armchair stands in it. */
export const ArIllustration = memo(function ArIllustration({ height }: { height: number }): ReactElement {
  return (
    <Illustration viewBox={VIEW_BOX} height={height}>
      <Boxes boxes={ROOM} />
      <Rect {...PHONE} fill="#FFFFFF" fillOpacity={0.3} />
      <Ellipse
        cx={5}
        cy={30}
        rx={76}
        ry={49}
        fill="#2563EB"
        fillOpacity={0.2}
        stroke="#FFFFFF"
        strokeWidth={4}
      />
      <Boxes boxes={ARMCHAIR} />
      <Rect {...PHONE} fill="none" stroke="#2563EB" strokeWidth={11} />
      <Rect x={-22} y={-177} width={52} height={13} rx={6.5} fill="#2563EB" />
    </Illustration>
  );
});
