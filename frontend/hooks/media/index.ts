export { useMediaFile, type MediaFile } from './useMediaFile';
