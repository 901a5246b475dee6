import { type ReactElement, useState } from 'react';

import { Button, Dialog, Notice } from '@/components/ui';
import { getErrorMessage } from '@/services/http';
import { selectBillingStatus } from '@/store/billing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteAccount } from '@/store/session';

import { ErrorNotice } from './ErrorNotice';

interface DeleteAccountDialogProps {
  email: string;
  onClose: () => void;
}

export function DeleteAccountDialog({ email, onClose }: DeleteAccountDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const billingStatus = useAppSelector(selectBillingStatus);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(undefined);
    try {
      await dispatch(deleteAccount());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsDeleting(false);
    }
  }

  return (
    <Dialog
      title="Delete your account?"
      message={`Every plan, picture, object and credit of ${email} is erased, and its links stop working. This can’t be undone.`}
      onDismiss={() => !isDeleting && onClose()}
    >
      {billingStatus?.willRenew && (
        <Notice
          icon="card-outline"
          tone="warning"
          title="Cancel your subscription"
          message={`Deleting your account doesn’t stop the payments. Cancel them in ${
            billingStatus.source === 'play' ? 'Google Play' : 'the App Store'
          }, under Subscriptions.`}
        />
      )}
      <ErrorNotice message={errorMessage} />
      <Button
        label="Delete everything"
        variant="danger"
        isLoading={isDeleting}
        onPress={() => void confirmDeletion()}
      />
      <Button label="Keep my account" variant="neutral" isDisabled={isDeleting} onPress={onClose} />
    </Dialog>
  );
}
