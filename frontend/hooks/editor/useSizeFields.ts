import { useState } from 'react';

import { getRangeError, type Quantity, type ValueRange } from '@/domain/units';

import { useKeypadField, type KeypadField } from './useKeypadField';

export interface SizeFields<Name extends string> {
  /** The keypad state of the active field. */
  field: KeypadField;
  activeName: Name;
  /** The typed sizes that are in range, including the one being typed. */
  typedSizes: Partial<Record<Name, number>>;
  /** The field after the active one, or `undefined` at the last. */
  nextName: Name | undefined;
  /** Keeps the typed size and activates `name`. Shows an error and returns `false` if it is out of range. */
  activateField(name: Name): boolean;
}

/** Several sizes that share one keypad. */
export function useSizeFields<Name extends string>(
  names: readonly Name[],
  quantity: Quantity,
  range: ValueRange,
): SizeFields<Name> {
  const field = useKeypadField(quantity);
  const [storedName, setStoredName] = useState(names[0]);
  const [storedSizes, setStoredSizes] = useState<Partial<Record<Name, number>>>({});
  const activeName = names.includes(storedName) ? storedName : names[0];
  const { typedValue } = field;
  const isTypedValueValid = typedValue !== null && getRangeError(typedValue, range, quantity) === null;
  const typedSizes = isTypedValueValid ? { ...storedSizes, [activeName]: typedValue } : storedSizes;

  return {
    field,
    activeName,
    typedSizes,
    nextName: names[names.indexOf(activeName) + 1],
    activateField: (name) => {
      if (typedValue !== null && !field.validateValue(typedValue, range)) return false;
      setStoredSizes(typedSizes);
      setStoredName(name);
      field.clearInput();
      return true;
    },
  };
}
