import { createProduct, RouteError } from '@/dev/inMemoryApi';
import type { Tier } from '@/types/billing';
import type { ProductEntry } from '@/types/catalog';
import type { UserObject } from '@/types/objects';

import { createTestGlb } from './createTestGlb';
import { createTestServices, type TestServices } from './createTestServices';

export const OBJECT_PRODUCT = createProduct({
  id: 'user-object-chair',
  modelKey: 'user-object-chair',
  name: 'My chair',
  widthCm: 45,
  depthCm: 50,
  heightCm: 85,
});

/** A ready chair, except where `fields` differ. */
export function createUserObject(fields: Partial<UserObject> = {}): UserObject {
  const status = fields.status ?? 'ready';
  return {
    id: 'chair',
    input: { name: 'My chair', photoKey: 'photo', objectKind: 'chair', widthCm: 45 },
    status,
    product: status === 'ready' ? OBJECT_PRODUCT : null,
    errorCode: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Answers the lookup and asset routes for `OBJECT_PRODUCT`. */
export function serveObjectProduct({ api }: TestServices, { isOwn }: { isOwn: boolean }): void {
  const entry: ProductEntry = { product: OBJECT_PRODUCT, symbols: {} };
  api.setHandlers({
    'POST /objects/lookup': () => [{ ...entry, isOwn }],
    'GET /objects/models/{model_key}': createTestGlb,
    'GET /objects/thumbnails/{model_key}': () => new ArrayBuffer(4),
  });
}

/** An account that has `objects`. A test assigns to one of them to advance it. */
export function createObjectServices(objects: UserObject[], tier: Tier = 'plus'): TestServices {
  const testServices = createTestServices({ tier });
  function requireObject(objectId: string): UserObject {
    const object = objects.find(({ id }) => id === objectId);
    if (!object) throw new RouteError('not_found');
    return object;
  }
  serveObjectProduct(testServices, { isOwn: true });
  testServices.api.setHandlers({
    'GET /objects': () => objects,
    'PATCH /objects/{object_id}': ({ pathId, body }) => void (requireObject(pathId).input.name = body.name),
    'DELETE /objects/{object_id}': ({ pathId }) =>
      void objects.splice(objects.indexOf(requireObject(pathId)), 1),
  });
  return testServices;
}
