import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { registrationSchema } from '@/domain/account/formSchemas';
import { useApiForm } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { registerAccount } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';

interface RegistrationFormProps {
  initialEmail: string;
  onEmailChange: (email: string) => void;
}

export function RegistrationForm({ initialEmail, onEmailChange }: RegistrationFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, setFocus, submit, isSubmitting, errorMessage } = useApiForm({
    schema: registrationSchema,
    defaultValues: { displayName: '', email: initialEmail, password: '' },
    onSubmit: (values) => dispatch(registerAccount(values)),
    fieldByErrorCode: { email_taken: 'email' },
  });

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        kind="name"
        label="Name"
        onNext={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        kind="email"
        label="E-mail"
        onChangeText={onEmailChange}
        onNext={() => setFocus('password')}
      />
      <FormField control={control} name="password" kind="newPassword" label="Password" onSubmit={submit} />
      <ErrorNotice message={errorMessage} />
      <Button label="Create account" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
