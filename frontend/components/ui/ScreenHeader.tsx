import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { sizes, spacing } from './tokens';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button. Without it the title is the large one of a tab. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" variant="floating" onPress={onBack} />}
      <AppText
        role="heading"
        variant={onBack ? 'title' : 'display'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={onBack ? styles.title : styles.largeTitle}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  largeTitle: { flexGrow: 1, flexShrink: 0 },
});
