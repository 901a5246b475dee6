import type { components } from './api.generated';

type Schemas = components['schemas'];

export type User = Schemas['User'];
export type TokenPair = Schemas['TokenPair'];
export type SessionResponse = Schemas['SessionResponse'];
export type SocialProvider = Schemas['SocialProviderName'];
export type SocialProviderList = Schemas['SocialProviderList'];
