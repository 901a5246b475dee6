import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ScreenHeader, spacing, useConfirm, useToast } from '@/components/ui';
import { getErrorMessage } from '@/services/http';
import { useDeleteObjectMutation } from '@/store/objects';
import type { UserObject } from '@/types/objects';

import { RenameObjectDialog } from './RenameObjectDialog';

/** The object's name, with Rename and, once its job has finished, Delete. */
export function ObjectHeader({ object, onClose }: { object: UserObject; onClose: () => void }): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteObject, { isLoading: isDeleting }] = useDeleteObjectMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, input, status } = object;

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${input.name}”?`,
      message:
        status === 'ready'
          ? 'It leaves My objects and its photo is deleted. Plans that already have it keep it.'
          : 'Its photo is deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteObject(id);
    if (error) showToast({ message: getErrorMessage(error) });
    else onClose();
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        label="Rename"
        variant="floating"
        onPress={() => setIsRenaming(true)}
      />
      {(status === 'ready' || status === 'failed') && (
        <IconButton
          icon="trash-outline"
          label="Delete object"
          variant="floating"
          color="danger"
          isDisabled={isDeleting}
          onPress={() => void deleteAfterConfirmation()}
        />
      )}
    </View>
  );
  return (
    <>
      <ScreenHeader title={input.name} onBack={onClose} trailing={actions} />
      {isRenaming && <RenameObjectDialog object={object} onDismiss={() => setIsRenaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
