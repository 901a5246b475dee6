export interface LabelFont {
  fontSize: number;
  lineHeight: number;
}

export const LABEL_FONTS = {
  length: { fontSize: 11, lineHeight: 14 },
  pill: { fontSize: 13, lineHeight: 16 },
} as const satisfies Record<string, LabelFont>;

export interface RoomLabelFonts {
  nameFont: LabelFont;
  areaFont: LabelFont;
}

const REGULAR_ROOM_FONTS = {
  nameFont: { fontSize: 12.5, lineHeight: 16 },
  areaFont: { fontSize: 11, lineHeight: 14 },
};
const COMPACT_ROOM_FONTS = {
  nameFont: { fontSize: 10.5, lineHeight: 13 },
  areaFont: { fontSize: 9.5, lineHeight: 11 },
};

/** The area of an unnamed room is its title, and takes the font of a name. */
export function getRoomLabelFonts(name: string | null, isCompact: boolean): RoomLabelFonts {
  const fonts = isCompact ? COMPACT_ROOM_FONTS : REGULAR_ROOM_FONTS;
  return name === null ? { ...fonts, areaFont: fonts.nameFont } : fonts;
}

/** The padlock of a locked length, with its margin. */
export const LOCK_MARK_WIDTH_PX = 10;

const NARROW_CHARACTERS = ` .,:;'"’”!|²°·iIjlft()`;
const WIDE_CHARACTERS = 'mwMW½¼¾&@%';
const LAST_LATIN_CODE_POINT = 0x24f;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return 0.36;
  if (WIDE_CHARACTERS.includes(character)) return 0.96;
  if (character.charCodeAt(0) > LAST_LATIN_CODE_POINT) return 1.1;
  return character >= 'a' && character <= 'z' ? 0.6 : 0.68;
}

/** A generous estimate for a semibold system font, since the domain cannot measure text. */
export function estimateTextWidthPx(text: string, font: LabelFont): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return Math.ceil(widthEm * font.fontSize);
}
