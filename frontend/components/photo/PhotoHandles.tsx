import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { lightColors, radii, sizes } from '@/components/ui';
import { addPoints, type Point } from '@/domain/geometry';
import { toViewPoint } from '@/domain/photo';
import { useHandleDrag, type HandleCallbacks } from '@/hooks/photo/useHandleDrag';

import { PhotoLoupe } from './PhotoLoupe';
import type { StageView } from './PhotoStage';

/** A screen reader moves a handle by this fraction of the photo. */
const STEP = 0.02;
const STEP_ACTIONS = [
  { name: 'left', label: 'Move left', offset: { x: -STEP, y: 0 } },
  { name: 'right', label: 'Move right', offset: { x: STEP, y: 0 } },
  { name: 'up', label: 'Move up', offset: { x: 0, y: -STEP } },
  { name: 'down', label: 'Move down', offset: { x: 0, y: STEP } },
];
const ACCESSIBILITY_ACTIONS = STEP_ACTIONS.map(({ name, label }) => ({ name, label }));

interface PhotoHandlesProps extends StageView, HandleCallbacks {
  uri: string;
  /** Fractions of the photo's width and height. */
  points: readonly Point[];
  /** One for each of `points`, for screen readers. */
  labels: readonly string[];
}

/** A layer of `PhotoStage` with points that a finger drags under a loupe. Two fingers zoom. */
export function PhotoHandles({
  uri,
  layout,
  stageSize,
  pinchGesture,
  points,
  labels,
  ...callbacks
}: PhotoHandlesProps): ReactElement {
  const { gesture, activeIndex } = useHandleDrag(layout, points, callbacks);

  function stepHandle(index: number, actionName: string): void {
    const action = STEP_ACTIONS.find(({ name }) => name === actionName);
    if (action) callbacks.onMoveHandle(index, addPoints(points[index], action.offset));
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(gesture, pinchGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {points.map((point, index) => {
          const { x, y } = toViewPoint(layout, point);
          return (
            <View
              key={labels[index]}
              accessible
              aria-label={labels[index]}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => stepHandle(index, nativeEvent.actionName)}
              style={[styles.target, { transform: [{ translateX: x }, { translateY: y }] }]}
            >
              <View style={styles.ring} />
            </View>
          );
        })}
        <PhotoLoupe
          uri={uri}
          layout={layout}
          stageSize={stageSize}
          focus={activeIndex === null ? null : points[activeIndex]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The photo stays visible through the ring, and the two colours show on paper and on a dark table.
  ring: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: lightColors.accent,
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
    boxShadow: `0 0 0 2px ${lightColors.handle}`,
  },
});
