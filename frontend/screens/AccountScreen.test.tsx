import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { EMPTY_PLAN } from '@/domain/plan';
import { createPlan } from '@/store/plans';
import { selectPreferences } from '@/store/preferences';
import { selectUser } from '@/store/session';

import { AccountScreen } from './AccountScreen';

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

describe('profile and preferences', () => {
  it('saves a new name', async () => {
    await renderWithProviders(<AccountScreen />);
    await pressButton('Change name');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');

    await pressButton('Save');

    expect(await screen.findByText('Sam')).toBeOnTheScreen();
  });

  it('keeps a typed name when the backdrop is tapped', async () => {
    await renderWithProviders(<AccountScreen />);
    await pressButton('Change name');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');

    await userEvent.press(screen.getByTestId('backdrop'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('switches units without a connection', async () => {
    const { api } = await renderWithProviders(<AccountScreen />);
    api.setReachable(false);

    await userEvent.press(screen.getByRole('radio', { name: 'Imperial' }));

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it('stores the theme', async () => {
    const { store } = await renderWithProviders(<AccountScreen />);

    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(selectPreferences(store.getState()).theme).toBe('dark');
  });

  it.each([
    ['professional', 'Ready for offline use'],
    ['starter', /^50 edits/],
  ] as const)('describes offline use on %s', async (tier, text) => {
    await renderWithProviders(<AccountScreen />, { tier });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('offers no password change to an account without a password', async () => {
    await renderWithProviders(<AccountScreen />, { user: { hasPassword: false } });

    expect(screen.queryByRole('button', { name: 'Change password' })).toBeNull();
  });
});

describe('signing out', () => {
  it('is immediate when everything is synced', async () => {
    const { store } = await renderWithProviders(<AccountScreen />);

    await pressButton('Sign out');

    expect(selectUser(store.getState())).toBeNull();
  });

  it.each([
    ['Stay signed in', true],
    ['Sign out anyway', false],
  ])('asks first when an edit is pending, and obeys "%s"', async (answer, isSignedIn) => {
    const { store, setConnected } = await renderWithProviders(<AccountScreen />, { tier: 'professional' });
    await act(async () => {
      setConnected(false);
      await store.dispatch(createPlan('Flat', EMPTY_PLAN));
    });
    await pressButton('Sign out');
    expect(screen.getByText('1 edit hasn’t synced')).toBeOnTheScreen();

    await pressButton(answer);

    expect(selectUser(store.getState()) !== null).toBe(isSignedIn);
  });
});

describe('deleting the account', () => {
  it('happens only after confirmation', async () => {
    const { api, user } = await renderWithProviders(<AccountScreen />);
    await pressButton('Delete account');
    expect(api.findUser(user.id)).toBeDefined();

    await pressButton('Delete everything');

    await waitFor(() => expect(api.findUser(user.id)).toBeUndefined());
  });

  it('keeps the session and explains when it fails', async () => {
    const { api, store, user } = await renderWithProviders(<AccountScreen />);
    api.failRequests('DELETE /account', 'network_error');
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(await screen.findByText(/can’t reach Roomwright/)).toBeOnTheScreen();
    expect(selectUser(store.getState())).toEqual(user);
  });

  it('tells a subscriber where to cancel', async () => {
    const testServices = createTestServices();
    Object.assign(testServices.api.billing.status, { source: 'play', willRenew: true });
    await renderWithProviders(<AccountScreen />, { testServices });

    await pressButton('Delete account');

    expect(screen.getByText(/Cancel them in Google Play/)).toBeOnTheScreen();
  });
});
