import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Joystick } from '@/components/scene/Joystick';
import {
  AppText,
  Button,
  Card,
  Chip,
  ChipRow,
  contentColumn,
  Screen,
  ScreenHeader,
  spacing,
} from '@/components/ui';
import { getDistinctRoomName } from '@/domain/editor/descriptions';
import { listViewableRooms, PICTURE_ASPECT_RATIO } from '@/domain/rendering';
import { useUnits } from '@/hooks/account';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { usePlanProducts } from '@/hooks/catalog';
import { useCameraPicker } from '@/hooks/rendering';
import type { Plan } from '@/types/plan';
import type { PictureView } from '@/types/rendering';

import { CameraMap } from './CameraMap';
import { Viewfinder } from './Viewfinder';

const MAX_VIEWFINDER_HEIGHT_RATIO = 0.42;
/** On a shorter screen the joystick stands beside the map. */
const MIN_HEIGHT_FOR_STACKED_CONTROLS = 760;
const MAX_LISTED_ROOM_COUNT = 40;
const HINTS = {
  walk: 'Drag the picture to look around. Walk with the joystick, or touch the map to stand there.',
  orbit: 'Drag the picture to turn the plan, and pinch to zoom. Touch the map to step inside.',
};

interface ViewStepProps {
  plan: Plan;
  initialView: PictureView | null;
  confirmLabel: string;
  onConfirm: (view: PictureView) => void;
  onBack: () => void;
}

/** Sets the camera, by walking or from above. */
export function ViewStep({
  plan,
  initialView,
  confirmLabel,
  onConfirm,
  onBack,
}: ViewStepProps): ReactElement {
  const windowSize = useWindowDimensions();
  const units = useUnits();
  const products = usePlanProducts(plan);
  const width = Math.round(
    Math.min(windowSize.width, windowSize.height * MAX_VIEWFINDER_HEIGHT_RATIO * PICTURE_ASPECT_RATIO),
  );
  const height = Math.round(width / PICTURE_ASPECT_RATIO);
  const area = useMemo(() => ({ width, height, top: 0, bottom: 0 }), [width, height]);
  const rooms = useMemo(() => listViewableRooms(plan).slice(0, MAX_LISTED_ROOM_COUNT), [plan]);
  const picker = useCameraPicker(plan, products, area, initialView);
  const { stage, mode } = picker;
  const isStacked = windowSize.height >= MIN_HEIGHT_FOR_STACKED_CONTROLS;
  useBackHandler(onBack, useIsFocused());

  function confirmView(): void {
    const view = picker.getView();
    if (view) onConfirm(view);
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Choose the view" onBack={onBack} />}
      footer={<Button label={confirmLabel} isDisabled={picker.obstacle !== null} onPress={confirmView} />}
    >
      <Viewfinder picker={picker} size={{ width, height }} />
      <View style={styles.controls}>
        <ChipRow>
          <Chip
            label="From above"
            icon="cube-outline"
            variant="card"
            isSelected={mode === 'orbit'}
            onPress={picker.showFromAbove}
          />
          {rooms.map((room) => (
            <Chip
              key={room.id}
              label={getDistinctRoomName(plan, room, units)}
              variant="card"
              isSelected={room.id === picker.roomId}
              onPress={() => picker.showRoom(room.id)}
            />
          ))}
        </ChipRow>
        <Card style={[styles.card, !isStacked && styles.cardRow]}>
          <CameraMap plan={plan} products={products} picker={picker} />
          <View style={styles.joystickRow}>
            {isStacked && (
              <AppText variant="caption" color="secondaryText" style={styles.hint}>
                {HINTS[mode]}
              </AppText>
            )}
            {mode === 'walk' && (
              <Joystick
                onChange={(deflection) => stage.moveCamera((camera) => camera.setJoystick(deflection))}
                onStep={(deflection) => stage.moveCamera((camera) => camera.takeStep(deflection))}
              />
            )}
          </View>
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...contentColumn,
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  card: { flex: 1, padding: spacing.md },
  cardRow: { flexDirection: 'row' },
  joystickRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1, paddingLeft: spacing.xs },
});
