import { isDeepStrictEqual } from 'node:util';

import { applyChangeSet, EMPTY_PLAN, findPlanViolation, repairPlan } from '@/domain/plan';
import { PLAN_TEMPLATES } from '@/domain/templates';
import { createPlan, selectPlanList, selectPlanRecords } from '@/store/plans';
import { MAX_RETRY_DELAY_MS } from '@/store/sync/retryTimer';
import type { Plan } from '@/types/plan';

import type { SimulatedAccount } from './account';
import { waitUntilIdle } from './network';
import { MAX_CLOCK_SKEW_MS, runRandomStep } from './steps';
import { createWorld, type RunCounts, type World } from './world';

const STEP_COUNT = 120;
const SETTLE_ROUND_COUNT = 2;

export interface RunResult extends RunCounts {
  requestCount: number;
  repairRemovalCount: number;
  /** Empty for a run that passed. */
  violations: string[];
}

/** The first client creates the plan, and the creation itself then meets the faults. */
async function createSharedPlan(world: World): Promise<string> {
  const [creator] = world.clients;
  const content = world.random.pickItem([
    EMPTY_PLAN,
    ...PLAN_TEMPLATES.map((template) => template.createPlan()),
  ]);
  void creator.store.dispatch(createPlan('Simulated', content));
  await waitUntilIdle();
  const [{ id }] = selectPlanList(creator.store.getState(), 'live');
  world.planId = id;
  world.oracle.recordEdit({ before: EMPTY_PLAN, after: content, isSaved: true });
  for (const client of world.clients) client.openPlan(id);
  return id;
}

/** Ends the faults and lets every client send and receive all that is left. */
async function settleClients(world: World): Promise<void> {
  for (const client of world.clients) client.setConnected(true);
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await world.network.drain();
    await world.advanceTime(MAX_RETRY_DELAY_MS);
    await world.network.drain();
    for (const client of world.clients) client.appActivity.setValue(true);
  }
  await world.network.drain();
}

function isSamePlan(a: Plan | undefined, b: Plan): boolean {
  // JSON has no negative zero.
  return isDeepStrictEqual(JSON.parse(JSON.stringify(a ?? null)), b);
}

function findDivergence(world: World, planId: string, serverPlan: Plan): string[] {
  return world.clients.flatMap((client, index) => {
    const records = selectPlanRecords(client.store.getState());
    const checks = {
      'differs from the server': !isSamePlan(client.getReplica(planId)?.plan, serverPlan),
      'has another number of plans than one': records.length !== 1,
      'has unsent operations': records.some((record) => record.pendingOperationCount > 0),
      'has refused operations': records.some((record) => record.refusalReason),
    };
    return Object.entries(checks).flatMap(([message, hasFailed]) =>
      hasFailed ? `Client ${index} ${message}` : [],
    );
  });
}

async function findViolations(world: World, account: SimulatedAccount, planId: string): Promise<string[]> {
  const serverPlan = applyChangeSet(EMPTY_PLAN, await account.getPlanContent(planId));
  const violations = findDivergence(world, planId, serverPlan);
  if ((await account.listPlans()).length !== 1) violations.push('The server has a copy of the plan');
  if (findPlanViolation(serverPlan)) violations.push('The plan is invalid');
  if (repairPlan(serverPlan) !== serverPlan) violations.push('The plan needs repair');
  if (world.network.statuses.some((status) => status === 422 || status >= 500)) {
    violations.push('The server refused a request as invalid, or failed');
  }
  world.oracle.checkFinalPlan(serverPlan);

  for (const client of [...world.clients]) {
    client.setConnected(false);
    await world.restartClient(client);
  }
  const storedViolations = findDivergence(world, planId, serverPlan).map(
    (message) => `${message} after a restart`,
  );
  return [...violations, ...world.oracle.violations, ...storedViolations];
}

export async function runSeed(apiUrl: string, account: SimulatedAccount, seed: number): Promise<RunResult> {
  const devices = await account.prepareDevices();
  const world = createWorld(apiUrl, seed);
  try {
    for (const device of devices) {
      await world.addClient({
        ...device,
        clockSkewMs: world.random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS),
      });
    }
    await world.network.drain();
    const planId = await createSharedPlan(world);
    for (let index = 0; index < STEP_COUNT; index++) await runRandomStep(world, planId);
    await settleClients(world);
    const counts = { ...world.counts, ...world.oracle.counts, requestCount: world.network.statuses.length };
    return { ...counts, violations: await findViolations(world, account, planId) };
  } finally {
    world.dispose();
  }
}
