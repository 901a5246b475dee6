export { useHasFullCatalog } from './useHasFullCatalog';
export { usePlanProducts, useProduct } from './useProducts';
export { useProductSearch, type ProductSearch } from './useProductSearch';
export { useThumbnailUri } from './useThumbnailUri';
