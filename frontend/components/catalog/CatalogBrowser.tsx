import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, ChipRow, SearchField, SegmentedControl, spacing, useTheme } from '@/components/ui';
import { getExampleQueries } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useCatalogQuery, useFacets, useProductGuard } from '@/hooks/catalog';
import type { FacetKind, Product } from '@/types/catalog';
import { LIMITS } from '@/types/limits.generated';

import { FacetGrid } from './FacetGrid';
import { ProductGrid } from './ProductGrid';

const TAB_OPTIONS: { value: FacetKind; label: string }[] = [
  { value: 'room', label: 'Rooms' },
  { value: 'category', label: 'Categories' },
  { value: 'brand', label: 'Brands' },
];

interface CatalogBrowserProps {
  /** Called for a locked product only after the user has subscribed. */
  onSelect: (product: Product, color: string) => void;
}

/** Search and browsing. It fills its parent and scrolls by itself. */
export function CatalogBrowser({ onSelect }: CatalogBrowserProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const query = useCatalogQuery();
  const facetsResult = useFacets();
  const runIfUnlocked = useProductGuard();
  const [kind, setKind] = useState<FacetKind>('room');
  const showsProducts = !query.isEmpty || facetsResult.status === 'offline';
  const isFocused = useIsFocused();
  useBackHandler(query.clearQuery, isFocused && !query.isEmpty);

  function showFacets(newKind: FacetKind): void {
    setKind(newKind);
    query.clearQuery();
    if (facetsResult.status === 'offline') facetsResult.retry();
  }

  function selectProduct(product: Product, color: string): void {
    Keyboard.dismiss();
    runIfUnlocked(product, () => onSelect(product, color));
  }

  const tabs = (
    <SegmentedControl label="Browse by" options={TAB_OPTIONS} value={kind} onChange={showFacets} />
  );
  const examples = (
    <ChipRow>
      {getExampleQueries(units).map((text) => (
        <Chip key={text} label={text} icon="search" variant="card" onPress={() => query.submitText(text)} />
      ))}
    </ChipRow>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search the catalogue"
          value={query.text}
          onChangeText={query.typeText}
          maxLength={LIMITS.maxSearchQueryLength}
        />
      </View>
      <View style={styles.fill}>
        {/* The tiles stay mounted under the results, so that going back keeps their scroll position. */}
        <View aria-hidden={showsProducts} style={styles.fill}>
          <FacetGrid
            result={facetsResult}
            kind={kind}
            header={
              <>
                {tabs}
                {examples}
              </>
            }
            onSelect={(facet) => query.setFilter(kind, facet)}
          />
        </View>
        {showsProducts && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.screen }]}>
            <ProductGrid query={query} facetsResult={facetsResult} tabs={tabs} onSelect={selectProduct} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  fill: { flex: 1 },
});
