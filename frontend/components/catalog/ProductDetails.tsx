import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, radii, useTheme } from '@/components/ui';
import { getVariantModel } from '@/domain/catalog';
import type { ProductChoice } from '@/types/catalog';

import { PRODUCT_IMAGE_ASPECT_RATIO, ProductImage } from './ProductImage';
import { ProductSwatches, VariantChips } from './ProductOptions';
import { ProductSizeTiles } from './ProductSizeTiles';

const MIN_PICTURE_HEIGHT = 110;
const MAX_PICTURE_HEIGHT = 230;
/** The part of the window that the sheet's other controls and its top margin need. */
const RESERVED_HEIGHT = 460;

interface ProductDetailsProps {
  choice: ProductChoice;
  onChange: (choice: ProductChoice) => void;
  /** The buttons. */
  children: ReactNode;
}

export function ProductDetails({ choice, onChange, children }: ProductDetailsProps): ReactElement {
  const { colors } = useTheme();
  const { product, color, variant } = choice;
  const model = getVariantModel(product, variant);
  const spareHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const pictureHeight = Math.min(MAX_PICTURE_HEIGHT, Math.max(MIN_PICTURE_HEIGHT, spareHeight));
  return (
    <>
      <View style={[styles.picture, { backgroundColor: colors.productGround }]}>
        <ProductImage
          product={product}
          color={color}
          modelKey={model.modelKey}
          width={pictureHeight * PRODUCT_IMAGE_ASPECT_RATIO}
        />
      </View>
      <ProductSizeTiles size={model} />
      <View>
        <ProductSwatches
          product={product}
          color={color}
          onChange={(newColor) => onChange({ ...choice, color: newColor })}
        />
        <VariantChips
          product={product}
          variant={variant}
          onChange={(newVariant) => onChange({ ...choice, variant: newVariant })}
        />
      </View>
      {children}
      {product.credit && (
        <AppText variant="caption" color="secondaryText" align="center">
          Model by {product.credit.author} · {product.credit.license}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', borderRadius: radii.md, overflow: 'hidden' },
});
