import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { ModalSheet } from './Sheet';

afterEach(() => jest.restoreAllMocks());

async function renderModalSheet(): Promise<void> {
  await renderWithProviders(
    <ModalSheet onClose={jest.fn()}>
      <Text>Content</Text>
    </ModalSheet>,
  );
}

test('a sheet is no taller than the space above the keyboard', async () => {
  await renderModalSheet();
  fireEvent(screen.getByTestId('sheet-column'), 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(screen.UNSAFE_queryAllByProps({ maxDynamicContentSize: 300 })).not.toHaveLength(0);
});

test('a modal sheet dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderModalSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
