import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { LegalScreen } from './LegalScreen';

it.each([
  ['terms', 'Measurements'],
  ['privacy', 'What we store'],
])('shows the %s document without an account', async (document, heading) => {
  await renderWithProviders(<LegalScreen />, {
    isSignedIn: false,
    route: { name: 'Legal', params: { document } },
  });

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
