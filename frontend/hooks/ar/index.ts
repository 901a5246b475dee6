export { useArAccess, type ArAccess, type MissingHardware } from './useArAccess';
export { useArStage } from './useArStage';
export { useIsScreenActive } from './useIsScreenActive';
export { useOpenAr } from './useOpenAr';
export { usePieceLists, type PieceLists } from './usePieceLists';
export { usePieceModel } from './usePieceModel';
export { usePlacementGesture } from './usePlacementGesture';
export { useRecordRecentPiece } from './useRecordRecentPiece';
export { useSystemViewer } from './useSystemViewer';
