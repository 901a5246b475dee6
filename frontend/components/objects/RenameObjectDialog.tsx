import type { ReactElement } from 'react';

import { RenameDialog } from '@/components/plans/RenameDialog';
import { useToast } from '@/components/ui';
import { getErrorMessage } from '@/services/http';
import { useRenameObjectMutation } from '@/store/objects';
import type { UserObject } from '@/types/objects';

interface RenameObjectDialogProps {
  object: UserObject;
  onDismiss: () => void;
}

export function RenameObjectDialog({ object, onDismiss }: RenameObjectDialogProps): ReactElement {
  const showToast = useToast();
  const [renameObject] = useRenameObjectMutation();

  async function saveName(name: string): Promise<boolean> {
    const { error } = await renameObject({ objectId: object.id, name });
    if (error) showToast({ message: getErrorMessage(error) });
    return !error;
  }

  return <RenameDialog subject="object" name={object.input.name} onRename={saveName} onDismiss={onDismiss} />;
}
