import { memo, type ReactElement } from 'react';

import { drawFloorSample } from '@/domain/drawing';
import type { FloorMaterial } from '@/types/plan';

import { ShapeCanvas } from './ShapeCanvas';

export interface FloorPreviewProps {
  material: FloorMaterial;
  color: string;
  width: number;
  height: number;
}

const TRANSFORM = { scale: 0.5, offsetX: 0, offsetY: 0 };

/** A patch of floor in the pattern that the plan shows. */
export const FloorPreview = memo(function FloorPreview({
  material,
  color,
  width,
  height,
}: FloorPreviewProps): ReactElement {
  const shapes = drawFloorSample(material, color, width / TRANSFORM.scale, height / TRANSFORM.scale);
  return <ShapeCanvas shapes={shapes} transform={TRANSFORM} width={width} height={height} />;
});
