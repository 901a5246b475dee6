export { commitDraft } from './commitDraft';
export { canCloseOutline, closeOutline, continueWall, type ContinueWallResult } from './lengths/continueWall';
export {
  getCornerAngles,
  MAX_CORNER_ANGLE_DEG,
  MIN_CORNER_ANGLE_DEG,
  setCornerAngle,
  type CornerAngle,
} from './lengths/cornerAngles';
export {
  getDefaultMovingEnd,
  setWallLength,
  type ConflictResolution,
  type MovingEnd,
} from './lengths/setWallLength';
export * from './openings/openingDistances';
export { getCommonOpeningSizes, OPENING_STYLES, type CommonOpeningSizes } from './openings/openingSizes';
export {
  addOpening,
  draftAddOpening,
  draftMoveOpening,
  draftResizeOpening,
  duplicateOpening,
  type AddOpeningResult,
} from './openings/placeOpening';
export {
  deleteOpening,
  flipOpeningHinge,
  flipOpeningSwing,
  setOpeningStyle,
  updateOpening,
} from './openings/updateOpening';
export * from './rooms/addRoom';
export type { AddRoomResult } from './rooms/commitRoom';
export * from './rooms/deleteRoom';
export * from './rooms/roomShapes';
export * from './rooms/solidBlock';
export { findSolidBlockOfWall } from './rooms/solidBlockFrame';
export { updateRoom } from './rooms/updateRoom';
export * from './surfaces/areaSummary';
export { paintRoomWalls, paintWallSide } from './surfaces/paint';
export { findNearestFace, getFace, getSideColor } from './topology/faces';
export { getLabeledFace, getWholeFace, getWholeFaceJunctions, type WholeFace } from './topology/wholeFaces';
export { createTracedPlan, hasTracedWalls } from './tracing/createTracedPlan';
export { rescalePlan, type RescaleResult } from './tracing/rescalePlan';
export { addWall, draftAddWall, findDrawnWall } from './walls/addWall';
export { deleteWall } from './walls/deleteWalls';
export * from './walls/moveCorner';
export * from './walls/moveWall';
export * from './walls/splitWall';
export { reverseWall, setAllWallsHeight, setWallHeight, setWallKind } from './walls/wallProperties';
export * from './walls/wallThickness';
