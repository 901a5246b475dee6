import { useEffect, useState } from 'react';

import type { Facet, FacetKind, ProductQuery } from '@/types/catalog';

const TYPING_DELAY_MS = 250;

export type FacetFilters = Partial<Record<FacetKind, Facet>>;

export interface CatalogQuery {
  /** What the search field shows. */
  text: string;
  filters: FacetFilters;
  /** Follows `text` once typing pauses. */
  productQuery: ProductQuery;
  isEmpty: boolean;
  typeText(text: string): void;
  /** Searches for `text` without the typing delay. */
  submitText(text: string): void;
  setFilter(kind: FacetKind, facet: Facet | undefined): void;
  clearQuery(): void;
}

export function useCatalogQuery(): CatalogQuery {
  const [text, setText] = useState('');
  const [searchedText, setSearchedText] = useState('');
  const [filters, setFilters] = useState<FacetFilters>({});

  useEffect(() => {
    const timer = setTimeout(() => setSearchedText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitText(newText: string): void {
    setText(newText);
    setSearchedText(newText);
  }

  const productQuery = {
    query: searchedText.trim(),
    room: filters.room?.id,
    category: filters.category?.id,
    brand: filters.brand?.id,
  };
  return {
    text,
    filters,
    productQuery,
    isEmpty: !Object.values(productQuery).some(Boolean),
    typeText: (newText) => (newText === '' ? submitText('') : setText(newText)),
    submitText,
    setFilter: (kind, facet) => setFilters({ ...filters, [kind]: facet }),
    clearQuery: () => {
      submitText('');
      setFilters({});
    },
  };
}
