import { useState, type ReactElement } from 'react';

import { Button, Dialog, TextField } from '@/components/ui';
import { findPlanNameError, normalizePlanName } from '@/domain/planList';
import { LIMITS } from '@/types/limits.generated';

const ERROR_MESSAGES = {
  empty: 'Give the plan a name.',
  too_long: `Use ${LIMITS.maxPlanNameLength} characters or fewer.`,
};

interface RenamePlanDialogProps {
  name: string;
  /** Resolves to whether the plan was renamed. If not, the dialog stays open with the typed name. */
  onRename: (name: string) => Promise<boolean>;
  onDismiss: () => void;
}

export function RenamePlanDialog(props: RenamePlanDialogProps): ReactElement {
  return (
    <Dialog title="Rename plan" onDismiss={props.onDismiss}>
      <RenameForm {...props} />
    </Dialog>
  );
}

function RenameForm({ name, onRename, onDismiss }: RenamePlanDialogProps): ReactElement {
  const [text, setText] = useState(name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const newName = normalizePlanName(text);
  const error = findPlanNameError(newName);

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
        label="Plan name"
        value={text}
        onChangeText={setText}
        error={error && (hasSubmitted || error === 'too_long') ? ERROR_MESSAGES[error] : undefined}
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
