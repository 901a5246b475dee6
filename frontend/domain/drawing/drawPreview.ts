import { getWallGeometries } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { drawAccentOpening, drawOpening } from './opening';
import { mergeShapes, type Shape } from './shape';
import { drawWallBody } from './wallBody';

export interface PreviewEntities {
  walls: readonly Wall[];
  openings: readonly Opening[];
  /** The entities to draw in the accent colour. All of them when omitted. */
  accentIds?: readonly string[];
}

const NO_FLOORS = { left: null, right: null };

/** A few unrepaired walls, mitred among themselves, with their openings. */
export function drawPreview({ walls, openings, accentIds }: PreviewEntities): Shape[] {
  const geometries = getWallGeometries([...walls]);
  const isAccent = (id: string): boolean => accentIds?.includes(id) ?? true;
  return mergeShapes(
    walls.flatMap((wall) => {
      const geometry = geometries.get(wall.id);
      if (!geometry) return [];
      const wallOpenings = openings
        .filter(({ wallId }) => wallId === wall.id)
        .sort((a, b) => a.offsetCm - b.offsetCm);
      return [
        drawWallBody(wall, geometry, wallOpenings, isAccent(wall.id) ? 'accent' : 'wall'),
        ...wallOpenings.map((opening) =>
          isAccent(opening.id) ? drawAccentOpening(wall, opening) : drawOpening(wall, opening, NO_FLOORS),
        ),
      ];
    }),
  );
}
