import { memo, type ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { Box } from '@/components/illustrations/axonometry';
import { Boxes, Illustration } from '@/components/illustrations/Illustration';
import { useTheme } from '@/components/ui';

const VIEW_BOX = { x: -120, y: -128, width: 240, height: 200 };
const VIEWFINDER_PATH =
  'M-116-96v-16q0-12 12-12h16M88-124h16q12 0 12 12v16M116 40v16q0 12-12 12h-16M-88 68h-16q-12 0-12-12v-16';
const WOOD = { color: '#8A5A2B' };
const FRAME = { color: '#D98A5B' };
const CUSHION = { color: '#EBAE86' };

const ARMCHAIR: Box[] = [
  { ...WOOD, x: [-42, -36], y: [34, 40], z: [0, 20] },
  { ...WOOD, x: [36, 42], y: [-40, -34], z: [0, 20] },
  { ...WOOD, x: [36, 42], y: [34, 40], z: [0, 20] },
  { ...FRAME, x: [-46, 46], y: [-44, 44], z: [20, 36] },
  { ...FRAME, x: [-46, 46], y: [-44, -28], z: [36, 92] },
  { ...FRAME, x: [-46, -32], y: [-28, 44], z: [36, 64] },
  { ...CUSHION, x: [-32, 32], y: [-28, -16], z: [50, 88] },
  { ...CUSHION, x: [-32, 32], y: [-16, 46], z: [36, 50] },
  { ...FRAME, x: [32, 46], y: [-28, 44], z: [36, 64] },
];

/** An armchair on a turntable, in a viewfinder. */
export const ObjectIllustration = memo(function ObjectIllustration({
  height,
}: {
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Illustration viewBox={VIEW_BOX} height={height}>
      <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.ai} strokeWidth={4} strokeLinecap="round" />
      <Ellipse cx={0} cy={0} rx={84} ry={52} fill={colors.aiTint} />
      <Boxes boxes={ARMCHAIR} />
    </Illustration>
  );
});
