import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Operation = Schemas['Operation'];
export type PlanChanges = Schemas['PlanChanges'];
export type PlanEditor = PlanChanges['editors'][number];
export type PlanSyncResponse = Schemas['PlanSyncResponse'];
export type SavePlanRequest = Schemas['SavePlanRequest'];
export type VersionConflictResponse = Schemas['VersionConflictResponse'];
