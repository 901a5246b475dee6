import { type ReactElement, useState } from 'react';

import { Button, useToast } from '@/components/ui';
import { changePasswordSchema } from '@/domain/account/formSchemas';
import { useApiForm, useUser } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { FormCard } from './FormCard';
import { FormField } from './FormField';
import { TextLink } from './TextLink';

export function ChangePasswordForm({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useUser();
  const [isRequestingLink, setIsRequestingLink] = useState(false);
  const { control, setFocus, submit, isSubmitting, errorMessage } = useApiForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await dispatch(changePassword(values));
      showToast({ message: 'Your new password is saved.' });
      onDone();
    },
    fieldByErrorCode: { wrong_password: 'currentPassword' },
  });

  if (isRequestingLink) return <ForgotPasswordForm initialEmail={user?.email ?? ''} onDone={onDone} />;

  return (
    <FormCard
      icon="shield-checkmark-outline"
      message="You stay signed in here. Your other devices are signed out."
    >
      <FormField
        control={control}
        name="currentPassword"
        kind="currentPassword"
        label="Current password"
        autoFocus
        onNext={() => setFocus('newPassword')}
      />
      <FormField
        control={control}
        name="newPassword"
        kind="newPassword"
        label="New password"
        onSubmit={submit}
      />
      <ErrorNotice message={errorMessage} />
      <Button label="Save password" isLoading={isSubmitting} onPress={submit} />
      <TextLink label="Forgot your current password?" onPress={() => setIsRequestingLink(true)} />
    </FormCard>
  );
}
