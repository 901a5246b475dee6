import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { HelpScreen } from './HelpScreen';

it('shows an answer only after its topic is opened', async () => {
  await renderWithProviders(<HelpScreen />, { route: { name: 'Help' } });
  expect(screen.queryByText(/waits there for 30 days/)).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Get a deleted plan back' }));

  expect(screen.getByText(/waits there for 30 days/)).toBeOnTheScreen();
});
