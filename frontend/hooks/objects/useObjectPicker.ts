import { StackActions, useNavigation } from '@react-navigation/native';

import { createPiece } from '@/domain/ar';
import type { PickedProduct, ProductChoice } from '@/types/catalog';

/** Returns a function that hands a piece to the route that is waiting for one, or `null` if none is. */
export function useObjectPicker(
  originRouteName: string | undefined,
): ((choice: ProductChoice) => void) | null {
  const navigation = useNavigation();
  if (originRouteName === undefined) return null;
  return (choice) => {
    const pickedProduct: PickedProduct = { ...choice, position: 'viewCenter' };
    const params = originRouteName === 'ArView' ? { piece: createPiece(choice) } : { pickedProduct };
    navigation.dispatch(StackActions.popTo(originRouteName, params, { merge: true }));
  };
}
