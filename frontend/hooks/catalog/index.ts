export { useCatalogQuery, type CatalogQuery } from './useCatalogQuery';
export { useFacets, type FacetsResult } from './useFacets';
export { OwnerCatalogContext, useHasFullCatalog } from './useHasFullCatalog';
export { usePlanProducts } from './useProducts';
export { useProductGuard } from './useProductGuard';
export { useProductSearch, type ProductSearch } from './useProductSearch';
export { useTargetPlans } from './useTargetPlans';
export { useThumbnail } from './useThumbnail';
