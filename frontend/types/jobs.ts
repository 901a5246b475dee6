import type { components, paths } from './api.generated';

type Schemas = components['schemas'];
type OmitId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;

export type Job = Schemas['Job'];
export type JobKind = Schemas['JobKind'];
export type JobErrorCode = Schemas['JobErrorCode'];
/** The body of `POST /ai/jobs` without the id, which the job client chooses. */
export type JobRequest = OmitId<paths['/ai/jobs']['post']['requestBody']['content']['application/json']>;

export type PhotoPlanResult = Schemas['PhotoPlanResult'];
export type TracedOpening = Schemas['TracedOpening'];
export type TracingImage = Schemas['TracingImage'];
