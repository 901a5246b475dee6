import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { selectUser } from '@/store/session';

import { ResetPasswordScreen } from './ResetPasswordScreen';

const ROUTE = { name: 'ResetPassword', params: { token: 'reset-token' } } as const;

async function submitNewPassword(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await userEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('sends the link’s token with the password and signs in', async () => {
  const { api, store, user } = await renderWithProviders(<ResetPasswordScreen />, {
    isSignedIn: false,
    route: ROUTE,
  });
  api.setHandlers({ 'POST /auth/password-reset/confirm': () => api.startSession(user.id) });

  await submitNewPassword();

  expect(await screen.findByText('Your new password is saved.')).toBeOnTheScreen();
  expect(api.requests[0].body).toEqual({ token: 'reset-token', newPassword: 'a new password' });
  expect(selectUser(store.getState())).toEqual(user);
});

it('offers a new link when the token is refused', async () => {
  const { api } = await renderWithProviders(<ResetPasswordScreen />, {
    isSignedIn: false,
    route: ROUTE,
  });
  api.failRequests('POST /auth/password-reset/confirm', 'invalid_reset_token');
  await submitNewPassword();

  await userEvent.press(await screen.findByRole('button', { name: 'Get a new link' }));

  expect(screen.getByRole('button', { name: 'Send the link' })).toBeOnTheScreen();
});

it('treats a link without a token as expired', async () => {
  await renderWithProviders(<ResetPasswordScreen />, { isSignedIn: false, route: { name: 'ResetPassword' } });

  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
});

it('warns a signed-in user that the account may change', async () => {
  await renderWithProviders(<ResetPasswordScreen />, { route: ROUTE });

  expect(screen.getByText(/signed in as alex@example.com/)).toBeOnTheScreen();
});
