import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { drawThumbnail } from '@/domain/drawing';
import { usePlanProducts } from '@/hooks/catalog';
import type { Plan } from '@/types/plan';

import { ShapeCanvas } from './ShapeCanvas';

export interface PlanThumbnailProps {
  plan: Plan;
  width: number;
  height: number;
}

/** The whole plan without labels, on a transparent background. Its parent names it for screen readers. */
export const PlanThumbnail = memo(function PlanThumbnail({
  plan,
  width,
  height,
}: PlanThumbnailProps): ReactElement {
  const products = usePlanProducts(plan);
  const { shapes, transform } = useMemo(
    () => drawThumbnail(plan, { width, height }, products),
    [plan, products, width, height],
  );
  return (
    <View aria-hidden testID="plan-thumbnail">
      <ShapeCanvas shapes={shapes} transform={transform} width={width} height={height} />
    </View>
  );
});
