import type { ReactElement } from 'react';

import { TileRow, ValueTile } from '@/components/editor/sheets/ValueTile';
import { formatItemSize, ITEM_DIMENSION_LABELS, SIZE_DIMENSIONS, type ProductSize } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';

/** Width, depth and height, where they cannot be edited. */
export function ProductSizeTiles({ size }: { size: ProductSize }): ReactElement {
  const units = useUnits();
  return (
    <TileRow>
      {SIZE_DIMENSIONS.map((dimension) => (
        <ValueTile
          key={dimension}
          label={ITEM_DIMENSION_LABELS[dimension]}
          value={formatItemSize(size[dimension], units)}
        />
      ))}
    </TileRow>
  );
}
