export { useGetFacetsQuery, useGetProductsInfiniteQuery } from './catalogApi';
export { productsSeen } from './catalogSlice';
export { cacheThumbnail, discardModelBytes, loadModelBytes, loadProducts } from './catalogThunks';
export { selectCachedFileUri, selectCachedProducts, selectProductEntry } from './selectors';
