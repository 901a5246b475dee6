import { mock } from 'node:test';

import { launchClient, type Client, type Device } from './client';
import { createNetwork, waitUntilIdle, type Network } from './network';
import { createOracle, type Oracle } from './oracle';
import { createRandom, type Random } from './random';

const START_TIME_MS = Date.UTC(2030, 0, 1);

export interface RunCounts {
  editCount: number;
  mergeCount: number;
  restartCount: number;
  faultCount: number;
}

/** The clients, network, clock and oracle of one run. */
export interface World {
  clients: Client[];
  network: Network;
  oracle: Oracle;
  random: Random;
  counts: RunCounts;
  /** `null` until the first client has created the plan. */
  planId: string | null;
  /** Set while an edit is dispatched, so that it is not mistaken for a response from the server. */
  isEditing: boolean;
  addClient(device: Device): Promise<Client>;
  restartClient(client: Client): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  /** Kills the clients and restores the real timers and `Math.random`. */
  dispose(): void;
}

export function createWorld(apiUrl: string, seed: number): World {
  const random = createRandom(seed);
  // Entity ids and the backoff's jitter come from `Math.random`.
  const realRandom = Math.random;
  Math.random = random.getFraction;
  mock.timers.enable({ apis: ['setTimeout'] });
  let timeMs = START_TIME_MS;
  let launchCount = 0;
  const getTrueTimeMs = (): number => timeMs;

  function observeSync(client: Client): void {
    let previous = world.planId === null ? undefined : client.getReplica(world.planId);
    client.store.subscribe(() => {
      const replica = world.planId === null ? undefined : client.getReplica(world.planId);
      if (previous && replica && replica.plan !== previous.plan && !world.isEditing) {
        world.oracle.checkSyncStep(previous, replica);
        if (replica.queue.length > 0) world.counts.mergeCount += 1;
      }
      previous = replica;
    });
  }

  async function launch(device: Device): Promise<Client> {
    const id = ++launchCount;
    const client = await launchClient(device, {
      id,
      apiUrl,
      adapter: world.network.createAdapter(id),
      getTrueTimeMs,
    });
    observeSync(client);
    if (world.planId !== null) client.openPlan(world.planId);
    await waitUntilIdle();
    return client;
  }

  const world: World = {
    clients: [],
    network: createNetwork(getTrueTimeMs),
    oracle: createOracle(),
    random,
    counts: { editCount: 0, mergeCount: 0, restartCount: 0, faultCount: 0 },
    planId: null,
    isEditing: false,
    async addClient(device) {
      const client = await launch(device);
      world.clients.push(client);
      return client;
    },
    async restartClient(client) {
      world.counts.restartCount += 1;
      world.clients[world.clients.indexOf(client)] = await launch(client.kill());
    },
    async advanceTime(durationMs) {
      timeMs += durationMs;
      mock.timers.tick(durationMs);
      await waitUntilIdle();
    },
    dispose() {
      for (const client of world.clients) client.kill();
      mock.timers.reset();
      Math.random = realRandom;
    },
  };
  return world;
}
