export { useCameraPicker, type CameraPicker } from './useCameraPicker';
export { useGallery } from './useGallery';
export { useOpenStudio } from './useOpenStudio';
export { usePictureExport, usePicturePath } from './usePictureExport';
export { useRenderRequest, type RenderRefusal } from './useRenderRequest';
export { useRenderThread } from './useRenderThread';
export { useZoom } from './useZoom';
