/** Makes the id of an entity that repair adds. `getSeed` describes the entity and is called only if needed. */
export type IdFactory = (getSeed: () => string) => string;

const FNV_PRIME = 0x01000193;

function hashText(text: string, initialHash: number): string {
  let hash = initialHash;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(36).padStart(7, '0');
}

/** Derives each id from its seed, so that two devices that repair the same plan add the same entities. */
export function createSeededIdFactory(isIdInUse: (id: string) => boolean): IdFactory {
  return (getSeed) => {
    let id = getSeed();
    do id = hashText(id, 0x811c9dc5) + hashText(id, 0x9e3779b9);
    while (isIdInUse(id));
    return id;
  };
}
