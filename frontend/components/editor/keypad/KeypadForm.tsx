import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { formatQuantity, type Quantity, type ValueRange } from '@/domain/units';
import { useEditor, useKeypadField } from '@/hooks/editor';

import { Keypad } from './Keypad';
import { KeypadReadout } from './KeypadReadout';

interface KeypadFormProps {
  label: string;
  kind: Quantity['kind'];
  storedValue: number;
  range: ValueRange;
  /** Offered as chips that submit in one tap. */
  commonValues?: readonly number[];
  submitLabel: string;
  /** Makes the submit key pass on an unedited `storedValue`. Otherwise it closes and writes nothing. */
  submitsStoredValue?: boolean;
  /** Returns `null` to close the keypad, or the sentence that says why `value` was refused. */
  onSubmit: (value: number) => string | null;
  /** Options, above the keys. */
  children?: ReactNode;
}

/** The content of a sheet that edits one number. */
export function KeypadForm({
  label,
  kind,
  storedValue,
  range,
  commonValues = [],
  submitLabel,
  submitsStoredValue = false,
  onSubmit,
  children,
}: KeypadFormProps): ReactElement {
  const { units, popSheet } = useEditor();
  const field = useKeypadField({ kind, units });

  function submitValue(value: number | null): void {
    if (value === null) return popSheet();
    if (!field.validateValue(value, range)) return;
    const refusalText = onSubmit(value);
    if (refusalText) field.showError(refusalText);
    else popSheet();
  }

  return (
    <>
      <KeypadReadout label={label} field={field} storedValue={storedValue} onClose={popSheet} />
      {children}
      {commonValues.length > 0 && (
        <ChipRow>
          {commonValues.map((value) => (
            <Chip
              key={value}
              label={formatQuantity(value, field.quantity)}
              onPress={() => submitValue(value)}
            />
          ))}
        </ChipRow>
      )}
      <Keypad
        field={field}
        submitLabel={submitLabel}
        onSubmit={() => submitValue(field.typedValue ?? (submitsStoredValue ? storedValue : null))}
      />
    </>
  );
}
