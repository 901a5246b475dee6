import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SubscriptionCard } from '@/components/billing';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createBillingStatus } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { CreditHistoryScreen } from './CreditHistoryScreen';
import { PaywallScreen } from './PaywallScreen';

function createServicesWithStore(tier) {
  const testServices = createTestServices({ tier });
  testServices.services.billing = createFakeBilling(testServices.services, async () => 'success');
  return testServices;
}

function renderPaywall(reason, testServices) {
  const route = { name: 'Paywall', params: { reason } };
  return renderWithProviders(<PaywallScreen route={route} />, { testServices, route });
}

describe('Paywall', () => {
  test.each([
    ['plan_limit', 'free', 'Starter'],
    ['plan_limit', 'plus', 'Professional'],
    ['credits', 'starter', 'Plus'],
    ['photo_plan', 'free', 'Plus'],
    ['offline_limit', 'starter', 'Professional'],
  ])('%s on %s suggests %s', async (reason, tier, expectedTierName) => {
    await renderPaywall(reason, createServicesWithStore(tier));
    expect(
      await screen.findByRole('button', { name: `Continue with ${expectedTierName}` }),
    ).toBeOnTheScreen();
  });

  test('describes a tier by what it adds to the one below', async () => {
    await renderPaywall('browse', createServicesWithStore('free'));
    expect(
      await screen.findByText(
        'Everything in Starter, and 20 AI credits a month for renderings and photo imports',
      ),
    ).toBeOnTheScreen();
  });

  test('closes after a purchase', async () => {
    const { getCurrentRoute } = await renderPaywall('plan_limit', createServicesWithStore('free'));
    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Starter' }));
    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  test('offers no purchase when no store is connected', async () => {
    await renderPaywall('plan_limit', createTestServices({ tier: 'free' }));
    expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Continue/ })).toBeNull();
  });

  test('loads the prices again after a failure', async () => {
    const testServices = createServicesWithStore('free');
    testServices.api.failRequests('GET /billing/offers', 'internal_error');
    await renderPaywall('plan_limit', testServices);
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('€4.99')).toBeOnTheScreen();
  });
});

describe('credits', () => {
  test('pack credits are said to wait for a subscription', async () => {
    const testServices = createTestServices();
    testServices.api.billing.status = createBillingStatus('free', {
      credits: { balance: 7, monthly: 0, pack: 7 },
    });
    await renderWithProviders(<SubscriptionCard />, { testServices });
    expect(screen.getByText('Your 7 pack credits will wait until you subscribe')).toBeOnTheScreen();
  });

  test('the history loads earlier entries on request', async () => {
    const testServices = createTestServices();
    testServices.api.billing.creditHistory = Array.from({ length: 21 }, (_, index) => ({
      id: index,
      delta: index + 1,
      reason: 'pack',
      creditType: 'pack',
      createdAt: '2027-01-01T12:00:00Z',
    }));
    await renderWithProviders(<CreditHistoryScreen />, { testServices });
    fireEvent.press(await screen.findByRole('button', { name: 'Show earlier' }));
    expect(await screen.findByText('+21')).toBeOnTheScreen();
  });
});
