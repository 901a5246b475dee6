import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlanChooser } from '@/components/catalog/PlanChooser';
import { ProductActions } from '@/components/catalog/ProductActions';
import { AppText, Button, Card, ModalSheet, Screen, spacing } from '@/components/ui';
import { createPiece } from '@/domain/ar';
import { formatEstimatedSize, ITEM_DIMENSION_LABELS, SIZE_DIMENSIONS } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import { useOpenAr } from '@/hooks/ar';
import { useObjectPicker } from '@/hooks/objects';
import type { Product, ProductChoice } from '@/types/catalog';
import type { ObjectInput, ObjectRouteParams } from '@/types/objects';

import { SourcePhoto } from './SourcePhoto';
import { Turntable } from './Turntable';

const MIN_TURNTABLE_HEIGHT = 200;
const MAX_TURNTABLE_HEIGHT = 520;
/** The part of the window that the header, the photo and the footer need. */
const RESERVED_HEIGHT = 450;

interface ReadyObjectProps extends ObjectRouteParams {
  header: ReactNode;
  input: ObjectInput;
  product: Product;
}

export function ReadyObject({ header, input, product, originRouteName }: ReadyObjectProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const openAr = useOpenAr();
  const pickObject = useObjectPicker(originRouteName);
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const spareHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const choice: ProductChoice = { product, color: product.colors[0], variant: null };

  function addToPlan(planId: string): void {
    setIsChoosingPlan(false);
    navigation.navigate('Editor', { planId, pickedProduct: { ...choice, position: 'largestRoom' } });
  }

  function openNewPlan(): void {
    setIsChoosingPlan(false);
    navigation.navigate('NewPlan');
  }

  const footer = pickObject ? (
    <Button label="Use this object" onPress={() => pickObject(choice)} />
  ) : (
    <ProductActions
      product={product}
      onViewInAr={() => openAr({ piece: createPiece(choice) })}
      onAdd={addToPlan}
      onChoosePlan={() => setIsChoosingPlan(true)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Turntable
        product={product}
        height={Math.min(MAX_TURNTABLE_HEIGHT, Math.max(MIN_TURNTABLE_HEIGHT, spareHeight))}
      />
      <View style={styles.comparison}>
        <View style={styles.photo}>
          <SourcePhoto photoKey={input.photoKey} />
        </View>
        <Card style={styles.sizeCard}>
          {SIZE_DIMENSIONS.map((dimension) => (
            <View key={dimension} accessible style={styles.sizeRow}>
              <AppText variant="caption" color="secondaryText">
                {ITEM_DIMENSION_LABELS[dimension]}
              </AppText>
              <AppText variant="heading">{formatEstimatedSize(product[dimension], units)}</AppText>
            </View>
          ))}
        </Card>
      </View>
      <AppText variant="caption" color="secondaryText" align="center">
        {input.widthCm === null ? 'Sizes' : 'Depth and height'} are estimates. Adjust them in a plan.
      </AppText>
      {isChoosingPlan && (
        <ModalSheet
          title="Add to which plan?"
          subtitle={product.name}
          onClose={() => setIsChoosingPlan(false)}
        >
          <PlanChooser product={product} onChoose={addToPlan} onCreatePlan={openNewPlan} />
        </ModalSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.md, minHeight: 148 },
  photo: { flex: 1 },
  sizeCard: { flex: 1, justifyContent: 'space-evenly', paddingVertical: spacing.sm },
  sizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
