import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ProductModel } from '@/services/gl';
import { TurntableStage } from '@/services/scene/TurntableStage';
import type { Product } from '@/types/catalog';

export function useTurntable(product: Product, model: ProductModel | null): TurntableStage {
  const [stage] = useState(() => new TurntableStage());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (model) stage.setPiece(product, model);
  }, [stage, product, model]);

  useEffect(() => {
    if (model && !isMotionReduced) stage.startSpin();
  }, [stage, model, isMotionReduced]);

  return stage;
}
