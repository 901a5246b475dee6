import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

/** Opens the keyboard for a field 50 points tall, in a view that is left 300. Returns the calls of `scrollTo`. */
function focusFieldAt(top: number): unknown[][] {
  const field = { measureLayout: (_content, onSuccess) => onSuccess(0, top, 200, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScrollView testID="form" />);
  // The mocked ScrollView has no content view of its own.
  screen.getByTestId('form').props.innerViewRef.current = {};
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  return screen.UNSAFE_getByType(ScrollView).instance.scrollTo.mock.calls;
}

afterEach(() => jest.clearAllMocks());

it('scrolls to a focused field that the keyboard has covered', () => {
  expect(focusFieldAt(500)).toEqual([[{ y: 290 }]]);
});

it('stays still when the focused field is in view', () => {
  expect(focusFieldAt(100)).toEqual([]);
});
