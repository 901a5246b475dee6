import type { ProductEntry } from '@/types/catalog';
import type { Plan } from '@/types/plan';

const OBJECT_ID_PREFIX = 'user-object-';

/** Whether a product id, or a model key, is that of a user's object. An object's two are equal. */
export function isObjectId(id: string): boolean {
  return id.startsWith(OBJECT_ID_PREFIX);
}

/** The items that a new plan of this account can hold: all but other people's objects. */
export function omitForeignObjects(
  items: Plan['items'],
  entries: Partial<Record<string, ProductEntry & { isOwn?: boolean }>>,
): Plan['items'] {
  return Object.fromEntries(
    Object.entries(items).filter(([, { productId }]) => !isObjectId(productId) || entries[productId]?.isOwn),
  );
}
