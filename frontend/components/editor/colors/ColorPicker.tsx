import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, spacing } from '@/components/ui';
import { findPaletteOfColor, getPalettes, type Surface } from '@/domain/colors';
import { useRecentColors } from '@/hooks/editor';

import { CustomColorPicker } from './CustomColorPicker';
import { Swatch, SWATCHES_PER_ROW, SwatchRow, SwatchSpacer } from './Swatch';

const RECENT_TAB = 'Recent';
const CUSTOM_TAB = 'Custom';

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
  const [tab, setTab] = useState(() => (findPaletteOfColor(surface, color) ?? palettes[0]).name);
  // A copy taken when the tab opens, so that no swatch moves under the finger.
  const [shownRecentColors, setShownRecentColors] = useState(recentColors);
  const tabs = [
    ...(recentColors.length > 0 ? [RECENT_TAB] : []),
    CUSTOM_TAB,
    ...palettes.map(({ name }) => name),
  ];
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
      <ChipRow>
        {tabs.map((name) => (
          <Chip key={name} label={name} isSelected={name === tab} onPress={() => selectTab(name)} />
        ))}
      </ChipRow>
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
