import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Tier = Schemas['Tier'];
export type Capabilities = Schemas['Capabilities'];
export type BillingStatus = Schemas['BillingStatus'];
export type BillingOffers = Schemas['BillingOffers'];
export type TierOffer = Schemas['TierOffer'];
export type CreditPackOffer = Schemas['CreditPackOffer'];
export type CreditHistoryPage = Schemas['CreditHistoryPage'];
export type CreditHistoryEntry = Schemas['CreditHistoryEntry'];
