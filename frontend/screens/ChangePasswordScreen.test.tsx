import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswordChange(currentPassword: string) {
  const result = await renderWithProviders(<ChangePasswordScreen />, { route: { name: 'ChangePassword' } });
  fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));
  return result;
}

it('confirms the change and closes', async () => {
  const { getCurrentRoute } = await submitPasswordChange(TEST_PASSWORD);

  expect(await screen.findByText('Your new password is saved.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

it('stays open when the current password is wrong', async () => {
  const { getCurrentRoute } = await submitPasswordChange('incorrect');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('ChangePassword');
});

it('offers a reset link for the account’s address', async () => {
  const { user } = await renderWithProviders(<ChangePasswordScreen />, { route: { name: 'ChangePassword' } });

  await userEvent.press(screen.getByRole('button', { name: 'Forgot your current password?' }));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});
