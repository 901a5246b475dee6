import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, spacing, useTheme } from '@/components/ui';

export const HEADER_HEIGHT = 60;
const FADE_HEIGHT = 12;

interface PlanHeaderProps {
  title: string;
  subtitle: ReactNode;
  onBack: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The top of a screen that a plan fills. The plan fades out beneath it. */
export function PlanHeader({ title, subtitle, onBack, children }: PlanHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top, backgroundColor: colors.canvas },
      ]}
    >
      <LinearGradient colors={[colors.canvas, `${colors.canvas}00`]} style={styles.fade} />
      <IconButton icon="chevron-back" label="Back" variant="floating" onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
