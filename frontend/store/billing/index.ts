export { useGetCreditHistoryInfiniteQuery, useGetOffersQuery, useGetStoreProductsQuery } from './billingApi';
export {
  billingReducer,
  billingStatusReceived,
  selectBillingStatus,
  selectCapabilities,
} from './billingSlice';
export {
  purchaseCreditPack,
  purchaseProduct,
  refreshBilling,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from './billingThunks';
