import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, radii, SegmentedControl, shadows, sizes, spacing } from '@/components/ui';
import type { ViewMode } from '@/domain/scene';
import type { PlanStageState } from '@/hooks/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { Joystick } from './Joystick';
import { MiniMap } from './MiniMap';

/** The height of the mode switch, with its margin. */
export const MODE_ROW_HEIGHT = sizes.touchTarget + spacing.md;

const MODE_OPTIONS = [
  { value: 'orbit', label: 'Orbit' },
  { value: 'walk', label: 'Walk' },
] as const;

interface SceneControlsProps extends Pick<PlanStageState, 'stage' | 'walker'> {
  plan: Plan;
  products: ProductIndex;
  mode: ViewMode;
  onModeChange: (mode: ViewMode) => void;
}

/** What floats above the toolbar while no sheet is open. */
export function SceneControls({
  stage,
  walker,
  plan,
  products,
  mode,
  onModeChange,
}: SceneControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      {mode === 'walk' && (
        <View style={styles.row}>
          <Joystick
            onChange={(deflection) => stage.moveCamera((camera) => camera.setJoystick(deflection))}
            onStep={(deflection) => stage.moveCamera((camera) => camera.takeStep(deflection))}
          />
          <MiniMap plan={plan} products={products} walker={walker} />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.spacer} />
        <View style={styles.modes}>
          <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={onModeChange} />
        </View>
        <IconButton
          icon={mode === 'orbit' ? 'expand-outline' : 'locate-outline'}
          label={mode === 'orbit' ? 'Show the whole plan' : 'Back to the start'}
          variant="floating"
          onPress={() => stage.moveCamera((camera) => camera.resetView())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  spacer: { width: sizes.touchTarget, pointerEvents: 'none' },
  modes: { ...shadows.floating, width: 176, borderRadius: radii.sm + 3 },
});
