import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './FormScrollView';
import { useTheme } from './theme';
import { contentColumn, spacing } from './tokens';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** `false` hands the whole area to a child that scrolls by itself. */
  isScrollable?: boolean;
  /** The tab bar already clears the home indicator. */
  isInTab?: boolean;
  children: ReactNode;
}

/** The frame of a route: ground colour, safe areas, keyboard avoidance and a centred scrolling column. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isInTab = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = isInTab ? spacing.lg : Math.max(insets.bottom, spacing.lg);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.screen,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : paddingBottom }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: { ...contentColumn, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
