import { createProduct } from '@/dev/inMemoryApi';

import { addRecentPiece, createPiece, listSuggestedPieces } from './pieces';

const sofa = createProduct({
  variants: [{ id: 'chaise', label: 'Chaise', widthCm: 260, depthCm: 160, heightCm: 84, modelKey: 'chaise' }],
});
const chair = createProduct({ id: 'chair' });
const sofaPiece = createPiece({ product: sofa, color: '#111111', variant: null });
const chairPiece = createPiece({ product: chair, color: '#111111', variant: null });

test('a piece has the size of its variant', () => {
  expect(createPiece({ ...sofaPiece, variant: 'chaise' })).toMatchObject({ widthCm: 260, depthCm: 160 });
});

test('a product is recent once, as it was last seen', () => {
  const recoloredPiece = { ...sofaPiece, color: '#222222' };

  expect(addRecentPiece([chairPiece, sofaPiece], recoloredPiece)).toEqual([recoloredPiece, chairPiece]);
});

test('suggestions leave out shown products and those that do not stand on the floor', () => {
  const pendant = createProduct({ id: 'pendant', mount: 'ceiling' });

  const pieces = listSuggestedPieces([sofa, pendant, chair], [sofaPiece]);

  expect(pieces.map(({ product }) => product.id)).toEqual(['chair']);
});
