import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarItem, radii, shadows, spacing, useTheme, type IconName } from '@/components/ui';
import type { Tool } from '@/domain/tools/types';
import { useEditor } from '@/hooks/editor';

import { ToolOptions } from './ToolOptions';

const DOCK_ITEMS: { toolName: Tool['name']; label: string; icon: IconName }[] = [
  { toolName: 'select', label: 'Select', icon: 'navigate-outline' },
  { toolName: 'wall', label: 'Wall', icon: 'glyph-wall' },
  { toolName: 'room', label: 'Room', icon: 'glyph-room' },
  { toolName: 'door', label: 'Door', icon: 'glyph-door' },
  { toolName: 'window', label: 'Window', icon: 'glyph-window' },
  { toolName: 'paint', label: 'Paint', icon: 'color-fill-outline' },
];

/** The tools, and above them the options of the active one. */
export function ToolDock(): ReactElement {
  const { colors } = useTheme();
  const { tool, selectTool } = useEditor();
  return (
    <View style={[styles.dock, { backgroundColor: colors.card }]}>
      {tool.name !== 'select' && (
        <View style={[styles.options, { borderColor: colors.separator }]}>
          <ToolOptions key={tool.name} />
        </View>
      )}
      <View role="toolbar" aria-label="Tools" style={styles.tools}>
        {DOCK_ITEMS.map(({ toolName, label, icon }) => (
          <View key={toolName} testID={`tool-${toolName}`} style={styles.item}>
            <BarItem
              label={label}
              icon={icon}
              isSelected={toolName === tool.name}
              onPress={() => selectTool(toolName)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { ...shadows.floating, borderRadius: radii.lg },
  options: {
    paddingTop: spacing.xs,
    paddingBottom: 2,
    marginHorizontal: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tools: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  item: { flex: 1, flexDirection: 'row' },
});
