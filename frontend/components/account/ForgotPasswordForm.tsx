import { type ReactElement, useState } from 'react';

import { Button, StateView } from '@/components/ui';
import { forgotPasswordSchema } from '@/domain/account/formSchemas';
import { useApiForm } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { requestPasswordReset } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { FormCard } from './FormCard';
import { FormField } from './FormField';

interface ForgotPasswordFormProps {
  initialEmail: string;
  onDone: () => void;
}

export function ForgotPasswordForm({ initialEmail, onDone }: ForgotPasswordFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, submit, isSubmitting, errorMessage } = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await dispatch(requestPasswordReset(email));
      setRecipient(email);
    },
  });

  if (recipient) {
    return (
      <StateView
        icon="mail-unread-outline"
        title="Check your inbox"
        message={`If ${recipient} has an account, a link is on its way. Open it on this phone within an hour.`}
      >
        <Button label="Done" onPress={onDone} />
        <Button label="Nothing arrived? Try again" variant="plain" onPress={() => setRecipient(null)} />
      </StateView>
    );
  }

  return (
    <FormCard icon="key-outline" message="We’ll e-mail you a link to choose a new password.">
      <FormField
        control={control}
        name="email"
        kind="email"
        label="E-mail"
        autoFocus={!initialEmail}
        onSubmit={submit}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Send the link" isLoading={isSubmitting} onPress={submit} />
    </FormCard>
  );
}
