import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radii, sizes, spacing, typography, useTheme } from '@/components/ui';
import { MAX_FONT_SCALE } from '@/components/ui/AppText';

interface PromptFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'onSubmitEditing' | 'returnKeyType'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that grows to a few lines. The return key submits. */
export function PromptField({ label, ...props }: PromptFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      multiline
      aria-label={label}
      submitBehavior="blurAndSubmit"
      placeholderTextColor={colors.placeholderText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        { color: colors.text, backgroundColor: colors.card, borderColor: colors.outline },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 110,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
    borderRadius: radii.lg - 2,
    borderWidth: 1,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
