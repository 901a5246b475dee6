import { memo, type ReactElement } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';

import { useTheme } from '@/components/ui';
import { getGridPath, getGridSteps, type GridSteps } from '@/domain/drawing';
import type { Units } from '@/types/plan';

import { AnimatedPath } from './animatedSvg';
import type { Viewport } from './useViewport';

interface GridProps {
  viewport: Viewport;
  units: Units;
}

function GridLines({
  viewport,
  units,
  step,
  color,
}: GridProps & { step: keyof GridSteps; color: string }): ReactElement {
  const { scale, offsetX, offsetY, size } = viewport;
  const animatedProps = useAnimatedProps(() => {
    const transform = { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
    return { d: getGridPath(transform, size.get(), getGridSteps(transform.scale, units)[step]) };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" stroke={color} strokeWidth={1} />;
}

/** SVG paths in screen space that hold only the lines in view, so the grid has no edge. */
export const Grid = memo(function Grid({ viewport, units }: GridProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <GridLines viewport={viewport} units={units} step="minorCm" color={colors.gridMinor} />
      <GridLines viewport={viewport} units={units} step="majorCm" color={colors.gridMajor} />
    </>
  );
});
