export { useModelCache } from './useModelCache';
export { useProductModel, type ProductModelState } from './useProductModel';
