import type { components } from './api.generated';

type Schemas = components['schemas'];

export type LinkMode = Schemas['LinkMode'];
export type ShareLink = Schemas['Link'];
export type SharedPlan = Schemas['SharedPlan'];
export type LiveHello = Schemas['LiveHello'];
export type LiveMessage = Schemas['LiveMessage'];
export type LiveChange = Extract<LiveMessage, { type: 'change' }>;

/** The people in a plan, without this device. */
export type Presence = Omit<Extract<LiveMessage, { type: 'presence' }>, 'type'>;
export type Participant = Presence['participants'][number];
