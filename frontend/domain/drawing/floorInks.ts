import { getContrastRatio, getReadableInk, mixColors } from '@/domain/colors';

export interface FloorInks {
  /** For a room's name and for symbols. */
  primary: string;
  /** Softer than `primary`, where the floor leaves enough contrast for that. */
  secondary: string;
}

const SECONDARY_INK_MIX_RATIO = 0.26;
const MIN_TEXT_CONTRAST = 4.5;

// A plan has few floor colours, and every wall and label beside a floor asks for them.
const inksByFloorColor = new Map<string, FloorInks>();

/** Text and line colours with a contrast of at least 4.5 on `floorColor`. */
export function getFloorInks(floorColor: string): FloorInks {
  const cached = inksByFloorColor.get(floorColor);
  if (cached) return cached;
  const primary = getReadableInk(floorColor);
  const softInk = mixColors(primary, floorColor, SECONDARY_INK_MIX_RATIO);
  const inks = {
    primary,
    secondary: getContrastRatio(softInk, floorColor) >= MIN_TEXT_CONTRAST ? softInk : primary,
  };
  inksByFloorColor.set(floorColor, inks);
  return inks;
}
