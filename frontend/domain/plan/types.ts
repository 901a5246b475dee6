import type { Bounds, Point } from '@/domain/geometry/types';
import type { ChangeSet, Plan, WallEnd, WallSide } from '@/types/plan';

/** Why an edit was refused or stopped short. The editor maps each reason to a sentence for the user. */
export type EditLimitReason =
  | 'wall_too_short'
  | 'wall_too_long'
  | 'walls_cannot_join'
  | 'wall_would_tilt'
  | 'outside_plan_bounds'
  | 'too_many_walls'
  | 'too_many_openings'
  | 'too_many_rooms'
  | 'too_many_items'
  | 'opening_blocks_edit'
  | 'opening_does_not_fit'
  | 'opening_overlaps'
  | 'rooms_overlap'
  | 'locked_length_conflict';

/** An edit before repair. It is cheap enough to compute on every frame of a drag. */
export interface EditDraft {
  changes: ChangeSet;
  /** Set when the draft stops short of the requested position or size. */
  limitReason?: EditLimitReason;
}

export interface AppliedEdit {
  status: 'applied';
  /** The repaired plan. */
  plan: Plan;
  /** The difference between the input plan and `plan`. Empty when the edit changed nothing. */
  changes: ChangeSet;
  /** Ids of upserted entities that only repair changed. Their `updatedAt` is not bumped. */
  automaticIds: string[];
  limitReason?: EditLimitReason;
}

export interface RefusedEdit {
  status: 'refused';
  reason: EditLimitReason;
}

export type EditResult = AppliedEdit | RefusedEdit;

export interface WallSideReference {
  wallId: string;
  side: WallSide;
}

/** One side of one wall, from corner to corner. `start` is at the wall's (x1, y1) end. */
export interface WallFace extends WallSideReference {
  start: Point;
  end: Point;
  clearLengthCm: number;
  /** The room that this side looks into, or `null` outside every room. */
  roomId: string | null;
}

export interface WallGeometry {
  /** The mitred body. Outlines of joined walls tile the junction with no gap. Empty for a divider. */
  outline: Point[];
  left: WallFace;
  right: WallFace;
}

export interface RoomGeometry {
  /** The floor inside the wall faces: the outer ring first, then one ring per hole. */
  floorRings: Point[][];
  floorAreaCm2: number;
  perimeterCm: number;
  /** The wall sides that look into the room, in ring order. */
  sides: WallSideReference[];
}

export interface Junction extends Point {
  wallEnds: { wallId: string; end: WallEnd }[];
}

/** Everything derived from a repaired plan. `rooms` holds the enclosed rooms only. */
export interface PlanGeometry {
  walls: ReadonlyMap<string, WallGeometry>;
  rooms: ReadonlyMap<string, RoomGeometry>;
  junctions: readonly Junction[];
  /** The bounds of all wall outlines, or `null` for a plan with no wall. */
  bounds: Bounds | null;
}
