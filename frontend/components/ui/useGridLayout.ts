import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

const MIN_COLUMN_WIDTH = 210;
export const GRID_GAP = spacing.md;

/** Splits the screen's width, up to `maxWidth` and less its gutters, into two or more columns of cards. */
export function useGridLayout(maxWidth = Infinity): { columnCount: number; cardWidth: number } {
  const insets = useSafeAreaInsets();
  const contentWidth =
    Math.min(useWindowDimensions().width - insets.left - insets.right, maxWidth) - 2 * spacing.lg;
  const columnCount = Math.max(2, Math.floor(contentWidth / MIN_COLUMN_WIDTH));
  return { columnCount, cardWidth: Math.floor((contentWidth - GRID_GAP * (columnCount - 1)) / columnCount) };
}
