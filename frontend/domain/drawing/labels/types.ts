import type { Point } from '@/domain/geometry';
import type { LengthTarget } from '@/domain/tools/types';

import type { ShapeColor } from '../shape';

/** A rectangle of constant screen size, centred at `anchor * scale + offsetPx`. */
export interface LabelBox {
  readonly anchor: Point;
  readonly offsetPx: Point;
  /** From -90 (reading upward) up to but excluding 90. */
  readonly angleDeg: number;
  readonly widthPx: number;
  readonly heightPx: number;
  /** The label is shown at this view scale and above. */
  readonly minScale: number;
}

/** A measured span, drawn `distancePx` from the segment in the direction of `normal`. */
export interface DimensionLine {
  readonly start: Point;
  readonly end: Point;
  readonly normal: Point;
  readonly distancePx: number;
}

export interface Dimension extends LabelBox {
  readonly text: string;
  readonly line: DimensionLine;
  readonly variant: 'plain' | 'pill' | 'smallPill';
  /** Of the line, and of plain text. */
  readonly color: ShapeColor;
  /** Behind plain text this is the colour of the ground, which masks every line that crosses the text. */
  readonly backgroundColor: ShapeColor;
  readonly isLocked: boolean;
}

export interface LengthLabel extends Dimension {
  readonly type: 'length';
  readonly key: string;
  readonly target: LengthTarget;
}

/** The gap between an item and a wall. */
export interface ClearanceLabel extends Dimension {
  readonly type: 'clearance';
  readonly key: string;
}

export interface RoomLabel extends LabelBox {
  readonly type: 'room';
  readonly key: string;
  readonly name: string | null;
  readonly areaText: string;
  readonly color: string;
  readonly areaColor: string;
  /** Set for a small room, whose label uses smaller type. */
  readonly isCompact: boolean;
  /** The floor colour, for a plate that keeps the text readable over furniture. `null` in an empty room. */
  readonly plateColor: string | null;
}

export type Label = LengthLabel | ClearanceLabel | RoomLabel;
