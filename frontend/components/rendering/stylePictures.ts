import type { InteriorStyle } from '@/types/rendering';

/** `original` is the plan's own colours. */
export const STYLE_PICTURES: Record<InteriorStyle | 'original', number> = {
  original: require('../../assets/styles/original.webp'),
  scandinavian: require('../../assets/styles/scandinavian.webp'),
  modern: require('../../assets/styles/modern.webp'),
  minimalist: require('../../assets/styles/minimalist.webp'),
  industrial: require('../../assets/styles/industrial.webp'),
  traditional: require('../../assets/styles/traditional.webp'),
  farmhouse: require('../../assets/styles/farmhouse.webp'),
  rustic: require('../../assets/styles/rustic.webp'),
  'mid-century': require('../../assets/styles/mid-century.webp'),
  coastal: require('../../assets/styles/coastal.webp'),
  bohemian: require('../../assets/styles/bohemian.webp'),
  glam: require('../../assets/styles/glam.webp'),
  japandi: require('../../assets/styles/japandi.webp'),
  mediterranean: require('../../assets/styles/mediterranean.webp'),
  moody: require('../../assets/styles/moody.webp'),
};
