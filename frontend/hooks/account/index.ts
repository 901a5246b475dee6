export { useApiForm } from './useApiForm';
export { useCloseScreen } from './useCloseScreen';
export { useHasSlowRequest } from './useHasSlowRequest';
export { useSocialSignIn } from './useSocialSignIn';
export { useUnits } from './useUnits';
export { useUser } from './useUser';
