import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, spacing } from '@/components/ui';
import { signInSchema } from '@/domain/account/formSchemas';
import { useApiForm } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';
import { TextLink } from './TextLink';

interface SignInFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
}

export function SignInForm({ initialEmail, onEmailChange }: SignInFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { control, getValues, setFocus, submit, isSubmitting, errorMessage } = useApiForm({
    schema: signInSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: (values) => dispatch(signIn(values)),
    fieldByErrorCode: { invalid_credentials: 'password' },
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        kind="email"
        label="E-mail"
        onChangeText={onEmailChange}
        onNext={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        kind="currentPassword"
        label="Password"
        onSubmit={submit}
      />
      <TextLink
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        style={styles.forgotLink}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target supplies the space around it.
  forgotLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
