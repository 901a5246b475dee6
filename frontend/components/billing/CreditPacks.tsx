import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';
import type { PricedPack } from '@/hooks/billing';

interface CreditPacksProps {
  packs: PricedPack[];
  pendingProductId: string | null;
  onBuy: (pack: PricedPack) => void;
}

export function CreditPacks({ packs, pendingProductId, onBuy }: CreditPacksProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        Credit packs · they never expire
      </AppText>
      <View style={styles.row}>
        {packs.map((pack) => (
          <Touchable
            key={pack.productId}
            aria-label={`Buy ${pack.creditCount} credits for ${pack.displayPrice}`}
            onPress={() => onBuy(pack)}
            style={[styles.pack, { backgroundColor: colors.card }]}
          >
            <View style={styles.count}>
              {pack.productId === pendingProductId ? (
                <ActivityIndicator color={colors.ai} />
              ) : (
                <Icon name="sparkles" size={16} color="ai" />
              )}
              <AppText variant="heading">{pack.creditCount}</AppText>
            </View>
            <AppText variant="caption" color="secondaryText">
              {pack.displayPrice}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  pack: { flex: 1, alignItems: 'center', paddingVertical: spacing.md - 2, borderRadius: radii.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
