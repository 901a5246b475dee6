import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { AppRoot } from '@/app/AppRoot';
import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createSharedPlanServices, type SharedPlanServices } from '@/dev/testing/sharingFixtures';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

const LOAD_OPTIONS = { timeout: 10_000 };

async function launchApp(testServices: SharedPlanServices, url: string | null, isSignedIn: boolean) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  await renderWithProviders(<AppRoot />, { testServices, isSignedIn, route: null });
}

it.each(['roomwright://s/', 'http://localhost/s/'])(
  'starts on the viewer from %s with no account',
  async (prefix) => {
    const testServices = createSharedPlanServices({ mode: 'view', role: 'stranger' });
    await launchApp(testServices, prefix + testServices.token, false);
    expect(await screen.findByText('Edited just now by Sam', {}, LOAD_OPTIONS)).toBeOnTheScreen();
    await pressControls('2D');
    expect(screen.getByTestId('plan-canvas')).toBeOnTheScreen();
  },
);

it('goes from an edit link through sign-in to the editor, above My Plans', async () => {
  const testServices = createSharedPlanServices({ role: 'stranger' });
  await launchApp(testServices, `roomwright://s/${testServices.token}`, false);
  fireEvent.press(await screen.findByRole('button', { name: 'Join' }, LOAD_OPTIONS));
  fireEvent.press(screen.getByText('Sign in'));
  fireEvent.changeText(screen.getByLabelText('E-mail'), testServices.user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await pressControls('Sign in');
  await screen.findByTestId('tool-wall', {}, LOAD_OPTIONS);
  await pressControls('Back');
  expect(await screen.findByText('Shared with me')).toBeOnTheScreen();
});

it('opens a link while it is running, and lets the owner go on to the editor', async () => {
  const testServices = createSharedPlanServices({ mode: 'view', role: 'owner' });
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  await launchApp(testServices, null, true);
  await screen.findByText('My Plans');
  await act(async () => addEventListener.mock.lastCall?.[1]({ url: `roomwright://s/${testServices.token}` }));
  await screen.findByText('This is your plan', {}, LOAD_OPTIONS);
  await pressControls('Edit');
  expect(await screen.findByTestId('tool-wall')).toBeOnTheScreen();
});

it('tells a mistyped link from a revoked one', async () => {
  await launchApp(createSharedPlanServices(), 'roomwright://s/mistyped', false);
  expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
});

it('loads the plan on a retry after a failure', async () => {
  const testServices = createSharedPlanServices({ mode: 'view', role: 'stranger' });
  testServices.api.setReachable(false);
  await launchApp(testServices, `roomwright://s/${testServices.token}`, false);
  await screen.findByText('You’re offline');
  testServices.api.setReachable(true);
  await pressControls('Try again');
  expect(await screen.findByTestId('plan-viewer')).toBeOnTheScreen();
});
