import { type ReactElement, useState } from 'react';

import { Button, Notice, StateView, useToast } from '@/components/ui';
import { resetPasswordSchema } from '@/domain/account/formSchemas';
import { useApiForm, useUser } from '@/hooks/account';
import { getErrorCode } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { resetPassword } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { FormCard } from './FormCard';
import { FormField } from './FormField';

interface ResetPasswordFormProps {
  /** Undefined when the link was cut short. */
  token: string | undefined;
  onDone: () => void;
}

export function ResetPasswordForm({ token = '', onDone }: ResetPasswordFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useUser();
  const [isTokenRefused, setIsTokenRefused] = useState(token === '');
  const [isRequestingLink, setIsRequestingLink] = useState(false);
  const { control, submit, isSubmitting, errorMessage } = useApiForm({
    schema: resetPasswordSchema,
    defaultValues: { newPassword: '' },
    async onSubmit({ newPassword }) {
      try {
        await dispatch(resetPassword({ token, newPassword }));
        showToast({ message: 'Your new password is saved.' });
        onDone();
      } catch (error) {
        if (getErrorCode(error) !== 'invalid_reset_token') throw error;
        setIsTokenRefused(true);
      }
    },
  });

  if (isRequestingLink) return <ForgotPasswordForm initialEmail={user?.email ?? ''} onDone={onDone} />;

  if (isTokenRefused) {
    return (
      <StateView
        icon="time-outline"
        tone="warning"
        title="This link no longer works"
        message="A reset link works once, for one hour. We can send you a new one."
      >
        <Button label="Get a new link" onPress={() => setIsRequestingLink(true)} />
      </StateView>
    );
  }

  return (
    <FormCard icon="key-outline" message="You’ll be signed in here, and signed out on your other devices.">
      {user && (
        <Notice
          icon="person-outline"
          message={`You’re signed in as ${user.email}. Saving switches to the account that the link was sent to.`}
        />
      )}
      <FormField
        control={control}
        name="newPassword"
        kind="newPassword"
        label="New password"
        autoFocus
        onSubmit={submit}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submit} />
    </FormCard>
  );
}
