import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ListRow, ListSection, useConfirm } from '@/components/ui';
import { usePendingOperationCount } from '@/hooks/sync';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session';
import type { User } from '@/types/account';

import { DeleteAccountDialog } from './DeleteAccountDialog';

export function SecuritySection({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const pendingOperationCount = usePendingOperationCount();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  async function signOut(): Promise<void> {
    const isConfirmed =
      pendingOperationCount === 0 ||
      (await confirm({
        title:
          pendingOperationCount === 1
            ? '1 edit hasn’t synced'
            : `${pendingOperationCount} edits haven’t synced`,
        message:
          'Unsynced edits stay on this phone. They won’t reach your other devices until you sign in here again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await dispatch(endSession('signed_out'));
  }

  return (
    <>
      <ListSection title="Sign-in">
        {user.hasPassword && (
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={() => void signOut()} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          trailing={null}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListSection>
      {isDeletionOpen && <DeleteAccountDialog email={user.email} onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
