import { StyleSheet } from 'react-native';

import { GRID_GAP, radii, shadows, spacing } from '@/components/ui';

/** Shared by the grids of facets and products, so that one replaces the other without a shift. */
export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - GRID_GAP / 2, paddingBottom: spacing.sm },
  header: { gap: spacing.xs, paddingHorizontal: GRID_GAP / 2, paddingTop: spacing.xs },
  cell: { flexGrow: 1, padding: GRID_GAP / 2 },
  card: { flexGrow: 1, borderRadius: radii.lg - 2, overflow: 'hidden' },
  cardName: { fontSize: 15, lineHeight: 19, marginBottom: 1 },
  cardBadge: {
    ...shadows.raised,
    position: 'absolute',
    top: spacing.md - 2,
    right: spacing.md - 2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
