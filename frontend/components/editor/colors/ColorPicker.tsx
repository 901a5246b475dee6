import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/components/ui';
import { findPaletteOfColor, getPalettes, type Surface } from '@/domain/colors';
import { useRecentColors } from '@/hooks/editor';

import { CustomColorPicker } from './CustomColorPicker';
import { CUSTOM_TAB, PaletteTabs } from './PaletteTabs';
import { Swatch, SWATCHES_PER_ROW, SwatchRow, SwatchSpacer } from './Swatch';

const RECENT_TAB = 'Recent';

interface ColorPickerProps {
  surface: Surface;
  color: string;
  /** Called once for each choice. */
  onChange: (color: string) => void;
}

/** Named palettes, the recent colours and a custom colour. */
export function ColorPicker({ surface, color, onChange }: ColorPickerProps): ReactElement {
  const { recentColors, addRecentColor } = useRecentColors(surface);
  const palettes = getPalettes(surface);
  const [tab, setTab] = useState(
    () =>
      findPaletteOfColor(surface, color)?.name ??
      (recentColors.includes(color) ? RECENT_TAB : palettes[0].name),
  );
  // The recent colours and the tabs are copies, so that a choice moves nothing under the finger.
  const [shownRecentColors, setShownRecentColors] = useState(recentColors);
  const [tabs] = useState(() => [
    ...(recentColors.length > 0 ? [RECENT_TAB] : []),
    ...palettes.map(({ name }) => name),
  ]);
  const colors = palettes.find(({ name }) => name === tab)?.colors.map(({ hex }) => hex) ?? shownRecentColors;

  function selectTab(newTab: string): void {
    setTab(newTab);
    setShownRecentColors(recentColors);
  }

  function selectColor(newColor: string): void {
    onChange(newColor);
    addRecentColor(newColor);
  }

  return (
    <>
      <PaletteTabs tabs={tabs} selectedTab={tab} onChange={selectTab} />
      {tab === CUSTOM_TAB ? (
        <CustomColorPicker initialColor={color} onSubmit={selectColor} />
      ) : (
        <View role="radiogroup" aria-label={`${tab} colours`} style={styles.grid}>
          {[0, SWATCHES_PER_ROW].map((rowOffset) => (
            <SwatchRow key={rowOffset}>
              {Array.from({ length: SWATCHES_PER_ROW }, (_, index) => {
                const swatchColor = colors[rowOffset + index];
                if (!swatchColor) return <SwatchSpacer key={index} />;
                return (
                  <Swatch
                    key={index}
                    color={swatchColor}
                    isSelected={swatchColor === color}
                    onPress={() => selectColor(swatchColor)}
                  />
                );
              })}
            </SwatchRow>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
});
