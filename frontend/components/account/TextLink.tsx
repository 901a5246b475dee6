import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText, sizes, type TextVariant, Touchable } from '@/components/ui';

interface TextLinkProps {
  label: string;
  /** Plain text before the label, inside the same touch target. */
  prefix?: string;
  variant?: TextVariant;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a link in a line of text, with the touch target of a button. */
export function TextLink({ label, prefix, variant = 'label', onPress, style }: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.target, style]}>
      <AppText variant={variant} color="secondaryText" align="center">
        {prefix && `${prefix} `}
        <AppText variant={variant} color="accent" style={styles.label}>
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { fontWeight: '600' },
});
