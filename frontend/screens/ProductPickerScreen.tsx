import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CatalogBrowser } from '@/components/catalog/CatalogBrowser';
import { MyObjectsButton } from '@/components/objects/MyObjectsButton';
import { PlanCatalogProvider } from '@/components/sharing/PlanCatalogProvider';
import { Screen, ScreenHeader } from '@/components/ui';
import { usePlanDocument } from '@/hooks/sync';
import type { PickedProduct, Product } from '@/types/catalog';
import type { RootStackParamList } from '@/types/navigation';

export function ProductPickerScreen(): ReactElement {
  const navigation = useNavigation();
  const { planId, originRouteName } = useRoute<RouteProp<RootStackParamList, 'ProductPicker'>>().params;
  const planName = usePlanDocument(planId).name;

  function returnProduct(product: Product, color: string): void {
    const pickedProduct: PickedProduct = { product, color, variant: null, position: 'viewCenter' };
    navigation.dispatch(StackActions.popTo(originRouteName, { pickedProduct }, { merge: true }));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={`Add to ${planName}`}
          onBack={navigation.goBack}
          trailing={<MyObjectsButton originRouteName={originRouteName} />}
        />
      }
    >
      <PlanCatalogProvider planId={planId}>
        <CatalogBrowser onSelect={returnProduct} />
      </PlanCatalogProvider>
    </Screen>
  );
}
