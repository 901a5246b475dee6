import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, Dialog } from '@/components/ui';
import { displayNameSchema } from '@/domain/account/formSchemas';
import { useApiForm } from '@/hooks/account';
import { useAppDispatch } from '@/store/hooks';
import { changeDisplayName } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';

interface DisplayNameDialogProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameDialog({ displayName, onClose }: DisplayNameDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, getValues, submit, isSubmitting, errorMessage } = useApiForm({
    schema: displayNameSchema,
    defaultValues: { displayName },
    async onSubmit(values) {
      if (values.displayName !== displayName) await dispatch(changeDisplayName(values.displayName));
      onClose();
    },
  });

  // A stray tap outside the dialog must not discard typed text.
  function handleDismiss(): void {
    if (getValues('displayName') === displayName) onClose();
    else Keyboard.dismiss();
  }

  return (
    <Dialog title="Your name" onDismiss={handleDismiss}>
      <FormField control={control} name="displayName" kind="name" label="Name" autoFocus onSubmit={submit} />
      <ErrorNotice message={errorMessage} />
      <Button label="Save" isLoading={isSubmitting} onPress={submit} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}
