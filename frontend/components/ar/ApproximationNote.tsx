import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, lightColors, sizes, spacing, Touchable } from '@/components/ui';
import { formatPhoneHeight } from '@/domain/ar';
import { useUnits } from '@/hooks/account';
import { usePreference } from '@/hooks/app/usePreference';

import { overlayPill, overlayText } from './overlayStyle';

/** Says that the preview is approximate, and opens the phone height on which it depends. */
export function ApproximationNote({ onPress }: { onPress: () => void }): ReactElement {
  const [heightCm] = usePreference('phoneHeightCm');
  const heightText = formatPhoneHeight(heightCm, useUnits());
  return (
    <Touchable
      aria-label={`Approximate preview. Adjust phone height, ${heightText}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={overlayText}>
          Approximate ·{' '}
          <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.link}>
            Phone at {heightText}
          </AppText>
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { ...overlayPill, paddingHorizontal: spacing.md, paddingVertical: spacing.sm - 1 },
  link: { color: lightColors.accentOnInverse, fontWeight: '700' },
});
