import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { AppRoot } from './AppRoot';

test('the intro shows on the first launch only', async () => {
  const testServices = createTestServices();
  await renderWithProviders(<AppRoot />, { testServices, isSignedIn: false, route: null });
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  await screen.findByRole('button', { name: 'Sign in' });
  screen.unmount();

  const store = await createTestStore(testServices, { isSignedIn: false });
  await renderWithProviders(<AppRoot />, { testServices, store, route: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the last intro slide leads to registration', async () => {
  await renderWithProviders(<AppRoot />, { isSignedIn: false, route: null });
  const contentOffset = { x: 2 * Dimensions.get('window').width };
  fireEvent.scroll(await screen.findByTestId('intro-slides'), { nativeEvent: { contentOffset } });
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('the offline banner follows the connection', async () => {
  const { setConnected } = await renderWithProviders(<AppRoot />, { route: null });
  await screen.findByText('My Plans');
  expect(screen.queryByText(/^You’re offline\./)).toBeNull();

  await act(async () => setConnected(false));

  expect(screen.getByText(/^You’re offline\./)).toBeOnTheScreen();
});

test('the error boundary renders its children again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FailingChild() {
    if (shouldThrow) throw new Error('Scripted render failure.');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <FailingChild />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
