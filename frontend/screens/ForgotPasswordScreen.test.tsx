import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const EMAIL = 'sam@example.com';

async function renderScreen() {
  const route = { name: 'ForgotPassword', params: { email: EMAIL } } as const;
  const result = await renderWithProviders(<ForgotPasswordScreen />, { isSignedIn: false, route });
  result.api.setHandlers({ 'POST /auth/password-reset': () => undefined });
  return result;
}

it('requests a link without saying whether the address has an account', async () => {
  const { api } = await renderScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Send the link' }));

  expect(await screen.findByText(/^If sam@example.com has an account/)).toBeOnTheScreen();
  expect(api.requests.at(-1)).toMatchObject({ route: 'POST /auth/password-reset', body: { email: EMAIL } });
});

it('returns to the filled form when nothing arrived', async () => {
  await renderScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Send the link' }));

  await userEvent.press(await screen.findByRole('button', { name: /Try again/ }));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('does not claim that a link was sent when the request failed', async () => {
  const { api } = await renderScreen();
  api.setReachable(false);

  await userEvent.press(screen.getByRole('button', { name: 'Send the link' }));

  expect(await screen.findByText(/can’t reach Roomwright/)).toBeOnTheScreen();
  expect(screen.queryByText('Check your inbox')).toBeNull();
});
