import type { components } from './api.generated';

type Schemas = components['schemas'];

export type UploadRequest = Schemas['UploadRequest'];
export type UploadTarget = Schemas['UploadTarget'];
export type UploadedImage = Schemas['UploadedImage'];
