import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { Button } from './Button';
import { useToast } from './ToastProvider';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
}

async function showToastOverKeyboard(): Promise<void> {
  await renderWithProviders(<SaveButton />, { route: null });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('shows a toast above an open keyboard', async () => {
  await showToastOverKeyboard();
  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 400 });
});

it('lowers the toast when the keyboard closes', async () => {
  await showToastOverKeyboard();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 100 });
});
