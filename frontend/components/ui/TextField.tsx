import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry' | 'placeholder'> {
  /** Fills the field while it is empty, and moves above the text once there is some. */
  label: string;
  value: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Hides the text and adds a button that shows it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  icon,
  error,
  hint,
  isPassword = false,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const hasValue = value !== '';
  const restingBorderColor = isFocused ? colors.accent : colors.field;
  const message = error ?? hint;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          { backgroundColor: colors.field, borderColor: error ? colors.danger : restingBorderColor },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="secondaryText" />}
        <View style={styles.inputColumn}>
          {hasValue && (
            <AppText
              aria-hidden
              variant="iconLabel"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </AppText>
          )}
          <TextInput
            aria-label={label}
            value={value}
            placeholder={label}
            placeholderTextColor={colors.placeholderText}
            selectionColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            secureTextEntry={isPassword && !isPasswordVisible}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, hasValue && styles.inputUnderLabel, { color: colors.text }]}
            {...props}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="secondaryText"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
      {message && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'dangerText' : 'secondaryText'}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
  },
  inputColumn: { flex: 1 },
  label: { position: 'absolute', top: 6, pointerEvents: 'none' },
  input: {
    minHeight: sizes.button - 2 * BORDER_WIDTH,
    padding: 0,
    fontSize: typography.body.fontSize,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputUnderLabel: { paddingTop: spacing.lg },
  message: { paddingHorizontal: spacing.md },
});
