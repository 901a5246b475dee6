export { useBillingStatus } from './useBillingStatus';
export { useOpenPaywall } from './useOpenPaywall';
export { usePaywallOffers, type PricedPack, type PricedTier } from './usePaywallOffers';
export { usePurchases, type PurchaseNotice } from './usePurchases';
