export {
  invalidateObjects,
  useDeleteObjectMutation,
  useListObjectsQuery,
  useRenameObjectMutation,
} from './objectsApi';
