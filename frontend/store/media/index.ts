export { deleteMediaFile, getMediaPath, mediaApi, useGetMediaFileQuery } from './mediaApi';
export { uploadMedia, uploadPhoto, type MediaUpload } from './uploadMedia';
