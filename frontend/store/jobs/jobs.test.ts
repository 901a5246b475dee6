import { createBillingStatus, createJob } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';

import { selectBillingStatus } from '../billing';
import { endSession } from '../session';
import { JOB_POLL_INTERVAL_MS } from './jobListeners';
import { selectJob, selectOutstandingJobs } from './jobsSlice';
import { acknowledgeJob, refreshJobs, startJob } from './jobThunks';

const REQUEST = { kind: 'photo_plan', input: {} } as never;

async function setUp() {
  const testServices = createTestServices({ tier: 'plus' });
  const store = await createTestStore(testServices);
  jest.useFakeTimers();
  const { api } = testServices;
  return {
    api,
    store,
    updateJob: (fields) => api.jobs.byId.set('job', createJob({ id: 'job', kind: 'photo_plan', ...fields })),
    setBalance: (balance) =>
      (api.billing.status = createBillingStatus('plus', { credits: { balance, monthly: balance, pack: 0 } })),
    countPolls: () => api.requests.filter(({ route }) => route === 'GET /ai/jobs/{job_id}').length,
  };
}

const waitForPolls = (count: number) => jest.advanceTimersByTimeAsync(count * JOB_POLL_INTERVAL_MS);

afterEach(() => jest.useRealTimers());

test('a job is polled at each interval until it finishes', async () => {
  const { store, updateJob, countPolls } = await setUp();
  await store.dispatch(startJob('job', REQUEST));
  await waitForPolls(2);
  updateJob({ status: 'done' });
  await waitForPolls(5);
  expect(countPolls()).toBe(3);
});

test('polling outlasts a failed request', async () => {
  const { api, store, updateJob } = await setUp();
  await store.dispatch(startJob('job', REQUEST));
  updateJob({ status: 'done' });
  api.failRequests('GET /ai/jobs/{job_id}', 'network_error');
  await waitForPolls(2);
  expect(selectJob(store.getState(), 'job')?.status).toBe('done');
});

test('a job of an earlier launch is polled', async () => {
  const { store, updateJob } = await setUp();
  updateJob({ status: 'processing' });
  await store.dispatch(refreshJobs());
  updateJob({ status: 'done' });
  await waitForPolls(1);
  expect(selectOutstandingJobs(store.getState(), 'photo_plan')).toMatchObject([{ status: 'done' }]);
});

test('a start whose response was lost finds its job', async () => {
  const { api, store } = await setUp();
  api.failRequests('POST /ai/jobs', 'lost_response');
  expect(await store.dispatch(startJob('job', REQUEST))).toMatchObject({ id: 'job' });
});

test('the balance follows the charge and then the refund', async () => {
  const { store, updateJob, setBalance } = await setUp();
  const getBalance = () => selectBillingStatus(store.getState())?.credits.balance;
  setBalance(19);
  await store.dispatch(startJob('job', REQUEST));
  await waitForPolls(1);
  expect(getBalance()).toBe(19);
  setBalance(20);
  updateJob({ status: 'failed' });
  await waitForPolls(1);
  expect(getBalance()).toBe(20);
});

test('an acknowledged job stays unlisted when the server did not hear of it', async () => {
  const { api, store, updateJob } = await setUp();
  updateJob({ status: 'failed' });
  api.failRequests('POST /ai/jobs/{job_id}/acknowledge', 'network_error');
  await store.dispatch(acknowledgeJob('job'));
  await store.dispatch(refreshJobs());
  expect(selectOutstandingJobs(store.getState(), 'photo_plan')).toEqual([]);
});

test('a job that another device acknowledged is no longer listed', async () => {
  const { api, store, updateJob } = await setUp();
  updateJob({ status: 'failed' });
  await store.dispatch(refreshJobs());
  api.jobs.acknowledgedIds.add('job');
  await store.dispatch(refreshJobs());
  expect(selectOutstandingJobs(store.getState(), 'photo_plan')).toEqual([]);
});

test('signing out forgets the jobs', async () => {
  const { store } = await setUp();
  await store.dispatch(startJob('job', REQUEST));
  await store.dispatch(endSession('signed_out'));
  expect(selectJob(store.getState(), 'job')).toBeUndefined();
});
