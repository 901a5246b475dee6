import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, spacing, Touchable, useTheme } from '@/components/ui';
import { formatProductSize, getProductSubtitle } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import type { Product } from '@/types/catalog';

import { gridStyles } from './gridStyles';
import { ProductImage } from './ProductImage';

interface ProductCardProps {
  product: Product;
  color: string | null;
  width: number;
  isLocked: boolean;
  onPress: () => void;
}

export function ProductCard({ product, color, width, isLocked, onPress }: ProductCardProps): ReactElement {
  const { colors } = useTheme();
  const subtitle = getProductSubtitle(product);
  const sizeText = formatProductSize(product, useUnits());
  return (
    <Touchable
      aria-label={`${product.name}, ${subtitle}, ${sizeText}${isLocked ? ', needs a subscription' : ''}`}
      onPress={onPress}
      pressedScale={0.98}
      style={[gridStyles.card, { backgroundColor: colors.card }]}
      testID="product-card"
    >
      <View style={[styles.picture, { backgroundColor: colors.productGround }]}>
        <ProductImage product={product} color={color} width={width} />
      </View>
      <View style={styles.details}>
        <AppText variant="label" numberOfLines={2} style={gridStyles.cardName}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {sizeText}
        </AppText>
      </View>
      {isLocked && (
        <View style={[gridStyles.cardBadge, { backgroundColor: colors.card }]}>
          <Icon name="lock-closed" size={14} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: spacing.xs },
  details: { padding: spacing.md, paddingTop: spacing.md - 2, paddingRight: spacing.sm },
});
