import { getVariantModel } from '@/domain/catalog';
import type { ArLinksRequest, ArPiece } from '@/types/ar';
import type { Product, ProductChoice, ProductIndex } from '@/types/catalog';
import type { PlacedItem } from '@/types/plan';

const MAX_RECENT_PIECE_COUNT = 12;

/** The choice at the listed size of its variant. */
export function createPiece({ product, color, variant }: ProductChoice): ArPiece {
  const { widthCm, depthCm, heightCm } = getVariantModel(product, variant);
  return { product, color, variant, widthCm, depthCm, heightCm };
}

export function createItemPiece(item: PlacedItem, product: Product): ArPiece {
  const { color, variant, widthCm, depthCm, heightCm } = item;
  return { product, color, variant, widthCm, depthCm, heightCm };
}

export function createLinksRequest(piece: ArPiece): ArLinksRequest {
  const { product, color, variant, widthCm, depthCm, heightCm } = piece;
  return { productId: product.id, color, variant, widthCm, depthCm, heightCm };
}

/** Equal for pieces that look the same. */
export function getPieceKey(piece: ArPiece): string {
  return Object.values(createLinksRequest(piece)).join('/');
}

export function removeDuplicatePieces(pieces: readonly ArPiece[]): ArPiece[] {
  return [...new Map(pieces.map((piece) => [getPieceKey(piece), piece])).values()];
}

/** The distinct pieces among the `items` whose product is known, the bulkiest first. */
export function listItemPieces(items: readonly PlacedItem[], products: ProductIndex): ArPiece[] {
  const getVolume = (piece: ArPiece): number => piece.widthCm * piece.depthCm * piece.heightCm;
  const pieces = items.flatMap((item) => {
    const product = products.get(item.productId)?.product;
    return product ? [createItemPiece(item, product)] : [];
  });
  return removeDuplicatePieces(pieces).sort((a, b) => getVolume(b) - getVolume(a));
}

/** The `products` that stand on the floor and are not among `shownPieces`. */
export function listSuggestedPieces(
  products: readonly Product[],
  shownPieces: readonly ArPiece[],
): ArPiece[] {
  const shownIds = new Set(shownPieces.map(({ product }) => product.id));
  return products
    .filter(({ id, mount }) => mount === 'floor' && !shownIds.has(id))
    .map((product) => createPiece({ product, color: product.colors[0], variant: null }));
}

/** Puts `piece` first, instead of any earlier piece of the same product. */
export function addRecentPiece(recentPieces: readonly ArPiece[], piece: ArPiece): ArPiece[] {
  const otherPieces = recentPieces.filter(({ product }) => product.id !== piece.product.id);
  return [piece, ...otherPieces].slice(0, MAX_RECENT_PIECE_COUNT);
}
