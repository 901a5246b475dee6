import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { NewPlanScreen } from './NewPlanScreen';
import { PlansScreen } from './PlansScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

function renderWithPlans(element, tier, plans) {
  const testServices = createTestServices({ tier });
  for (const plan of plans) testServices.api.addPlan(testServices.user.id, plan);
  return renderWithProviders(element, { testServices });
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.useRealTimers());

describe('My Plans', () => {
  test('the empty state leads to a new plan', async () => {
    const { getCurrentRoute } = await renderWithPlans(<PlansScreen />, 'free', []);
    await pressButton('Draw your first room');
    expect(getCurrentRoute().name).toBe('NewPlan');
  });

  test('duplicating at the plan limit opens the Paywall', async () => {
    const { getCurrentRoute } = await renderWithPlans(<PlansScreen />, 'free', [{ name: 'Flat' }]);
    await pressButton('Options for Flat');
    await pressButton('Duplicate');
    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'plan_limit' } });
  });

  test('a read-only card gives the reason', async () => {
    await renderWithPlans(<PlansScreen />, 'free', [{ name: 'Flat', readOnly: true }]);
    expect(await screen.findByText('Read-only: over your plan limit')).toBeOnTheScreen();
  });

  test.each([
    ['free', 1],
    ['starter', 0],
  ])('%s shows %d ads', async (tier, expectedCount) => {
    await renderWithPlans(<PlansScreen />, tier, []);
    expect(screen.queryAllByTestId('ad-banner')).toHaveLength(expectedCount);
  });

  test('a blank name is refused beside the field', async () => {
    await renderWithPlans(<PlansScreen />, 'free', [{ name: 'Flat' }]);
    await pressButton('Options for Flat');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Plan name'), '   ');
    await pressButton('Save');
    expect(screen.getByText('Give the plan a name.')).toBeOnTheScreen();
  });

  test('undo is offered for 10 seconds after a deletion', async () => {
    await renderWithPlans(<PlansScreen />, 'free', [{ name: 'Flat' }]);
    await pressButton('Options for Flat');
    await pressButton('Delete');
    jest.useFakeTimers();
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Undo' });

    await act(() => jest.advanceTimersByTimeAsync(9_500));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(600));
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('a new plan from a template takes an unused name', async () => {
  const navigation = { goBack: jest.fn(), replace: jest.fn() };
  const { api } = await renderWithPlans(<NewPlanScreen navigation={navigation} />, 'starter', [
    { name: 'Studio' },
  ]);
  await pressButton(/^Studio,/);
  await waitFor(() => expect(navigation.replace).toHaveBeenCalled());
  expect(api.getPlan(navigation.replace.mock.calls[0][1].planId).name).toBe('Studio 2');
});

test('restoring at the plan limit opens the Paywall', async () => {
  const deletedPlan = { name: 'Flat', deletedAt: new Date().toISOString() };
  const { api, getCurrentRoute } = await renderWithPlans(<RecentlyDeletedScreen />, 'free', [deletedPlan]);
  api.failRequests('POST /plans/{plan_id}/restore', 'plan_limit_reached');
  await pressButton('Restore Flat');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
});
