import type { Point } from '@/domain/geometry/types';
import type { FloorMaterial, OpeningStyle, WallEnd, WallKind, WallSide } from '@/types/plan';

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
  | { type: 'room'; roomId: string };

/** A length label on the canvas that opens the keypad when tapped. */
export type LengthTarget =
  | { type: 'wallFace'; wallId: string; side: WallSide }
  | { type: 'openingDistance'; openingId: string; end: WallEnd };
