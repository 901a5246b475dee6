import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { OPENING_STYLE_LABELS, WALL_KIND_LABELS, WALL_KINDS } from '@/domain/editor';
import { OPENING_STYLES } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

import { QuickColors } from '../colors/QuickColors';

/** Below this window width, the dock has room for six 44-point targets and not seven. */
const MIN_WIDTH_FOR_SIX_COLORS = 360;

export function ToolOptions(): ReactElement | null {
  const { tool, configureTool, showSheet } = useEditor();
  const { width } = useWindowDimensions();

  switch (tool.name) {
    case 'wall':
      return (
        <ChipRow gutter={0}>
          {WALL_KINDS.map((wallKind) => (
            <Chip
              key={wallKind}
              label={WALL_KIND_LABELS[wallKind]}
              icon={`glyph-${wallKind}`}
              isSelected={wallKind === tool.wallKind}
              onPress={() => configureTool({ ...tool, wallKind })}
            />
          ))}
        </ChipRow>
      );
    case 'room':
      return (
        <ChipRow gutter={0}>
          <Chip label="Type sizes" icon="keypad" onPress={() => showSheet({ type: 'roomShape' })} />
          <Chip label="Column" icon="glyph-column" onPress={() => showSheet({ type: 'solidBlock' })} />
        </ChipRow>
      );
    case 'door':
    case 'window':
      return (
        <ChipRow gutter={0}>
          {OPENING_STYLES[tool.name].map((style) => (
            <Chip
              key={style}
              label={OPENING_STYLE_LABELS[style]}
              isSelected={style === tool.style}
              onPress={() => configureTool({ ...tool, style })}
            />
          ))}
        </ChipRow>
      );
    case 'paint':
      return (
        <View style={styles.swatches}>
          <QuickColors
            surface="wall"
            color={tool.color}
            count={width < MIN_WIDTH_FOR_SIX_COLORS ? 5 : 6}
            onChange={(color) => configureTool({ ...tool, color, floorMaterial: null })}
            onShowMore={() => showSheet({ type: 'paintColor' })}
          />
        </View>
      );
    case 'select':
    case 'measure':
      return null;
  }
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
});
