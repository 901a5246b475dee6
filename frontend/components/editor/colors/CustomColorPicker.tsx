import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, radii, sizes, spacing, TextField, useTheme } from '@/components/ui';
import { convertHexToHsv, convertHsvToHex, parseHexColor, type HsvColor } from '@/domain/colors';

import { GradientSlider } from './GradientSlider';

const HUE_GRADIENT = ['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000'] as const;

interface CustomColorPickerProps {
  initialColor: string;
  onSubmit: (color: string) => void;
}

/** The sliders and the hex field edit a draft. Only the button applies it, so a choice is one undo step. */
export function CustomColorPicker({ initialColor, onSubmit }: CustomColorPickerProps): ReactElement {
  const { colors } = useTheme();
  const [hsv, setHsv] = useState(() => convertHexToHsv(initialColor));
  const [hexText, setHexText] = useState(initialColor);
  const [error, setError] = useState<string>();
  const getColorWith = (changes: Partial<HsvColor>): string => convertHsvToHex({ ...hsv, ...changes });
  const color = convertHsvToHex(hsv);

  function changeHsv(changes: Partial<HsvColor>): void {
    setHsv({ ...hsv, ...changes });
    setHexText(getColorWith(changes));
    setError(undefined);
  }

  function changeHexText(text: string): void {
    const typedColor = parseHexColor(text);
    if (typedColor) setHsv(convertHexToHsv(typedColor));
    setHexText(text);
    setError(undefined);
  }

  function submitColor(): void {
    const typedColor = parseHexColor(hexText);
    if (!typedColor) return setError('Use a code like #8FAE8B.');
    Keyboard.dismiss();
    onSubmit(typedColor);
  }

  return (
    <>
      {/* The field comes first, so that the keyboard leaves it in view on a small phone. */}
      <View style={styles.row}>
        <View style={[styles.preview, { backgroundColor: color, borderColor: colors.outline }]} />
        <View style={styles.hexField}>
          <TextField
            label="Hex code"
            value={hexText}
            error={error}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={9}
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={changeHexText}
            onSubmitEditing={submitColor}
          />
        </View>
        <Button label="Use" accessibilityLabel="Use this colour" onPress={submitColor} />
      </View>
      <View>
        <GradientSlider
          label="Hue"
          gradient={HUE_GRADIENT}
          thumbColor={getColorWith({ saturation: 1, value: 1 })}
          ratio={hsv.hueDeg / 360}
          onChange={(ratio) => changeHsv({ hueDeg: ratio * 360 })}
        />
        <GradientSlider
          label="Saturation"
          gradient={[getColorWith({ saturation: 0 }), getColorWith({ saturation: 1 })]}
          thumbColor={color}
          ratio={hsv.saturation}
          onChange={(saturation) => changeHsv({ saturation })}
        />
        <GradientSlider
          label="Brightness"
          gradient={[getColorWith({ value: 0 }), getColorWith({ value: 1 })]}
          thumbColor={color}
          ratio={hsv.value}
          onChange={(value) => changeHsv({ value })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  preview: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  hexField: { flex: 1 },
});
