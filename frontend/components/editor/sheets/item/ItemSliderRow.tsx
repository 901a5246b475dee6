import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, radii, sizes, Slider, spacing, Touchable, useTheme } from '@/components/ui';
import {
  formatItemSize,
  getSliderRatio,
  getSliderValue,
  ITEM_DIMENSION_LABELS,
  stepSliderValue,
  type ItemDimension,
} from '@/domain/catalog';
import { getItemDimensionRange } from '@/domain/editor';
import { updateItem } from '@/domain/items';
import type { EditResult } from '@/domain/plan';
import { useEditor } from '@/hooks/editor';
import type { PlacedItem } from '@/types/plan';

const MAX_FONT_SCALE = 1.3;
const LABEL_WIDTH = 50;
const VALUE_WIDTH = 78;

interface ItemSliderRowProps {
  item: PlacedItem;
  dimension: ItemDimension;
}

/** Sliding previews a dimension and releasing saves it as one edit. Tapping the value opens the keypad. */
export function ItemSliderRow({ item, dimension }: ItemSliderRowProps): ReactElement {
  const { colors } = useTheme();
  const { plan, products, units, applyEdit, previewEdit, pushSheet } = useEditor();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [draggedRatio, setDraggedRatio] = useState<number | null>(null);
  const label = ITEM_DIMENSION_LABELS[dimension];
  const range = getItemDimensionRange(plan, item, dimension, products);
  const shownCm = draggedRatio === null ? item[dimension] : getSliderValue(draggedRatio, range, units);
  const valueText = formatItemSize(shownCm, units);
  const createEdit = (valueCm: number): EditResult =>
    updateItem(plan, { itemId: item.id, [dimension]: valueCm }, products);

  // The sheet can close in the middle of a drag.
  useEffect(() => () => previewEdit(null), [previewEdit]);

  function moveThumb(ratio: number): void {
    const valueCm = getSliderValue(ratio, range, units);
    setDraggedRatio(ratio);
    if (valueCm !== shownCm) previewEdit(createEdit(valueCm));
  }

  function releaseThumb(ratio: number | null): void {
    setDraggedRatio(null);
    previewEdit(null);
    if (ratio !== null) applyEdit(createEdit(getSliderValue(ratio, range, units)));
  }

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {label.replace(' ', '\n')}
      </AppText>
      <View style={styles.slider}>
        <Slider
          label={label}
          ratio={draggedRatio ?? getSliderRatio(shownCm, range)}
          valueText={valueText}
          onChange={moveThumb}
          onEnd={releaseThumb}
          onStep={(direction) => applyEdit(createEdit(stepSliderValue(shownCm, direction, range, units)))}
        />
      </View>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        accessibilityHint="Opens the keypad"
        onPress={() => pushSheet({ type: 'itemSize', itemId: item.id, dimension })}
        style={styles.valueTarget}
      >
        <View style={[styles.value, { minWidth: VALUE_WIDTH * fontScale, backgroundColor: colors.field }]}>
          <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {valueText}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md - 2 },
  slider: { flex: 1 },
  valueTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  value: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, borderRadius: radii.sm },
});
