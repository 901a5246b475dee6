import { useState, type ReactElement } from 'react';

import {
  MoreColorsButton,
  Swatch,
  SWATCHES_PER_ROW,
  SwatchRow,
  SwatchSpacer,
} from '@/components/editor/colors/Swatch';
import { Chip, ChipRow } from '@/components/ui';
import { getProductSwatches } from '@/domain/catalog';
import { getNearestColorName } from '@/domain/colors';
import type { Product } from '@/types/catalog';

interface ProductSwatchesProps {
  /** `undefined` while it is loading, when only the current colour is shown. */
  product: Product | undefined;
  color: string;
  onChange: (color: string) => void;
  /** Adds the button for a custom colour. */
  onShowMore?: () => void;
}

/** One row of the product's colours. The first `color` stays in it, so none moves under the finger. */
export function ProductSwatches({
  product,
  color,
  onChange,
  onShowMore,
}: ProductSwatchesProps): ReactElement {
  const [initialColor] = useState(color);
  const count = SWATCHES_PER_ROW - (onShowMore ? 1 : 0);
  const swatchColors = getProductSwatches(product, initialColor, count);
  return (
    <SwatchRow>
      {swatchColors.map((swatchColor) => (
        <Swatch
          key={swatchColor}
          color={swatchColor}
          label={getNearestColorName(swatchColor)}
          isSelected={swatchColor === color}
          onPress={() => onChange(swatchColor)}
        />
      ))}
      {onShowMore && <MoreColorsButton onPress={onShowMore} />}
      {Array.from({ length: count - swatchColors.length }, (_, index) => (
        <SwatchSpacer key={index} />
      ))}
    </SwatchRow>
  );
}

interface VariantChipsProps {
  product: Product;
  /** `null` is the first variant. */
  variant: string | null;
  onChange: (variant: string) => void;
}

export function VariantChips({
  product: { variants },
  variant,
  onChange,
}: VariantChipsProps): ReactElement | null {
  if (variants.length < 2) return null;
  const selectedId = variant ?? variants[0].id;
  return (
    <ChipRow>
      {variants.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          isSelected={id === selectedId}
          onPress={() => id !== selectedId && onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
