import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, radii, shadows, spacing } from '@/components/ui';
import { isFreeEnd } from '@/domain/editor';
import { getLabeledFace } from '@/domain/edits';
import { useEditor } from '@/hooks/editor';

/** The likely next step, above the dock: after drawing a wall or placing an opening, or on an empty plan. */
export function QuickActions(): ReactElement | null {
  const { plan, drawnWall, placedOpeningId, showSheet, selectTool } = useEditor();

  if (drawnWall) {
    const { wallId, end } = drawnWall;
    const { side } = getLabeledFace(plan, { wallId, side: 'right' });
    return (
      <View style={styles.row}>
        <Button
          label="Type length"
          icon="keypad"
          size="compact"
          style={styles.button}
          onPress={() => showSheet({ type: 'wallLength', wallId, side, drawnEnd: end })}
        />
        {isFreeEnd(plan, drawnWall) && (
          <Button
            label="Next wall"
            icon="return-down-forward"
            variant="tinted"
            size="compact"
            style={styles.button}
            onPress={() => showSheet({ type: 'nextWall', ...drawnWall })}
          />
        )}
      </View>
    );
  }

  if (placedOpeningId) {
    return (
      <View style={styles.row}>
        <Button
          label={`Edit ${plan.openings[placedOpeningId].type}`}
          icon="options-outline"
          size="compact"
          style={styles.button}
          onPress={() => showSheet({ type: 'opening', openingId: placedOpeningId })}
        />
      </View>
    );
  }

  if (Object.keys(plan.walls).length > 0) return null;
  return (
    <View style={styles.row}>
      <Button
        label="Type a room’s sizes"
        icon="keypad"
        size="compact"
        style={styles.button}
        onPress={() => {
          selectTool('room');
          showSheet({ type: 'roomShape' });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  button: { ...shadows.floating, flexShrink: 1, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
