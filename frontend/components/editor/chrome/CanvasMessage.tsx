import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText, Icon, radii, spacing, useTheme } from '@/components/ui';

interface CanvasMessageProps {
  text: string;
  isWarning?: boolean;
}

/** A hint or a refusal, floating over the plan. Touches pass through it. */
export function CanvasMessage({ text, isWarning = false }: CanvasMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      role={isWarning ? 'alert' : undefined}
      entering={FadeIn.duration(160)}
      style={[styles.pill, { backgroundColor: colors.inverse }]}
    >
      {isWarning && <Icon name="alert-circle" size={18} color="onInverse" />}
      <AppText variant="caption" color="onInverse" align={isWarning ? 'left' : 'center'} style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md + 1,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
