import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorPreview } from '@/components/drawing';
import { AppText, ChipRow, radii, Touchable, useTheme } from '@/components/ui';
import { FLOOR_MATERIAL_LABELS } from '@/domain/editor';
import type { FloorMaterial } from '@/types/plan';

const MATERIALS = Object.keys(FLOOR_MATERIAL_LABELS) as FloorMaterial[];
const PREVIEW_WIDTH = 62;
const PREVIEW_HEIGHT = 38;

interface MaterialPickerProps {
  color: string;
  material: FloorMaterial | null;
  onChange: (material: FloorMaterial) => void;
}

/** Every floor material, drawn in `color` as it is on the plan. */
export function MaterialPicker({ color, material, onChange }: MaterialPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChipRow>
      {MATERIALS.map((option) => {
        const isSelected = option === material;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={FLOOR_MATERIAL_LABELS[option]}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
              <View style={styles.preview}>
                <FloorPreview material={option} color={color} width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} />
              </View>
            </View>
            <AppText variant="iconLabel" color={isSelected ? 'accent' : 'secondaryText'}>
              {FLOOR_MATERIAL_LABELS[option]}
            </AppText>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 2, marginHorizontal: -3 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.sm + 4 },
  preview: { borderRadius: radii.sm, overflow: 'hidden' },
});
