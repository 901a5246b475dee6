import type { RoomShape } from '@/domain/edits';
import type { Tool } from '@/domain/tools/types';
import type { FloorMaterial, OpeningStyle, OpeningType, RoomKind, WallKind } from '@/types/plan';

export const WALL_KINDS: readonly WallKind[] = ['wall', 'railing', 'divider'];

export const WALL_KIND_LABELS: Record<WallKind, string> = {
  wall: 'Wall',
  railing: 'Railing',
  divider: 'Divider',
};

export const OPENING_TYPE_LABELS: Record<OpeningType, string> = { door: 'Door', window: 'Window' };

export const OPENING_STYLE_LABELS: Record<OpeningStyle, string> = {
  single: 'Single',
  double: 'Double',
  sliding: 'Sliding',
  doorway: 'Doorway',
  fullHeight: 'Full height',
};

/** Also the name of a room that has no label. */
export const ROOM_KIND_LABELS: Record<RoomKind, string> = {
  indoor: 'Room',
  outdoor: 'Outdoor area',
  solid: 'Solid block',
};

export const ROOM_SHAPE_TYPES: readonly RoomShape['type'][] = ['rectangle', 'L', 'U', 'T'];

export const ROOM_SHAPE_LABELS: Record<RoomShape['type'], string> = {
  rectangle: 'Rectangle',
  L: 'L shape',
  U: 'U shape',
  T: 'T shape',
};

export const FLOOR_MATERIAL_LABELS: Record<FloorMaterial, string> = {
  plain: 'Plain',
  planks: 'Planks',
  herringbone: 'Herringbone',
  tiles: 'Tiles',
  carpet: 'Carpet',
  concrete: 'Concrete',
};

export const TRACING_HINT = 'Check the walls against your photo';

export const TOOL_HINTS: Partial<Record<Tool['name'], string>> = {
  select: 'Tap a wall, a floor or a length to change it',
  wall: 'Drag to draw a wall, then type its length',
  room: 'Drag out a room, or type its sizes',
  door: 'Tap a wall to add a door',
  window: 'Tap a wall to add a window',
  paint: 'Tap a side of a wall, or a floor, to paint it',
};
