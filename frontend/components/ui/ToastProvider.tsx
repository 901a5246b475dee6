import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useTheme } from './theme';
import { contentColumn, radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './useKeyboardHeight';

const DEFAULT_DURATION_MS = 4000;
/** Clears the tab bar with its offline banner, the editor's tool dock, and a footer above the keyboard. */
const BOTTOM_OFFSET = 100;

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short message, replacing the one on screen. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider.');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} keyboardHeight={keyboardHeight} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

interface ToastProps extends ToastOptions {
  keyboardHeight: number;
  onDismiss: () => void;
}

function Toast({ message, action, keyboardHeight, onDismiss }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      exiting={FadeOut.duration(180)}
      pointerEvents="box-none"
      testID="toast"
      style={[styles.container, { bottom: keyboardHeight + insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        role="status"
        style={[styles.toast, !action && styles.passThrough, { backgroundColor: colors.inverse }]}
      >
        <AppText variant="label" color="onInverse" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="label" color="accentOnInverse">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'none' },
  toast: {
    ...contentColumn,
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
