import { CommonActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { findItemCenter } from '@/domain/editor';
import { addItem, getDefaultItemCenter } from '@/domain/items';
import type { PickedProduct } from '@/types/catalog';

import type { Editor } from './useEditor';

type PickingRoute = RouteProp<Record<string, { pickedProduct?: PickedProduct }>>;

/** Places and selects the product in the route's `pickedProduct` parameter, and clears the parameter. */
export function usePickedProduct(editor: Editor): void {
  const navigation = useNavigation();
  const { pickedProduct } = useRoute<PickingRoute>().params;

  const placeProduct = useEffectEvent(({ position, ...choice }: PickedProduct) => {
    const { plan, products } = editor;
    navigation.dispatch(CommonActions.setParams({ pickedProduct: undefined }));
    const target = position === 'viewCenter' ? editor.getViewCenter() : getDefaultItemCenter(plan);
    const center = findItemCenter(plan, choice, target, products);
    const result = addItem(plan, { ...choice, center }, products);
    if (!editor.applyEdit(result) || result.status !== 'applied') return;
    editor.selectTool('select');
    editor.showSheet({ type: 'item', itemId: result.itemId });
  });

  useEffect(() => {
    if (pickedProduct) placeProduct(pickedProduct);
  }, [pickedProduct]);
}
