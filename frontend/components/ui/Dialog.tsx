import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { useTheme } from './theme';
import { radii, shadows, spacing } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** A centred modal question. It is open while mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          role="alertdialog"
          aria-label={title}
          entering={FadeIn.duration(160)}
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color="secondaryText">{message}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: { ...shadows.floating, width: '100%', maxWidth: 360, maxHeight: '86%', borderRadius: radii.lg },
  content: { gap: spacing.sm, padding: spacing.xl - spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
