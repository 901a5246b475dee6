import { useTheme, type Theme } from '@/components/ui';
import type { ColorRole, ShapeColor } from '@/domain/drawing';

function getShapePalette({ colors }: Theme): Record<ColorRole, string> {
  return {
    wall: colors.wall,
    windowFill: colors.card,
    glazing: colors.glazing,
    dimension: colors.secondaryText,
    accent: colors.accent,
    guide: colors.guide,
    highlight: colors.highlight,
    canvas: colors.canvas,
  };
}

/** The theme's value for a colour role. A `#RRGGBB` colour is returned unchanged. */
export function useShapeColor(color: ShapeColor): string {
  const palette: Partial<Record<string, string>> = getShapePalette(useTheme());
  return palette[color] ?? color;
}
