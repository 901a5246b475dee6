import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductSwatches, VariantChips } from '@/components/catalog/ProductOptions';
import { ProductSizeTiles } from '@/components/catalog/ProductSizeTiles';
import { spacing } from '@/components/ui';
import { getProductSubtitle, SIZE_DIMENSIONS } from '@/domain/catalog';
import type { SheetOfType } from '@/domain/editor';
import {
  describeItemWarning,
  getItemName,
  getItemWarnings,
  setItemVariant,
  updateItem,
} from '@/domain/items';
import { useEditor } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';
import { ItemActions } from './ItemActions';
import { ItemSliderRow } from './ItemSliderRow';

export function ItemInspector({ sheet: { itemId } }: { sheet: SheetOfType<'item'> }): ReactElement {
  const { plan, products, isReadOnly, applyEdit, pushSheet } = useEditor();
  const item = plan.items[itemId];
  const product = products.get(item.productId)?.product;
  const warning = getItemWarnings(plan, products).get(itemId)?.[0];

  const header = (
    <EditorSheetHeader
      title={getItemName(item, products)}
      subtitle={product && getProductSubtitle(product)}
      warning={warning && describeItemWarning(plan, warning, products)}
    />
  );
  if (isReadOnly) {
    return (
      <>
        {header}
        <ProductSizeTiles size={item} />
      </>
    );
  }
  return (
    <>
      {header}
      {!product?.resizable && <ProductSizeTiles size={item} />}
      <View style={styles.controls}>
        {product?.resizable &&
          SIZE_DIMENSIONS.map((dimension) => (
            <ItemSliderRow key={dimension} item={item} dimension={dimension} />
          ))}
        <ItemSliderRow item={item} dimension="elevationCm" />
        <View style={styles.swatches}>
          <ProductSwatches
            product={product}
            color={item.color}
            onChange={(color) => applyEdit(updateItem(plan, { itemId, color }, products))}
            onShowMore={() => pushSheet({ type: 'itemColor', itemId })}
          />
        </View>
        {product && (
          <VariantChips
            product={product}
            variant={item.variant}
            onChange={(variant) => applyEdit(setItemVariant(plan, { itemId, variant }, products))}
          />
        )}
      </View>
      <ItemActions item={item} product={product} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  swatches: { paddingTop: spacing.xs, paddingBottom: 2 },
});
