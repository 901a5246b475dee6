import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { endSession, selectUser } from '@/store/session';

import { WelcomeScreen } from './WelcomeScreen';

function renderWelcome(testServices = createTestServices()) {
  return renderWithProviders(<WelcomeScreen />, {
    testServices,
    isSignedIn: false,
    route: { name: 'Welcome' },
  });
}

function fillFields(values: Record<string, string>): void {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

describe('signing in', () => {
  it('starts a session', async () => {
    const { store, user } = await renderWelcome();
    fillFields({ 'E-mail': ` ${user.email} `, Password: TEST_PASSWORD });

    await pressButton('Sign in');

    await waitFor(() => expect(selectUser(store.getState())).toEqual(user));
  });

  it('names each missing field and sends nothing', async () => {
    const { api } = await renderWelcome();

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.requests.map(({ route }) => route)).not.toContain('POST /auth/login');
  });

  it.each([
    ['invalid_credentials', /don’t match/],
    ['rate_limited', /wait a few minutes/],
    ['network_error', /can’t reach Roomwright/],
  ] as const)('explains %s and keeps what was typed', async (failure, message) => {
    const { api, user } = await renderWelcome();
    api.failRequests('POST /auth/login', failure);
    fillFields({ 'E-mail': user.email, Password: TEST_PASSWORD });

    await pressButton('Sign in');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  it('sends one request when the return key is pressed during a submission', async () => {
    const { api, user } = await renderWelcome();
    const releaseResponse = api.delayResponse('POST /auth/login');
    fillFields({ 'E-mail': user.email, Password: TEST_PASSWORD });
    await pressButton('Sign in');

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await act(async () => releaseResponse());

    expect(api.requests.filter(({ route }) => route === 'POST /auth/login')).toHaveLength(1);
  });

  it('passes the typed address to Forgot password', async () => {
    const { getCurrentRoute } = await renderWelcome();
    fillFields({ 'E-mail': 'sam@example.com' });

    await pressButton('Forgot password?');

    expect(getCurrentRoute()).toMatchObject({ name: 'ForgotPassword', params: { email: 'sam@example.com' } });
  });

  it('says why a session ended and fills in its address', async () => {
    const testServices = createTestServices();
    const store = await createTestStore(testServices);
    await store.dispatch(endSession('expired'));

    await renderWithProviders(<WelcomeScreen />, { testServices, store });

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(testServices.user.email);
  });
});

describe('registering', () => {
  it('creates an account with the address typed for sign-in', async () => {
    const { store } = await renderWelcome();
    fillFields({ 'E-mail': 'sam@example.com' });
    await pressButton('Create an account');
    fillFields({ Name: ' Sam ', Password: TEST_PASSWORD });

    await pressButton('Create account');

    await waitFor(() =>
      expect(selectUser(store.getState())).toMatchObject({ email: 'sam@example.com', displayName: 'Sam' }),
    );
  });

  it.each([
    [{ Password: 'short' }, 'Use at least 8 characters.'],
    [{ 'E-mail': 'sam@example' }, 'That doesn’t look like an e-mail address.'],
    [{ 'E-mail': 'alex@example.com' }, /already has an account/],
  ])('refuses %j', async (values, message) => {
    await renderWelcome();
    await pressButton('Create an account');
    fillFields({ Name: 'Sam', 'E-mail': 'sam@example.com', Password: TEST_PASSWORD, ...values });

    await pressButton('Create account');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  function createGoogleServices() {
    const grant = { idToken: 'id-token', codeVerifier: 'verifier', displayName: null };
    const testServices = createTestServices({
      services: { socialSignIn: { requestGrant: async () => grant } },
    });
    const { api, user } = testServices;
    api.setHandlers({
      'GET /auth/providers': () => ({ providers: ['google'] }),
      'POST /auth/social': () => api.startSession(user.id),
    });
    return testServices;
  }

  it('offers only the configured providers', async () => {
    await renderWelcome(createGoogleServices());

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Apple/ })).toBeNull();
  });

  it('offers the providers once the connection returns', async () => {
    const testServices = createGoogleServices();
    testServices.setConnected(false);
    await renderWelcome(testServices);

    await act(async () => testServices.setConnected(true));

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  it('exchanges the provider’s token for a session', async () => {
    const { store, user } = await renderWelcome(createGoogleServices());

    await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    await waitFor(() => expect(selectUser(store.getState())).toEqual(user));
  });

  it('explains an address that already has an account', async () => {
    const { api } = await renderWelcome(createGoogleServices());
    api.failRequests('POST /auth/social', 'email_taken');

    await userEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });
});
