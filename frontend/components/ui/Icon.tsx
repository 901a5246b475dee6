import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';
import type { ColorRole } from './tokens';

/** Line glyphs on a 24 × 24 grid, for what Ionicons lacks. */
const GLYPH_PATHS = {
  'glyph-wall': 'M4 20V4h16v4.5H8.5V20z',
  'glyph-room': 'M3.5 3.5h17v17h-17zM7.5 7.5h9v9h-9z',
  'glyph-door': 'M2 19.5h4.5V5A14.5 14.5 0 0 1 20 19.5h2',
  'glyph-window': 'M2.5 8.5h19v7h-19zM6.5 8.5v7M17.5 8.5v7M6.5 12h11',
  'glyph-railing': 'M2.5 6.5h19M2.5 18.5h19M5.5 6.5v12M9.83 6.5v12M14.17 6.5v12M18.5 6.5v12',
  'glyph-divider': 'M12 3v3M12 10.5v3M12 18v3M8 4H4v16h4M16 4h4v16h-4',
  'glyph-column': 'M5 5h14v14H5zM5 12l7-7M5 19L19 5M12 19l7-7',
  'glyph-tape': 'M2.5 8h19v8h-19zM6.3 8v3M10.1 8v4.5M13.9 8v3M17.7 8v4.5',
  'glyph-angle': 'M20.5 19.5h-17L14 4.5M11.5 19.5a8 8 0 0 0-3.4-6.55',
} as const;

type GlyphName = keyof typeof GLYPH_PATHS;
export type IconName = GlyphName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

function isGlyphName(name: IconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (!isGlyphName(name)) return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
