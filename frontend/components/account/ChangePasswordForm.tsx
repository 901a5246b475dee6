import type { ReactElement } from 'react';

import { Button, useToast } from '@/components/ui';
import { changePasswordSchema } from '@/domain/account/formSchemas';
import { useApiForm } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { FormCard } from './FormCard';
import { FormField } from './FormField';

export function ChangePasswordForm({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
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
    </FormCard>
  );
}
