import type { ReactElement } from 'react';

import { ITEM_DIMENSION_LABELS } from '@/domain/catalog';
import { getItemDimensionRange, type SheetOfType } from '@/domain/editor';
import { getItemName, updateItem } from '@/domain/items';
import { useEditor } from '@/hooks/editor';

import { KeypadForm } from '../../keypad/KeypadForm';

export function ItemSizeSheet({
  sheet: { itemId, dimension },
}: {
  sheet: SheetOfType<'itemSize'>;
}): ReactElement {
  const { plan, products, tryEdit } = useEditor();
  const item = plan.items[itemId];
  const { minCm, maxCm } = getItemDimensionRange(plan, item, dimension, products);
  const isElevation = dimension === 'elevationCm';
  const dimensionName = isElevation ? 'height' : ITEM_DIMENSION_LABELS[dimension].toLowerCase();
  return (
    <KeypadForm
      label={`${getItemName(item, products)}, ${dimensionName}${isElevation ? ' above the floor' : ''}`}
      kind="size"
      storedValue={item[dimension]}
      range={{ min: minCm, max: maxCm }}
      submitLabel={`Set ${dimensionName}`}
      onSubmit={(sizeCm) => tryEdit(updateItem(plan, { itemId, [dimension]: sizeCm }, products))}
    />
  );
}
