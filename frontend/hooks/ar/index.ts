export { useArAccess, type ArAccess, type MissingHardware } from './useArAccess';
export { useArStage } from './useArStage';
export { useIsScreenActive } from './useIsScreenActive';
export { useOpenAr } from './useOpenAr';
export { usePieceLists, type PieceLists } from './usePieceLists';
export { usePlacementGesture } from './usePlacementGesture';
export { useSystemViewer } from './useSystemViewer';
export { usePieceModel } from './usePieceModel';
