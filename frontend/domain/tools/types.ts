import type { Bounds, Point } from '@/domain/geometry/types';
import type { EditLimitReason, EditResult } from '@/domain/plan/types';
import type { ProductIndex } from '@/types/catalog';
import type {
  FloorMaterial,
  Opening,
  OpeningStyle,
  PlacedItem,
  Plan,
  Units,
  Wall,
  WallEnd,
  WallKind,
  WallSide,
} from '@/types/plan';

/** The active tool with its options. */
export type Tool =
  | { name: 'select' }
  | { name: 'wall'; wallKind: WallKind }
  | { name: 'room' }
  | { name: 'door'; style: OpeningStyle }
  | { name: 'window'; style: OpeningStyle }
  /** A `floorMaterial` of `null` keeps the material of a painted floor. */
  | { name: 'paint'; color: string; floorMaterial: FloorMaterial | null }
  | { name: 'measure' };

export type Selection =
  | { type: 'wall'; wallId: string; side: WallSide }
  | { type: 'corner'; point: Point }
  | { type: 'opening'; openingId: string }
  | { type: 'room'; roomId: string }
  | { type: 'item'; itemId: string };

/** A length label on the canvas that opens the keypad when tapped. */
export type LengthTarget =
  | { type: 'wallFace'; wallId: string; side: WallSide }
  | { type: 'openingDistance'; openingId: string; end: WallEnd };

/** What a tool reads when it handles an event. All points are plan points. */
export interface ToolContext {
  plan: Plan;
  products: ProductIndex;
  units: Units;
  tool: Tool;
  selection: Selection | null;
  isReadOnly: boolean;
  /** Screen points per centimetre. Tolerances are divided by it, so they are constant on the screen. */
  scale: number;
  visibleBounds: Bounds;
  findLabelAt(point: Point): LengthTarget | null;
}

export type SnapKind = 'end' | 'corner' | 'midpoint' | 'wall' | 'alignment' | 'square' | 'angle' | 'grid';

/** A horizontal, vertical or wall-parallel line through the corner `source`. */
export interface Guide {
  source: Point;
  direction: Point;
}

export interface Snap {
  point: Point;
  kind: SnapKind;
  /** Equal on consecutive frames while the snap holds the same target. */
  targetKey: string;
  guides: Guide[];
}

/** A length along the face `side` of a wall, with `start` and `end` in the wall's direction. */
export interface LiveDimension {
  start: Point;
  end: Point;
  side: WallSide;
  thicknessCm: number;
  /** Prefers to be drawn on the wall's other side. */
  isBehindWall: boolean;
  /** Written as an opening's sizes are, not as a wall length. */
  isSize?: boolean;
  angleDeg?: number;
}

export interface FloorPatch {
  ring: Point[];
  /** `null` outside every room. */
  color: string | null;
}

/** A dragged item, followed in `items` by those that stand on it. */
export interface ItemPreview {
  items: PlacedItem[];
  isRotating: boolean;
  /** The edges that touch a wall or a neighbour, two points each. */
  snappedEdges: Point[][];
  warningText: string | null;
}

/** Everything that the overlay draws for one frame of a drag. */
export interface DragPreview {
  walls: Wall[];
  openings: Opening[];
  /** The items that go with the moved walls. */
  items: PlacedItem[];
  accentIds: string[];
  /** Entities of the plan that the preview replaces. */
  hiddenIds: string[];
  floorPatches: FloorPatch[];
  /** A ring that is tinted with the accent colour. */
  tintedRing: Point[] | null;
  dimensions: LiveDimension[];
  /** The point that follows the finger. */
  focus: Point;
  hasLoupe: boolean;
  /** A new opening is being dragged and is not over a wall. */
  needsWall: boolean;
  snap: Snap | null;
  limitReason?: EditLimitReason;
  itemPreview?: ItemPreview;
}

/** `end` is `null` between the two taps of a measurement. */
export interface Tape {
  start: Point;
  end: Point | null;
}

export type ToolEffect =
  /** `acceptedEffects` run only if the store accepts the edit. */
  | { type: 'edit'; result: EditResult; acceptedEffects: ToolEffect[] }
  | { type: 'select'; selection: Selection | null }
  | { type: 'ambiguousTap'; candidates: Selection[]; point: Point }
  | { type: 'lengthPress'; target: LengthTarget }
  | { type: 'wallDrawn'; wallId: string; end: Point }
  | { type: 'snapChanged' }
  | { type: 'limitReached' };

/** The result of a finished gesture. An omitted `tape` leaves the tape unchanged. */
export interface GestureOutcome {
  effects: ToolEffect[];
  tape?: Tape;
}

export interface DragPointer {
  point: Point;
  isSnapping: boolean;
}

export interface DragFrame {
  preview: DragPreview;
  /** The tape as it is during this frame. */
  tape?: Tape;
  finish(): GestureOutcome;
}

/**
 * Computes a frame from the current plan and pointer only, so a plan that changes during the drag is
 * safe. Returns `null` when the dragged entity no longer exists.
 */
export type Drag = (context: ToolContext, pointer: DragPointer) => DragFrame | null;

export interface ToolBehavior {
  handleTap(context: ToolContext, point: Point, tape: Tape | null): GestureOutcome;
  /** Returns `null` when a drag from `point` pans the canvas. */
  startDrag(context: ToolContext, point: Point, tape: Tape | null): Drag | null;
}
