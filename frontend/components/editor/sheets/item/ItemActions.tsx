import type { ReactElement } from 'react';

import { createItemPiece } from '@/domain/ar';
import { deleteItem, duplicateItem, updateItem } from '@/domain/items';
import { useOpenAr } from '@/hooks/ar';
import { useProductGuard } from '@/hooks/catalog';
import { useEditor } from '@/hooks/editor';
import type { Product } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

import { ActionRow, SheetAction } from '../SheetAction';

const ROTATION_STEP_DEG = 90;

interface ItemActionsProps {
  item: PlacedItem;
  /** `undefined` while it is unknown, and with it whether a duplicate is allowed. */
  product: Product | undefined;
}

export function ItemActions({ item, product }: ItemActionsProps): ReactElement {
  const { planId, plan, products, applyEdit, replaceSheet } = useEditor();
  const runIfUnlocked = useProductGuard();
  const openAr = useOpenAr();
  const itemId = item.id;

  function duplicateAndSelect(): void {
    const result = duplicateItem(plan, { itemId }, products);
    if (applyEdit(result) && result.status === 'applied')
      replaceSheet({ type: 'item', itemId: result.itemId });
  }

  return (
    <ActionRow>
      <SheetAction
        label="Rotate"
        icon="refresh-outline"
        isDisabled={item.locked}
        onPress={() =>
          applyEdit(
            updateItem(plan, { itemId, rotationDeg: (item.rotationDeg + ROTATION_STEP_DEG) % 360 }, products),
          )
        }
      />
      {product && (
        <SheetAction
          label="Duplicate"
          icon="copy-outline"
          onPress={() => runIfUnlocked(product, duplicateAndSelect)}
        />
      )}
      <SheetAction
        label={item.locked ? 'Unlock' : 'Lock'}
        icon={item.locked ? 'lock-closed' : 'lock-open-outline'}
        isActive={item.locked}
        onPress={() => applyEdit(updateItem(plan, { itemId, locked: !item.locked }, products))}
      />
      {product && (
        <SheetAction
          label="View in AR"
          icon="scan-outline"
          onPress={() => openAr({ planId, piece: createItemPiece(item, product) })}
        />
      )}
      <SheetAction
        label="Delete"
        icon="trash-outline"
        isDestructive
        onPress={() => applyEdit(deleteItem(plan, { itemId }, products))}
      />
    </ActionRow>
  );
}
