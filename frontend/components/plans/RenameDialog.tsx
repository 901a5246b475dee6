import { useState, type ReactElement } from 'react';

import { Button, Dialog, TextField } from '@/components/ui';
import { findPlanNameError, normalizePlanName } from '@/domain/planList';
import { LIMITS } from '@/types/limits.generated';

const SUBJECTS = {
  plan: { fieldLabel: 'Plan name', maxLength: LIMITS.maxPlanNameLength },
  object: { fieldLabel: 'Object name', maxLength: LIMITS.maxObjectNameLength },
};

interface RenameDialogProps {
  subject: keyof typeof SUBJECTS;
  name: string;
  /** Resolves to whether the name was saved. If not, the dialog stays open with the typed name. */
  onRename: (name: string) => Promise<boolean>;
  onDismiss: () => void;
}

export function RenameDialog(props: RenameDialogProps): ReactElement {
  return (
    <Dialog title={`Rename ${props.subject}`} onDismiss={props.onDismiss}>
      <RenameForm {...props} />
    </Dialog>
  );
}

function RenameForm({ subject, name, onRename, onDismiss }: RenameDialogProps): ReactElement {
  const { fieldLabel, maxLength } = SUBJECTS[subject];
  const [text, setText] = useState(name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const newName = normalizePlanName(text);
  const error = findPlanNameError(newName, maxLength);
  const errorMessages = {
    empty: `Give the ${subject} a name.`,
    too_long: `Use ${maxLength} characters or fewer.`,
  };

  async function submitName(): Promise<void> {
    setHasSubmitted(true);
    if (error) return;
    setIsSaving(true);
    const isDone = newName === name || (await onRename(newName));
    setIsSaving(false);
    if (isDone) onDismiss();
  }

  return (
    <>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        error={error && (hasSubmitted || error === 'too_long') ? errorMessages[error] : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button label="Save" isLoading={isSaving} onPress={submitName} />
      <Button label="Cancel" variant="neutral" onPress={onDismiss} />
    </>
  );
}
