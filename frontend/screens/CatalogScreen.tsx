import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AdBanner } from '@/components/billing';
import { CatalogBrowser } from '@/components/catalog/CatalogBrowser';
import { ProductSheet } from '@/components/catalog/ProductSheet';
import { MyObjectsButton } from '@/components/objects/MyObjectsButton';
import { Screen, ScreenHeader } from '@/components/ui';
import { createPiece } from '@/domain/ar';
import { useOpenAr } from '@/hooks/ar';
import { useBillingStatus } from '@/hooks/billing';
import type { ProductChoice } from '@/types/catalog';

export function CatalogScreen(): ReactElement {
  const navigation = useNavigation();
  const openAr = useOpenAr();
  const showsAds = useBillingStatus()?.capabilities.showsAds;
  const [shownChoice, setShownChoice] = useState<ProductChoice | null>(null);

  function addToPlan(choice: ProductChoice, planId: string): void {
    setShownChoice(null);
    navigation.navigate('Editor', { planId, pickedProduct: { ...choice, position: 'largestRoom' } });
  }

  function viewInAr(choice: ProductChoice): void {
    setShownChoice(null);
    openAr({ piece: createPiece(choice) });
  }

  function openNewPlan(): void {
    setShownChoice(null);
    navigation.navigate('NewPlan');
  }

  return (
    <Screen
      isInTab
      isScrollable={false}
      header={<ScreenHeader title="Catalogue" trailing={<MyObjectsButton />} />}
      footer={showsAds && <AdBanner />}
    >
      <CatalogBrowser onSelect={(product, color) => setShownChoice({ product, color, variant: null })} />
      {shownChoice && (
        <ProductSheet
          initialChoice={shownChoice}
          onAdd={addToPlan}
          onViewInAr={viewInAr}
          onCreatePlan={openNewPlan}
          onClose={() => setShownChoice(null)}
        />
      )}
    </Screen>
  );
}
