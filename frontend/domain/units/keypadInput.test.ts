import {
  applyKey,
  getInputText,
  getRangeError,
  readInput,
  type KeypadInput,
  type KeypadKey,
  type Quantity,
} from './keypadInput';

const METRIC_LENGTH: Quantity = { kind: 'wallLength', units: 'metric' };
const IMPERIAL_LENGTH: Quantity = { kind: 'wallLength', units: 'imperial' };

function pressKeys(keys: string, quantity: Quantity): KeypadInput {
  return keys
    .split(' ')
    .reduce<KeypadInput>((input, key) => applyKey(input, key as KeypadKey, quantity), null);
}

test.each([
  ['4 0 0', METRIC_LENGTH, '400', 'cm = 4.00 m', 400],
  ['3 . 5', METRIC_LENGTH, '3.5', 'm = 3.50 m', 350],
  ['. 9', METRIC_LENGTH, '0.9', 'm = 0.90 m', 90],
  ['4 cm m', METRIC_LENGTH, '4 m', '= 4.00 m', 400],
  ['4 m 2 5', METRIC_LENGTH, '4 m 25', 'cm = 4.25 m', 425],
  ['4 . . 2 5', METRIC_LENGTH, '4.25', 'm', 425],
  ['1 2 ft 6 ¼ ½', IMPERIAL_LENGTH, `12' 6½`, `in = 12' 6½"`, 382.27],
  ['1 2 ft 6 in 3', IMPERIAL_LENGTH, `12' 6"`, '', 381],
  ['1 2 ft backspace', IMPERIAL_LENGTH, '12', `ft = 12' 0"`, 365.76],
  ['8 7 . 5', { kind: 'angle', units: 'metric' } as const, '87.5', 'degrees', 87.5],
])('the keys %j are shown and read as typed', (keys, quantity, text, explanation, value) => {
  const input = pressKeys(keys, quantity);
  expect({ text: getInputText(input ?? []), ...readInput(input, quantity) }).toMatchObject({
    text,
    explanation,
    value,
  });
});

test('a unit key leaves an unedited field unedited', () => {
  expect(pressKeys('m', METRIC_LENGTH)).toBeNull();
});

test('backspace clears the stored value of an unedited field', () => {
  expect(pressKeys('backspace', METRIC_LENGTH)).toEqual([]);
});

test.each([
  [4, 'Enter at least 10 cm.'],
  [5001, 'Enter at most 50.00 m.'],
  [10, null],
])('the range error for %d cm is %j', (value, expectedError) => {
  expect(getRangeError(value, { min: 10, max: 5000 }, METRIC_LENGTH)).toBe(expectedError);
});
