import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { useOpenPaywall } from '@/hooks/billing';

/** With large text, a taller banner would cover the screen's own content. */
const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** Roomwright's own promotion, for the tiers that show ads. */
export function AdBanner(): ReactElement {
  const { colors } = useTheme();
  const openPaywall = useOpenPaywall();

  return (
    <Touchable
      onPress={() => openPaywall('ads')}
      pressedScale={0.98}
      style={[styles.banner, { backgroundColor: colors.aiTint }]}
      testID="ad-banner"
    >
      <HomeIllustration height={52} />
      <View style={styles.text}>
        <AppText variant="label" {...SINGLE_LINE}>
          See it in 3D and share it
        </AppText>
        <AppText variant="caption" color="secondaryText" {...SINGLE_LINE}>
          Ad · Do more with Starter
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="ai" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg - 4,
  },
  text: { flex: 1 },
});
