import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, contentColumn, spacing } from '@/components/ui';

interface PhotoStepLayoutProps {
  instruction?: string;
  /** A `PhotoStage`, which takes the height that the rest leaves. */
  stage: ReactNode;
  /** The step's controls. */
  children: ReactNode;
}

/** The content of a `Screen` that does not scroll, since drags belong to the photo. */
export function PhotoStepLayout({ instruction, stage, children }: PhotoStepLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.step, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {instruction && (
        <AppText color="secondaryText" maxFontSizeMultiplier={1.3}>
          {instruction}
        </AppText>
      )}
      {stage}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  controls: { ...contentColumn, gap: spacing.sm },
});
