import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, spacing, Touchable, useTheme } from '@/components/ui';
import { formatProductCount } from '@/domain/catalog';
import type { Facet } from '@/types/catalog';

import { gridStyles } from './gridStyles';
import { ProductImage } from './ProductImage';

interface FacetTileProps {
  facet: Facet;
  width: number;
  /** Shows only the name, in smaller type. */
  isCompact: boolean;
  onPress: () => void;
}

/** A room, category or brand, pictured by its cover product. */
export function FacetTile({ facet, width, isCompact, onPress }: FacetTileProps): ReactElement {
  const { colors } = useTheme();
  const countText = formatProductCount(facet.productCount);
  return (
    <Touchable
      aria-label={`${facet.name}, ${countText}`}
      onPress={onPress}
      pressedScale={0.98}
      style={[gridStyles.card, { backgroundColor: colors.card }]}
      testID="facet-tile"
    >
      <View style={[styles.picture, { backgroundColor: colors.productGround }]}>
        <ProductImage product={facet.cover} width={width} />
      </View>
      {isCompact ? (
        <View style={styles.compactDetails}>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.15} style={styles.name}>
            {facet.name}
          </AppText>
        </View>
      ) : (
        <View style={styles.details}>
          <AppText style={styles.name}>{facet.name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {facet.description ?? countText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: spacing.xs },
  details: { padding: spacing.md, paddingTop: spacing.md - 2 },
  compactDetails: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  name: { fontWeight: '600', letterSpacing: -0.2 },
});
