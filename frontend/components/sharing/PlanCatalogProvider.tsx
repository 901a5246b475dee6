import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useToast } from '@/components/ui';
import { OwnerCatalogContext } from '@/hooks/catalog';
import { useSharedBy } from '@/hooks/sharing';

/** Inside a plan that the account has joined, its owner's tier decides which products can be placed. */
export function PlanCatalogProvider({
  planId,
  children,
}: {
  planId: string;
  children: ReactNode;
}): ReactElement {
  const showToast = useToast();
  const owner = useSharedBy(planId);
  const ownerCatalog = useMemo(
    () =>
      owner && {
        hasFullCatalog: owner.hasFullCatalog,
        reportLockedProduct: () =>
          showToast({
            message: `This plan is ${owner.displayName}’s, and their tier doesn’t include that piece.`,
          }),
      },
    [owner, showToast],
  );
  return <OwnerCatalogContext value={ownerCatalog}>{children}</OwnerCatalogContext>;
}
