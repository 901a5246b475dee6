import { useState } from 'react';

import {
  applyKey,
  getRangeError,
  readInput,
  type KeypadInput,
  type KeypadKey,
  type Quantity,
  type ValueRange,
} from '@/domain/units';
import { useServices } from '@/hooks/app/useServices';

export interface KeypadField {
  quantity: Quantity;
  input: KeypadInput;
  /** `null` while nothing is typed. It may be out of range. */
  typedValue: number | null;
  error: string | null;
  pressKey(key: KeypadKey): void;
  clearInput(): void;
  showError(error: string): void;
  /** Shows an error and returns `false` if `value` is outside `range`. */
  validateValue(value: number, range: ValueRange): boolean;
}

export function useKeypadField(quantity: Quantity): KeypadField {
  const { haptics } = useServices();
  const [input, setInput] = useState<KeypadInput>(null);
  const [error, setError] = useState<string | null>(null);

  function showError(newError: string): void {
    haptics.playWarning();
    setError(newError);
  }

  return {
    quantity,
    input,
    typedValue: readInput(input, quantity)?.value ?? null,
    error,
    pressKey: (key) => {
      // A refused value is replaced by the next digit, like a stored one. A unit key corrects it in place.
      const restartsInput = error !== null && /\d/.test(key);
      setInput((currentInput) => applyKey(restartsInput ? null : currentInput, key, quantity));
      setError(null);
    },
    clearInput: () => {
      setInput(null);
      setError(null);
    },
    showError,
    validateValue: (value, range) => {
      const rangeError = getRangeError(value, range, quantity);
      if (rangeError) showError(rangeError);
      return rangeError === null;
    },
  };
}
