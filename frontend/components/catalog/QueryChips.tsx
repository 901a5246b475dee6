import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { getRoomCategories } from '@/domain/catalog';
import type { CatalogQuery } from '@/hooks/catalog';
import type { CatalogFacets, FacetKind, SearchChip } from '@/types/catalog';

const FACET_KINDS: FacetKind[] = ['room', 'brand', 'category'];

interface QueryChipsProps {
  query: CatalogQuery;
  chips: SearchChip[];
  facets: CatalogFacets | undefined;
}

/** The chosen tiles and what the search understood, each removable. A room also offers its categories. */
export function QueryChips({ query, chips, facets }: QueryChipsProps): ReactElement | null {
  const { filters, text, setFilter, submitText } = query;
  const roomCategories =
    facets && filters.room && !filters.category && text === ''
      ? getRoomCategories(facets, filters.room.id)
      : [];
  const activeFilters = FACET_KINDS.flatMap((kind) =>
    filters[kind] ? { kind, name: filters[kind].name } : [],
  );
  if (activeFilters.length === 0 && chips.length === 0) return null;

  return (
    // The key scrolls the row back to its start when a category is chosen.
    <ChipRow key={filters.category?.id}>
      {activeFilters.map(({ kind, name }) => (
        <Chip key={kind} label={name} variant="removable" onPress={() => setFilter(kind, undefined)} />
      ))}
      {chips.map(({ label, remainingQuery }, index) => (
        <Chip key={index} label={label} variant="removable" onPress={() => submitText(remainingQuery)} />
      ))}
      {roomCategories.map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          variant="card"
          onPress={() => setFilter('category', category)}
        />
      ))}
    </ChipRow>
  );
}
