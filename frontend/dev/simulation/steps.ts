import { applyRandomEdit, randomEditArbitrary } from '@/domain/edits/testing/randomEdits';
import { applyEdit, revertLastStep } from '@/store/plans';
import { loadPlan } from '@/store/sync';

import type { Client } from './client';
import { waitUntilIdle, type Delivery } from './network';
import type { World } from './world';

export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

const DELIVERY_WEIGHTS: Record<Delivery, number> = {
  complete: 14,
  delayResponse: 2,
  dropRequest: 1,
  loseResponse: 2,
  timeOut: 1,
};

type Step = (world: World, client: Client, planId: string) => unknown;

async function makeEdit(
  world: World,
  client: Client,
  planId: string,
  kind: 'edit' | 'undo' | 'redo',
): Promise<void> {
  const before = client.getReplica(planId)?.plan;
  if (!before) return;
  const result =
    kind === 'edit' ? applyRandomEdit(before, world.random.sampleValue(randomEditArbitrary)) : null;
  world.isEditing = true;
  if (kind !== 'edit') client.store.dispatch(revertLastStep(planId, kind));
  else if (result?.status === 'applied') client.store.dispatch(applyEdit(planId, result));
  world.isEditing = false;

  const after = client.getReplica(planId)?.plan;
  await waitUntilIdle();
  if (!after || after === before) return;
  world.counts.editCount += 1;
  world.oracle.recordEdit({
    before,
    after,
    isSaved: !client.store.getState().sync.unsavedPlanIds.includes(planId),
  });
}

async function deliverRequest(world: World, senderId?: number): Promise<void> {
  const exchanges = world.network.exchanges.filter(
    (exchange) => (senderId ?? exchange.senderId) === exchange.senderId,
  );
  if (exchanges.length === 0) return;
  const delivery = world.random.pickWeighted(DELIVERY_WEIGHTS);
  if (delivery !== 'complete' && delivery !== 'delayResponse') world.counts.faultCount += 1;
  await world.network.deliver(world.random.pickItem(exchanges), delivery);
}

/** Storage stops at a random write, during an edit or while a response is stored, and the app is killed. */
async function crashWhileWriting(world: World, client: Client, planId: string): Promise<void> {
  client.storage.failWritesAfter(world.random.getInteger(0, 3));
  await makeEdit(world, client, planId, 'edit');
  for (let count = 0; count < 3; count++) await deliverRequest(world, client.id);
  // A request can outlive its sender, but not for so long that it overtakes the first one of the next launch.
  for (const exchange of world.network.exchanges.filter(({ senderId }) => senderId === client.id)) {
    await world.network.deliver(exchange, world.random.pickItem(['dropRequest', 'loseResponse'] as const));
  }
  await world.restartClient(client);
}

const STEPS = {
  edit: (world, client, planId) => makeEdit(world, client, planId, 'edit'),
  undo: (world, client, planId) => makeEdit(world, client, planId, 'undo'),
  redo: (world, client, planId) => makeEdit(world, client, planId, 'redo'),
  async deliverRequests(world) {
    for (let count = world.random.getInteger(1, 5); count > 0; count--) await deliverRequest(world);
  },
  toggleConnection: (world, client) =>
    client.setConnected(!client.device.isConnected || world.random.getFraction() < 0.5),
  restart: (world, client) => world.restartClient(client),
  crashWhileWriting,
  returnToForeground: (_world, client) => client.appActivity.setValue(true),
  reopenPlan: (_world, client, planId) => void client.store.dispatch(loadPlan(planId, 'always')),
  changeClock(world, client) {
    client.device.clockSkewMs = world.random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
  },
} satisfies Record<string, Step>;

const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  edit: 36,
  undo: 7,
  redo: 3,
  deliverRequests: 40,
  toggleConnection: 5,
  restart: 2,
  crashWhileWriting: 2,
  returnToForeground: 1,
  reopenPlan: 2,
  changeClock: 2,
};

export async function runRandomStep(world: World, planId: string): Promise<void> {
  const step: Step = STEPS[world.random.pickWeighted(STEP_WEIGHTS)];
  await step(world, world.random.pickItem(world.clients), planId);
  await world.advanceTime(world.random.getInteger(0, 1500));
}
