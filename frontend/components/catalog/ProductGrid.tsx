import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button, Notice, spacing, useGridLayout } from '@/components/ui';
import { formatProductCount, isProductLocked } from '@/domain/catalog';
import { useHasFullCatalog, useProductSearch, type CatalogQuery, type FacetsResult } from '@/hooks/catalog';
import { useIsOnline } from '@/hooks/sync';
import type { Product } from '@/types/catalog';

import { CatalogError, GridSkeleton, NoProducts } from './CatalogStates';
import { gridStyles } from './gridStyles';
import { ProductCard } from './ProductCard';
import { QueryChips } from './QueryChips';

const STALE_OPACITY = 0.55;

interface ProductGridProps {
  query: CatalogQuery;
  facetsResult: FacetsResult;
  /** Above the chips, except offline. */
  tabs: ReactNode;
  onSelect: (product: Product, color: string) => void;
}

/** The paged results of `query`, or offline the matching products on this device. */
export function ProductGrid({ query, facetsResult, tabs, onSelect }: ProductGridProps): ReactElement {
  const { columnCount, cardWidth } = useGridLayout();
  const isOnline = useIsOnline();
  const hasFullCatalog = useHasFullCatalog();
  const search = useProductSearch(query.productQuery, hasFullCatalog);
  const { status, products, totalCount, color, isOffline, isStale, nextPageStatus } = search;
  const listRef = useRef<FlashListRef<Product>>(null);
  const shownQueryKey = status === 'ready' && !isStale ? JSON.stringify(query.productQuery) : null;

  useEffect(() => {
    if (shownQueryKey === null) return;
    listRef.current?.scrollToTop({ animated: false });
    AccessibilityInfo.announceForAccessibility(formatProductCount(totalCount));
  }, [shownQueryKey, totalCount]);

  function retryRequests(): void {
    search.retry();
    facetsResult.retry();
  }

  const offlineHeader = (
    <View style={styles.notice}>
      <Notice
        icon="phone-portrait-outline"
        message="Showing the products kept on this phone. Search them by name."
      >
        {/* Once sync knows of the outage, it reconnects by itself. */}
        {isOnline && (
          <Button label="Try the connection again" variant="plain" size="compact" onPress={retryRequests} />
        )}
      </Notice>
    </View>
  );
  const onlineHeader = (
    <>
      {tabs}
      <QueryChips query={query} chips={search.chips} facets={facetsResult.facets} />
      {search.isNearestMatch && products.length > 0 && (
        <View style={styles.notice}>
          <Notice icon="search" title="No exact match" message="These come closest." />
        </View>
      )}
    </>
  );
  const emptyStates = {
    loading: <GridSkeleton rowCount={3} />,
    error: <CatalogError onRetry={search.retry} />,
    ready: <NoProducts isOffline={isOffline} isQueryEmpty={query.isEmpty} onClearQuery={query.clearQuery} />,
  };
  const footers = {
    none: null,
    available: <GridSkeleton rowCount={1} />,
    failed: <Button label="Load more" icon="refresh" variant="plain" onPress={search.loadNextPage} />,
  };

  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      keyExtractor={(product) => product.id}
      renderItem={({ item: product }) => (
        <View style={[gridStyles.cell, isStale && styles.stale]}>
          <ProductCard
            product={product}
            color={color}
            width={cardWidth}
            isLocked={isProductLocked(product, hasFullCatalog)}
            onPress={() => onSelect(product, color ?? product.colors[0])}
          />
        </View>
      )}
      onEndReached={nextPageStatus === 'available' ? search.loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={gridStyles.content}
      ListHeaderComponent={<View style={gridStyles.header}>{isOffline ? offlineHeader : onlineHeader}</View>}
      ListEmptyComponent={emptyStates[status]}
      ListFooterComponent={footers[nextPageStatus]}
      testID="product-grid"
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.xs },
  stale: { opacity: STALE_OPACITY },
});
