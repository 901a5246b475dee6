import { createBillingStatus } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { createFinishedImport, PHOTO_PLAN_RESULT } from '@/dev/testing/photoFixtures';

import { refreshBilling } from '../billing';
import { refreshJobs } from '../jobs';
import { claimPlanImport, selectCanImportPlan, selectPlanImports } from './planImports';

const JOB_ID = 'job';

async function setUp() {
  const testServices = createTestServices({ tier: 'plus' });
  testServices.api.jobs.byId.set(JOB_ID, createFinishedImport(JOB_ID));
  const store = await createTestStore(testServices);
  await store.dispatch(refreshJobs());
  return { ...testServices, store, claim: () => store.dispatch(claimPlanImport(JOB_ID, PHOTO_PLAN_RESULT)) };
}

test('two claims at once create one plan, with the job’s id', async () => {
  const { api, claim } = await setUp();
  await Promise.all([claim(), claim()]);
  expect(api.getSummaries()).toMatchObject([{ id: JOB_ID, version: 1 }]);
});

test('a claimed result leaves the list of imports', async () => {
  const { store, claim } = await setUp();
  await claim();
  expect(selectPlanImports(store.getState())).toEqual([]);
});

test('a plan that another device claimed is not written again', async () => {
  const { api, user, claim } = await setUp();
  api.addPlan(user.id, { id: JOB_ID });
  expect(await claim()).toEqual({ status: 'done', planId: JOB_ID });
  expect(api.getPlan(JOB_ID).content.walls).toEqual({});
});

test('a result that the server refused at the plan limit stays claimable', async () => {
  const { api, store, claim } = await setUp();
  api.failRequests('PUT /plans/{plan_id}', 'plan_limit_reached');
  expect(await claim()).toEqual({ status: 'plan_limit' });
  expect(selectPlanImports(store.getState())).toHaveLength(1);
  expect(await claim()).toEqual({ status: 'done', planId: JOB_ID });
});

test('an unclaimed result counts against the plan limit', async () => {
  const { api, store } = await setUp();
  api.billing.status = createBillingStatus('free');
  await store.dispatch(refreshBilling());
  expect(selectCanImportPlan(store.getState())).toBe(false);
});
