import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { loadProducts, selectProductEntry } from '@/store/catalog';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session';
import { selectIsOnline } from '@/store/sync';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

/** `idList` is product ids joined by spaces, so that an equal list is an equal dependency. */
function useProductIndex(idList: string): ProductIndex {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const productIds = useMemo(() => (idList === '' ? [] : idList.split(' ')), [idList]);

  useEffect(() => {
    if (productIds.length > 0) void dispatch(loadProducts(productIds));
  }, [dispatch, productIds, isOnline, userId]);

  const entries = useAppSelector(
    (state) => productIds.flatMap((id) => selectProductEntry(state, id) ?? []),
    shallowEqual,
  );
  return useMemo(() => new Map(entries.map((entry) => [entry.product.id, entry])), [entries]);
}

/** The known products of `plan`. The index keeps its identity until one of them arrives or changes. */
export function usePlanProducts({ items }: Pick<Plan, 'items'>): ProductIndex {
  const idList = useMemo(
    () => [...new Set(Object.values(items).map(({ productId }) => productId))].sort().join(' '),
    [items],
  );
  return useProductIndex(idList);
}
