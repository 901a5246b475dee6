import { useEffect } from 'react';

import { describeTier, PAYWALL_CONTENT } from '@/domain/billing';
import { refreshBilling, useGetOffersQuery, useGetStoreProductsQuery } from '@/store/billing';
import { useAppDispatch } from '@/store/hooks';
import type { BillingStatus, CreditPackOffer, Tier } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

import { useBillingStatus } from './useBillingStatus';

export interface PricedTier {
  tier: Tier;
  productId: string;
  description: string;
  /** Absent when the store does not sell the product. */
  displayPrice?: string;
  isCurrent: boolean;
}

export interface PricedPack extends CreditPackOffer {
  displayPrice: string;
}

export type PaywallOffers =
  | { state: 'loading' }
  | { state: 'error'; retry: () => void }
  | {
      state: 'ready';
      status: BillingStatus;
      tiers: PricedTier[];
      packs: PricedPack[];
      /** The cheapest tier that does what the user tried to do. */
      suggestedTier: Tier;
      isStoreAvailable: boolean;
    };

/** Joins the server's offers with the store's prices. */
export function usePaywallOffers(reason: PaywallReason): PaywallOffers {
  const dispatch = useAppDispatch();
  const status = useBillingStatus();
  const offersQuery = useGetOffersQuery();
  const productsQuery = useGetStoreProductsQuery();

  useEffect(() => {
    void dispatch(refreshBilling());
  }, [dispatch]);

  const offers = offersQuery.data;
  const products = productsQuery.data;
  if (!offers || !products || !status) {
    const hasFailed = [offersQuery, productsQuery].some((query) => query.isError && !query.isFetching);
    if (!hasFailed) return { state: 'loading' };
    return {
      state: 'error',
      retry() {
        void dispatch(refreshBilling());
        void offersQuery.refetch();
        void productsQuery.refetch();
      },
    };
  }

  const prices = new Map(products.map((product) => [product.productId, product.displayPrice]));
  const paidOffers = offers.tiers.flatMap(({ productId, ...offer }) =>
    productId ? [{ ...offer, productId }] : [],
  );
  const suggestedOffer = paidOffers.find((offer) =>
    PAYWALL_CONTENT[reason].isSolvedBy(offer.capabilities, status.capabilities),
  );

  return {
    state: 'ready',
    status,
    tiers: paidOffers.map(({ tier, productId, capabilities }, index) => ({
      tier,
      productId,
      description: describeTier(capabilities, paidOffers[index - 1]),
      displayPrice: prices.get(productId),
      isCurrent: tier === status.tier,
    })),
    packs: offers.creditPacks.flatMap((pack) => {
      const displayPrice = prices.get(pack.productId);
      return displayPrice ? [{ ...pack, displayPrice }] : [];
    }),
    suggestedTier: suggestedOffer?.tier ?? status.tier,
    isStoreAvailable: products.length > 0,
  };
}
