import { useState, type ReactElement } from 'react';

import { getQuickColors, type Surface } from '@/domain/colors';
import { useRecentColors } from '@/hooks/editor';

import { MoreColorsButton, Swatch, SWATCHES_PER_ROW } from './Swatch';

interface QuickColorsProps {
  surface: Surface;
  color: string;
  count?: number;
  onChange: (color: string) => void;
  onShowMore: () => void;
}

/** The swatches of a one-row picker. Their order is fixed on mount, so none moves under the finger. */
export function QuickColors({
  surface,
  color,
  count = SWATCHES_PER_ROW - 1,
  onChange,
  onShowMore,
}: QuickColorsProps): ReactElement {
  const { recentColors, addRecentColor } = useRecentColors(surface);
  const [initial] = useState({ color, recentColors });
  const quickColors = getQuickColors(surface, initial.color, initial.recentColors, count);
  return (
    <>
      {quickColors.map((quickColor) => (
        <Swatch
          key={quickColor}
          color={quickColor}
          isSelected={quickColor === color}
          onPress={() => {
            onChange(quickColor);
            addRecentColor(quickColor);
          }}
        />
      ))}
      <MoreColorsButton onPress={onShowMore} />
    </>
  );
}
