import type { ReactElement } from 'react';

import type { SheetOfType } from '@/domain/editor';
import { getItemName, updateItem } from '@/domain/items';
import { useEditor } from '@/hooks/editor';

import { CustomColorPicker } from '../../colors/CustomColorPicker';
import { EditorSheetHeader } from '../EditorSheetHeader';

export function ItemColorSheet({ sheet: { itemId } }: { sheet: SheetOfType<'itemColor'> }): ReactElement {
  const { plan, products, applyEdit, popSheet } = useEditor();
  const item = plan.items[itemId];

  function applyColor(color: string): void {
    if (applyEdit(updateItem(plan, { itemId, color }, products))) popSheet();
  }

  return (
    <>
      <EditorSheetHeader title="Your own colour" subtitle={getItemName(item, products)} />
      <CustomColorPicker initialColor={item.color} onSubmit={applyColor} />
    </>
  );
}
