import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, radii, sizes, Skeleton, spacing, Touchable, useTheme } from '@/components/ui';
import { formatCount, TIER_NAMES } from '@/domain/billing';
import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';

const MIN_WIDTH_FOR_FULL_LABEL = 360;

/** The tier and the remaining credits, in a screen's header. */
export function TierPill(): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const status = useBillingStatus();
  const openPaywall = useOpenPaywall();
  if (!status) return <Skeleton style={styles.skeleton} />;

  const tierName = TIER_NAMES[status.tier];
  const label = `${tierName} · ${formatCount(status.credits.balance, 'credit')}`;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_LABEL;
  return (
    <Touchable aria-label={label} onPress={() => openPaywall('browse')} style={styles.touchTarget}>
      <View style={[styles.pill, { backgroundColor: colors.card }]}>
        <Icon name="sparkles" size={15} color="ai" />
        <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
          {isNarrow ? `${tierName} · ${status.credits.balance}` : label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  skeleton: { width: 128, height: 36, borderRadius: radii.pill },
  touchTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
