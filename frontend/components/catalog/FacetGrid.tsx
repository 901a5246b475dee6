import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, GRID_GAP, spacing, useGridLayout } from '@/components/ui';
import { getFacetsOfKind, groupFacets } from '@/domain/catalog';
import type { FacetsResult } from '@/hooks/catalog';
import type { Facet, FacetKind } from '@/types/catalog';

import { CatalogError, GridSkeleton } from './CatalogStates';
import { FacetTile } from './FacetTile';
import { gridStyles } from './gridStyles';

/** Below this card width, an extra column would break the category names mid-word. */
const MIN_CARD_WIDTH_FOR_EXTRA_COLUMN = 150;

interface FacetGridProps {
  result: FacetsResult;
  kind: FacetKind;
  header: ReactNode;
  onSelect: (facet: Facet) => void;
}

export function FacetGrid({
  result: { status, facets, retry },
  kind,
  header,
  onSelect,
}: FacetGridProps): ReactElement {
  const grid = useGridLayout();
  const isCompact = kind === 'category' && grid.cardWidth >= MIN_CARD_WIDTH_FOR_EXTRA_COLUMN;
  const columnCount = grid.columnCount + (isCompact ? 1 : 0);
  const tileWidth = Math.floor(((grid.cardWidth + GRID_GAP) * grid.columnCount) / columnCount - GRID_GAP);
  const rows = useMemo(() => (facets ? groupFacets(getFacetsOfKind(facets, kind)) : []), [facets, kind]);

  return (
    <FlashList
      key={kind}
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => (row.type === 'heading' ? `heading ${row.title}` : row.facet.id)}
      getItemType={(row) => row.type}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <AppText role="heading" variant="heading" style={styles.heading}>
            {row.title}
          </AppText>
        ) : (
          <View style={gridStyles.cell}>
            <FacetTile
              facet={row.facet}
              width={tileWidth}
              isCompact={isCompact}
              onPress={() => onSelect(row.facet)}
            />
          </View>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={gridStyles.content}
      ListHeaderComponent={<View style={gridStyles.header}>{header}</View>}
      ListEmptyComponent={
        status === 'error' ? <CatalogError onRetry={retry} /> : <GridSkeleton rowCount={3} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GRID_GAP / 2, paddingTop: spacing.md, paddingBottom: 2 },
});
