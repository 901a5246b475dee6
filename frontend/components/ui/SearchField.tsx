import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

interface SearchFieldProps extends Pick<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, maxLength }: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholderText}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="placeholderText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
