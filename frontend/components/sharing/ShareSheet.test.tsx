import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryServices } from '@/dev/testing/createTestServices';
import { pressControls } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createSharedPlanServices } from '@/dev/testing/sharingFixtures';
import { EditorScreen } from '@/screens/EditorScreen';
import { PlansScreen } from '@/screens/PlansScreen';

/** The library takes the sheet's siblings, a dialog or a toast, as hidden by it. */
const BESIDE_MODAL = { includeHiddenElements: true };

function createServices(options: Parameters<typeof createSharedPlanServices>[0] = {}) {
  const sharing = { ...createMemoryServices().sharing, shareLink: jest.fn(), copyText: jest.fn() };
  const testServices = createSharedPlanServices({
    role: 'owner',
    tier: 'starter',
    services: { sharing },
    ...options,
  });
  return { ...testServices, sharing };
}

async function openFromCard(testServices: ReturnType<typeof createServices>, choice = 'Share') {
  const result = await renderWithProviders(<PlansScreen />, { testServices });
  await pressControls('Options for Maple Street', choice);
  return result;
}

async function revokeEditLink(): Promise<void> {
  await pressControls('Revoke edit link');
  await act(async () => fireEvent.press(screen.getByText('Revoke link', BESIDE_MODAL)));
}

it('creates a link from the toolbar, sends it and lists it', async () => {
  const testServices = createServices();
  const route = { name: 'Editor', params: { planId: testServices.planId } } as const;
  await renderWithProviders(<EditorScreen />, { testServices, route });
  await pressControls('Share', 'Create and send link');
  expect(await screen.findByText('View link')).toBeOnTheScreen();
  expect(testServices.sharing.shareLink).toHaveBeenCalledWith({
    url: expect.stringContaining('/s/'),
    title: 'Maple Street',
  });
});

it('copies a link', async () => {
  const testServices = createServices();
  await openFromCard(testServices);
  await screen.findByText('Edit link');
  await pressControls('Copy edit link');
  expect(testServices.sharing.copyText).toHaveBeenCalledWith(`http://localhost/s/${testServices.token}`);
});

it('lets a former subscriber revoke, and asks for a subscription for a new link', async () => {
  const testServices = createServices({ tier: 'free' });
  const { billing } = testServices.api;
  billing.status = { ...billing.status, capabilities: { ...billing.status.capabilities, canExport: true } };
  const { getCurrentRoute } = await openFromCard(testServices);
  await screen.findByText('Edit link');
  await revokeEditLink();
  expect(await screen.findByText('Edit link revoked', BESIDE_MODAL)).toBeOnTheScreen();
  await pressControls('Create and send link');
  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'share' } });
});

it('opens the Paywall for an account that has never subscribed', async () => {
  const { getCurrentRoute } = await openFromCard(createServices({ tier: 'free' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'share' } });
});

it('creates no link while offline', async () => {
  const { setConnected } = await openFromCard(createServices());
  await act(async () => setConnected(false));
  expect(screen.getByRole('button', { name: 'Create and send link' })).toBeDisabled();
});

it('keeps a link listed when revoking it fails', async () => {
  const { api } = await openFromCard(createServices());
  await screen.findByText('Edit link');
  api.failRequests('DELETE /links/{token}', 'network_error');
  await revokeEditLink();
  expect(await screen.findByText(/^We can’t reach Roomwright/, BESIDE_MODAL)).toBeOnTheScreen();
  expect(screen.getByText('Edit link')).toBeOnTheScreen();
});

it('offers a collaborator no links', async () => {
  await openFromCard(createServices({ role: 'member' }), 'Export');
  expect(screen.getByText(/^Only Sam can invite/)).toBeOnTheScreen();
  expect(screen.queryByText('Create and send link')).toBeNull();
});
