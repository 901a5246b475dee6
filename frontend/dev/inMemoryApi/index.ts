import type { BillingOffers, BillingStatus, CreditHistoryEntry } from '@/types/billing';

import { createInMemoryAccounts, type InMemoryAccounts } from './accounts';
import { BILLING_OFFERS, createBillingStatus } from './billingFixtures';
import { createInMemoryCatalog, type InMemoryCatalog } from './catalog';
import { createInMemoryJobs, type InMemoryJobs } from './jobs';
import { createInMemoryPlans, type InMemoryPlans } from './plans';
import { createInMemoryTransport, type InMemoryTransport } from './transport';

export { TEST_PASSWORD } from './accounts';
export { createBillingStatus } from './billingFixtures';
export { createProduct } from './catalog';
export { createJob } from './jobs';
export { RouteError, type Route } from './routing';

const CREDIT_HISTORY_PAGE_SIZE = 20;

/** What the billing routes return. A test assigns to it. */
interface BillingData {
  status: BillingStatus;
  /** Becomes `status` when a receipt is posted. */
  statusAfterPurchase: BillingStatus | null;
  offers: BillingOffers;
  creditHistory: CreditHistoryEntry[];
}

export interface InMemoryApi
  extends InMemoryTransport, Omit<InMemoryAccounts, 'handlers'>, Omit<InMemoryPlans, 'handlers'> {
  billing: BillingData;
  catalog: InMemoryCatalog;
  jobs: InMemoryJobs;
}

/** The API's routes over data in memory. It has no tier or credit logic: tests script those refusals. */
export function createInMemoryApi(): InMemoryApi {
  const { handlers: accountHandlers, ...accounts } = createInMemoryAccounts();
  const { handlers: planHandlers, ...plans } = createInMemoryPlans(accounts.requireUser);
  const { handlers: catalogHandlers, catalog } = createInMemoryCatalog();
  const { handlers: jobHandlers, jobs } = createInMemoryJobs();
  const billing: BillingData = {
    status: createBillingStatus('free'),
    statusAfterPurchase: null,
    offers: BILLING_OFFERS,
    creditHistory: [],
  };

  const transport = createInMemoryTransport({
    ...accountHandlers,
    ...planHandlers,
    ...catalogHandlers,
    ...jobHandlers,
    'GET /billing/status': () => billing.status,
    'GET /billing/offers': () => billing.offers,
    'POST /billing/purchases': () => (billing.status = billing.statusAfterPurchase ?? billing.status),
    'GET /billing/credits': ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + CREDIT_HISTORY_PAGE_SIZE;
      return {
        entries: billing.creditHistory.slice(start, end),
        nextCursor: end < billing.creditHistory.length ? end : null,
      };
    },
  });
  return { ...transport, ...accounts, ...plans, billing, catalog, jobs };
}
