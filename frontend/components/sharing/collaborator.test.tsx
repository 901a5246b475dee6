import { act, screen } from '@testing-library/react-native';

import { createProduct } from '@/dev/inMemoryApi';
import { getCanvasProps, pressControls, pressKeys } from '@/dev/testing/renderEditor';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createSharedPlanServices } from '@/dev/testing/sharingFixtures';
import { createWall, getWallLength } from '@/domain/plan';
import { createEdit, createRoomPlan, createWallEdit, RED } from '@/domain/sync/testing/fixtures';
import { useProductGuard } from '@/hooks/catalog';
import { Button } from '@/components/ui';
import { EditorScreen } from '@/screens/EditorScreen';
import { PlansScreen } from '@/screens/PlansScreen';

import { PlanCatalogProvider } from './PlanCatalogProvider';

async function renderSharedEditor() {
  const testServices = createSharedPlanServices();
  const route = { name: 'Editor', params: { planId: testServices.planId } } as const;
  return { ...testServices, ...(await renderWithProviders(<EditorScreen />, { testServices, route })) };
}

it('opens 3D on the free tier', async () => {
  const { getCurrentRoute } = await renderSharedEditor();
  await pressControls('3D');
  expect(getCurrentRoute()?.name).toBe('Scene');
});

it('keeps the keypad and its digits when someone else splits the wall', async () => {
  const { api, planId } = await renderSharedEditor();
  act(() => getCanvasProps().onLengthPress({ type: 'wallFace', wallId: 'left', side: 'right' }));
  await pressKeys('2', '5');
  const partition = createWall({ id: 'partition', x1: 0, y1: 200, x2: 600, y2: 200 });
  await act(async () => api.editPlan(planId, createEdit(createRoomPlan(), { walls: [partition] }).changes));
  await pressKeys('0', 'submit');
  const { walls } = api.getPlan(planId).content;
  expect(getWallLength(walls.left)).toBe(260);
  expect(walls.partition).toBeDefined();
});

it('offers a copy of unsent edits when the link is revoked', async () => {
  const { api, token, setConnected } = await renderSharedEditor();
  await act(async () => setConnected(false));
  await act(
    async () =>
      void getCanvasProps().onEdit(createWallEdit(getCanvasProps().plan, 'top', { colorLeft: RED })),
  );
  api.revokeLink(token);
  await act(async () => setConnected(true));
  expect(await screen.findByText('This link is no longer active')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save as a copy' })).toBeOnTheScreen();
});

it('explains a product that the owner’s tier lacks, with no Paywall', async () => {
  function PlaceButton() {
    const runIfUnlocked = useProductGuard();
    return (
      <Button label="Place" onPress={() => runIfUnlocked(createProduct({ freeTier: false }), jest.fn())} />
    );
  }
  const testServices = createSharedPlanServices({ tier: 'plus' });
  const { api, planId } = testServices;
  api.updateSummary(planId, { sharedBy: { displayName: 'Sam', hasFullCatalog: false } });
  await renderWithProviders(
    <PlanCatalogProvider planId={planId}>
      <PlaceButton />
    </PlanCatalogProvider>,
    { testServices },
  );
  await pressControls('Place');
  expect(screen.getByText(/their tier doesn’t include that piece/)).toBeOnTheScreen();
});

it('lists the plan under "Shared with me" until the user leaves it', async () => {
  await renderWithProviders(<PlansScreen />, { testServices: createSharedPlanServices() });
  expect(screen.getByText('Shared with me')).toBeOnTheScreen();
  await pressControls('Options for Maple Street', 'Leave', 'Leave');
  expect(await screen.findByText('Draw your first room')).toBeOnTheScreen();
});
