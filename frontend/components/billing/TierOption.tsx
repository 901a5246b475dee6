import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { TIER_NAMES } from '@/domain/billing';
import type { PricedTier } from '@/hooks/billing';

interface TierOptionProps {
  offer: PricedTier;
  isSelected: boolean;
  /** Absent when nothing can be bought, which makes the option a plain card. */
  onSelect?: () => void;
}

export function TierOption({ offer, isSelected, onSelect }: TierOptionProps): ReactElement {
  const { colors } = useTheme();
  const name = TIER_NAMES[offer.tier];
  const style = [
    styles.option,
    { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.card },
  ];
  const content = (
    <>
      {onSelect && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'placeholderText'}
        />
      )}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="heading">{name}</AppText>
          {offer.isCurrent && (
            <View style={[styles.tag, { backgroundColor: colors.accentTint }]}>
              <AppText variant="iconLabel" color="accentText">
                Current
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="caption" color="secondaryText">
          {offer.description}
        </AppText>
      </View>
      {offer.displayPrice && (
        <View style={styles.price}>
          <AppText variant="heading">{offer.displayPrice}</AppText>
          <AppText variant="caption" color="secondaryText">
            a month
          </AppText>
        </View>
      )}
    </>
  );

  if (!onSelect) return <View style={style}>{content}</View>;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} pressedScale={0.98} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg - 2,
    borderWidth: 2,
  },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
  price: { alignItems: 'flex-end' },
});
