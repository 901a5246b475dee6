import { normalizePlanName } from '@/domain/planList';
import type { Plan, RoomKind } from '@/types/plan';

const SUGGESTIONS: Record<RoomKind, string[]> = {
  indoor: [
    'Living room',
    'Bedroom',
    'Kitchen',
    'Bathroom',
    'Hall',
    'Dining room',
    'Study',
    'Toilet',
    'Utility',
    'Storage',
    'Office',
    'Garage',
  ],
  outdoor: ['Balcony', 'Terrace', 'Patio', 'Garden', 'Porch'],
  solid: ['Column', 'Chimney breast', 'Shaft'],
};

const REPEATABLE_NAMES = [
  'Bedroom',
  'Bathroom',
  'Toilet',
  'Storage',
  'Office',
  'Balcony',
  'Column',
  'Chimney breast',
];

/** A name that a room other than `roomId` has is left out, or numbered if homes have several: `Bedroom 2`. */
export function getRoomNameSuggestions(plan: Plan, kind: RoomKind, roomId?: string): string[] {
  const usedLabels = new Set(
    Object.values(plan.rooms)
      .filter((room) => room.isEnclosed && room.id !== roomId)
      .map((room) => room.label),
  );
  return SUGGESTIONS[kind]
    .filter((name) => !usedLabels.has(name) || REPEATABLE_NAMES.includes(name))
    .map((name) => {
      let suggestion = name;
      for (let suffix = 2; usedLabels.has(suggestion); suffix += 1) suggestion = `${name} ${suffix}`;
      return suggestion;
    });
}

/** A label takes the same characters as a plan name. Blank text removes it. */
export function normalizeRoomLabel(text: string): string | null {
  return normalizePlanName(text) || null;
}
