import type { BillingOffers, BillingStatus, Capabilities, Tier } from '@/types/billing';

const FREE: Capabilities = {
  planLimit: 1,
  offlineOperationLimit: 50,
  hasOfflineAccess: false,
  hasFullCatalog: false,
  canUse3d: false,
  canUseAr: false,
  canShare: false,
  canExport: false,
  canBuyCreditPacks: false,
  monthlyCredits: 0,
  hasExportFooter: true,
  showsAds: true,
};

const STARTER: Capabilities = {
  ...FREE,
  planLimit: 25,
  hasFullCatalog: true,
  canUse3d: true,
  canUseAr: true,
  canShare: true,
  canExport: true,
  canBuyCreditPacks: true,
  showsAds: false,
};

/** Sample response bodies. The in-memory API returns them and enforces none of them. */
export const BILLING_OFFERS: BillingOffers = {
  tiers: [
    { tier: 'free', productId: null, capabilities: FREE },
    { tier: 'starter', productId: 'roomwright.starter.monthly', capabilities: STARTER },
    { tier: 'plus', productId: 'roomwright.plus.monthly', capabilities: { ...STARTER, monthlyCredits: 20 } },
    {
      tier: 'professional',
      productId: 'roomwright.professional.monthly',
      capabilities: {
        ...STARTER,
        planLimit: null,
        offlineOperationLimit: null,
        hasOfflineAccess: true,
        monthlyCredits: 200,
        hasExportFooter: false,
      },
    },
  ],
  creditPacks: [10, 50, 200].map((creditCount) => ({
    productId: `roomwright.credits.${creditCount}`,
    creditCount,
  })),
};

export function createBillingStatus(tier: Tier, fields: Partial<BillingStatus> = {}): BillingStatus {
  const capabilities = BILLING_OFFERS.tiers.find((offer) => offer.tier === tier)?.capabilities ?? FREE;
  const isPaid = tier !== 'free';
  return {
    tier,
    periodEnd: isPaid ? '2030-06-15T12:00:00Z' : null,
    willRenew: isPaid,
    source: isPaid ? 'app_store' : null,
    capabilities,
    credits: { balance: capabilities.monthlyCredits, monthly: capabilities.monthlyCredits, pack: 0 },
    ...fields,
  };
}
