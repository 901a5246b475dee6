import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon, radii, shadows, useTheme } from '@/components/ui';
import { getVectorLength, scaleVector, type Point } from '@/domain/geometry';

const PAD_SIZE = 112;
const KNOB_SIZE = 52;
const TRAVEL = (PAD_SIZE - KNOB_SIZE) / 2 + 6;
const DEAD_ZONE_RATIO = 0.12;
const AT_REST: Point = { x: 0, y: 0 };
const STEP_ACTIONS = [
  { name: 'increment', label: 'Step forward' },
  { name: 'decrement', label: 'Step back' },
];

interface JoystickProps {
  /** `deflection` is within the unit circle, with y down. */
  onChange: (deflection: Point) => void;
  /** One step for a screen-reader user, in the direction of `deflection`. */
  onStep: (deflection: Point) => void;
}

export function Joystick({ onChange, onStep }: JoystickProps): ReactElement {
  const { colors } = useTheme();
  const knobOffset = useSharedValue(AT_REST);
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get().x }, { translateY: knobOffset.get().y }],
  }));
  const stopWalking = useEffectEvent(() => onChange(AT_REST));
  useEffect(() => () => stopWalking(), []);

  function moveKnob({ x, y }: Point): void {
    const offset = { x: x - PAD_SIZE / 2, y: y - PAD_SIZE / 2 };
    const deflection = scaleVector(offset, 1 / Math.max(TRAVEL, getVectorLength(offset)));
    knobOffset.set(scaleVector(deflection, TRAVEL));
    onChange(getVectorLength(deflection) < DEAD_ZONE_RATIO ? AT_REST : deflection);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => moveKnob(event))
    .onUpdate((event) => moveKnob(event))
    .onFinalize(() => moveKnob({ x: PAD_SIZE / 2, y: PAD_SIZE / 2 }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Walk"
        accessibilityHint="Swipe up to step forward, or down to step back"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep({ x: 0, y: nativeEvent.actionName === 'increment' ? -1 : 1 })
        }
        testID="joystick"
        style={[styles.pad, { backgroundColor: colors.backdrop, borderColor: `${colors.handle}66` }]}
      >
        <Animated.View style={[styles.knob, { backgroundColor: colors.card }, knobStyle]}>
          <Icon name="move" size={22} color="secondaryText" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  pad: { ...circle, width: PAD_SIZE, height: PAD_SIZE, borderWidth: 1.5 },
  knob: { ...circle, ...shadows.floating, width: KNOB_SIZE, height: KNOB_SIZE },
});
