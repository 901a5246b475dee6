import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';
import { LIMITS } from '@/types/limits.generated';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const PASSWORD_INPUT = { ...VERBATIM_INPUT, icon: 'lock-closed-outline', isPassword: true } as const;

const PROPS_BY_KIND = {
  name: { icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  // Password managers on iOS pair a password with the `username` field.
  email: {
    ...VERBATIM_INPUT,
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
  },
  currentPassword: { ...PASSWORD_INPUT, autoComplete: 'current-password' },
  newPassword: {
    ...PASSWORD_INPUT,
    autoComplete: 'new-password',
    passwordRules: `minlength: ${LIMITS.minPasswordLength};`,
    hint: `At least ${LIMITS.minPasswordLength} characters.`,
  },
} as const satisfies Record<string, Partial<TextFieldProps>>;

interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Selects the icon, keyboard and autofill hints. */
  kind: keyof typeof PROPS_BY_KIND;
  autoFocus?: boolean;
  onChangeText?: (text: string) => void;
  /** Makes the return key move to another field. */
  onNext?: () => void;
  /** Makes the return key submit the form. */
  onSubmit?: () => void;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  kind,
  onChangeText,
  onNext,
  onSubmit,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...PROPS_BY_KIND[kind]}
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      enterKeyHint={onNext ? 'next' : 'go'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext ?? onSubmit}
    />
  );
}
