import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  IconTile,
  radii,
  shadows,
  spacing,
  useTheme,
  type IconName,
  type Tone,
} from '@/components/ui';

interface ModeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** A button. */
  children?: ReactNode;
}

/** Takes the dock's position while the tools are unavailable. */
export function ModeCard({ icon, tone, title, message, children }: ModeCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  text: { flex: 1 },
});
