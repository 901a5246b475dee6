export { useObjectPicker } from './useObjectPicker';
export { useObjects } from './useObjects';
export { useTurntable } from './useTurntable';
