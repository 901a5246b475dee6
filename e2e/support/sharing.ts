import type { Locator } from '@playwright/test';

import type { ProductPage } from '@/types/catalog';
import type { Plan } from '@/types/plan';
import type { LinkMode, ShareLink } from '@/types/sharing';

import { TestAccount } from './account';
import type { Phone } from './phone';

export interface SharedPlan {
  owner: TestAccount;
  planId: string;
  link: ShareLink;
}

export function createLink(owner: TestAccount, planId: string, mode: LinkMode): Promise<ShareLink> {
  return owner.request('POST', `/plans/${planId}/links`, { mode });
}

/** Alex's plan, with one link. */
export async function createSharedPlan(
  plan: Plan,
  mode: LinkMode,
  name = 'Maple Street',
): Promise<SharedPlan> {
  const owner = await TestAccount.create({ tier: 'starter', displayName: 'Alex' });
  const planId = await owner.createPlan(name, plan);
  return { owner, planId, link: await createLink(owner, planId, mode) };
}

/** Starts the app on the link's path, as a tap on the link does. */
export async function openLink({ page }: Phone, { url }: Pick<ShareLink, 'url'>): Promise<void> {
  await page.goto(new URL(url).pathname);
}

export function getPresence({ page }: Phone): Locator {
  return page.getByTestId('presence').filter({ visible: true });
}

/** A sofa that the free tier lacks. */
export async function findPaidSofa(account: TestAccount): Promise<ProductPage['products'][number]> {
  const { products } = await account.request<ProductPage>('GET', '/catalog/products?query=sofa');
  const sofa = products.find(({ freeTier }) => !freeTier);
  if (!sofa) throw new Error('The first page of sofas has no paid product');
  return sofa;
}
