import type { components } from './api.generated';

type Schemas = components['schemas'];

export type UserObject = Schemas['UserObject'];
export type ObjectInput = Schemas['ObjectInput'];
export type ObjectKind = Schemas['ObjectKind'];

export interface ObjectRouteParams {
  /** The plan's screen, or `ArView`, that is waiting for a piece. */
  originRouteName?: string;
}
