import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CatalogBrowser } from '@/components/catalog/CatalogBrowser';
import { MyObjectsButton } from '@/components/objects/MyObjectsButton';
import { Screen, ScreenHeader } from '@/components/ui';
import { createPiece } from '@/domain/ar';
import type { Product } from '@/types/catalog';

export function ArProductPickerScreen(): ReactElement {
  const navigation = useNavigation();

  /** Returns to the AR view, or opens it in place of this route when it was reached from the tab. */
  function showProduct(product: Product, color: string): void {
    const piece = createPiece({ product, color, variant: null });
    navigation.dispatch(StackActions.popTo('ArView', { piece }, { merge: true }));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Choose a piece"
          onBack={navigation.goBack}
          trailing={<MyObjectsButton originRouteName="ArView" />}
        />
      }
    >
      <CatalogBrowser onSelect={showProduct} />
    </Screen>
  );
}
