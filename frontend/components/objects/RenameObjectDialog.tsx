import { useState, type ReactElement } from 'react';

import { Button, Dialog, TextField } from '@/components/ui';
import { normalizePlanName } from '@/domain/planList';
import { getErrorMessage } from '@/services/http';
import { useRenameObjectMutation } from '@/store/objects';
import { LIMITS } from '@/types/limits.generated';
import type { UserObject } from '@/types/objects';

interface RenameObjectDialogProps {
  object: UserObject;
  onDismiss: () => void;
}

export function RenameObjectDialog(props: RenameObjectDialogProps): ReactElement {
  return (
    <Dialog title="Rename object" onDismiss={props.onDismiss}>
      <RenameForm {...props} />
    </Dialog>
  );
}

function RenameForm({ object, onDismiss }: RenameObjectDialogProps): ReactElement {
  const [renameObject, { isLoading }] = useRenameObjectMutation();
  const [text, setText] = useState(object.input.name);
  const [errorText, setErrorText] = useState<string>();

  async function submitName(): Promise<void> {
    const name = normalizePlanName(text);
    if (name === '') return setErrorText('Give the object a name.');
    const { error } = await renameObject({ objectId: object.id, name });
    if (error) setErrorText(getErrorMessage(error));
    else onDismiss();
  }

  return (
    <>
      <TextField
        label="Object name"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setErrorText(undefined);
        }}
        error={errorText}
        maxLength={LIMITS.maxObjectNameLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button label="Save" isLoading={isLoading} onPress={submitName} />
      <Button label="Cancel" variant="neutral" onPress={onDismiss} />
    </>
  );
}
