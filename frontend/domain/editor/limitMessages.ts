import type { EditLimitReason } from '@/domain/plan';
import { formatSize } from '@/domain/units';
import { LIMITS } from '@/types/limits.generated';
import type { Units } from '@/types/plan';

function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

/** The sentence that tells the user why an edit was refused or stopped short. */
export function getLimitMessage(reason: EditLimitReason, units: Units): string {
  switch (reason) {
    case 'wall_too_short':
      return `That would leave a wall shorter than ${formatSize(LIMITS.minWallLengthCm, units)}.`;
    case 'wall_too_long':
      return `A wall can be up to ${formatSize(LIMITS.maxWallLengthCm, units)} long.`;
    case 'walls_cannot_join':
      return 'Those walls are too short and thick to join there. Move them apart or make them thinner.';
    case 'wall_would_tilt':
      return 'Another corner is too close, so a wall would go out of square.';
    case 'outside_plan_bounds':
      return 'That is past the edge of the drawing area.';
    case 'too_many_walls':
      return `A plan can have up to ${formatCount(LIMITS.maxWallCount)} walls.`;
    case 'too_many_openings':
      return `A plan can have up to ${formatCount(LIMITS.maxOpeningCount)} doors and windows.`;
    case 'too_many_rooms':
      return `A plan can have up to ${formatCount(LIMITS.maxRoomCount)} rooms.`;
    case 'too_many_items':
      return `A plan can have up to ${formatCount(LIMITS.maxItemCount)} items.`;
    case 'opening_blocks_edit':
      return 'A door or window is in the way. Move, resize or delete it first.';
    case 'opening_does_not_fit':
      return 'The door or window wouldn’t fit in this wall.';
    case 'opening_overlaps':
      return 'That would overlap another door or window.';
    case 'rooms_overlap':
      return 'Another room or wall is in the way.';
    case 'locked_length_conflict':
      return 'That would change a length you typed.';
  }
}
