import Animated from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

export const AnimatedGroup = Animated.createAnimatedComponent(G);
export const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface GroupTransformProps {
  matrix: number[];
  translate: string;
  scale: number;
}

/**
 * One transform in both forms that a group needs. Reanimated writes past react-native-svg's JavaScript
 * to the native view, which reads only `matrix`; a React render derives the same matrix from the other two.
 * `transform` would not do: Android applies it about the centre of the group's bounds.
 */
export function getGroupTransformProps(scale: number, offsetX: number, offsetY: number): GroupTransformProps {
  'worklet';
  return { matrix: [scale, 0, 0, scale, offsetX, offsetY], translate: `${offsetX}, ${offsetY}`, scale };
}
