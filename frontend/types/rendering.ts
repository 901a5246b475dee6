import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Answer = Schemas['Answer'];
export type GalleryEntry = Schemas['GalleryEntry'];
export type GalleryPlan = Schemas['GalleryPlan'];
export type ImageSize = Schemas['ImageSize'];
export type InteriorStyle = Schemas['InteriorStyle'];
export type PictureView = Schemas['PictureView'];
export type PlanColors = Schemas['PlanColors'];
export type Rendering = Schemas['Rendering'];
export type RenderThread = Schemas['RenderThread'];
export type StyleCard = Schemas['StyleCard'];
