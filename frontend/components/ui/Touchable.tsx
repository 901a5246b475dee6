import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '@/hooks/app/useServices';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_DURATION_MS = 110;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed, and plays a haptic tick. */
export function Touchable({
  onPress,
  pressedScale = 0.96,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => {
        haptics.playTick();
        onPress();
      }}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: PRESS_DURATION_MS }))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
