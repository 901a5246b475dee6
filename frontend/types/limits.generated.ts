// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.
export const LIMITS = {
  "minWallLengthCm": 10,
  "maxWallLengthCm": 5000,
  "minWallThicknessCm": 5,
  "maxWallThicknessCm": 60,
  "minWallHeightCm": 10,
  "maxWallHeightCm": 1000,
  "minOpeningSizeCm": 10,
  "maxCoordinateCm": 100000,
  "geometryToleranceCm": 0.01,
  "maxWallCount": 2000,
  "maxOpeningCount": 2000,
  "maxRoomCount": 4000,
  "maxPlanNameLength": 60,
  "maxRoomLabelLength": 60,
  "minPasswordLength": 8,
  "maxPasswordLength": 128,
  "maxDisplayNameLength": 60,
  "maxOperationsPerRequest": 100,
  "maxBodyBytes": 4194304,
  "deletedPlanRetentionDays": 30
} as const;
