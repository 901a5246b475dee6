import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LabelBox } from '@/domain/drawing';

import { layerStyles } from './layerStyles';
import { roundToPixel } from './PanLayer';

interface AnchoredBoxProps {
  box: LabelBox;
  scale: SharedValue<number>;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** A view of constant size that stays on its plan point inside a `PanLayer`, and hides below its `minScale`. */
export function AnchoredBox({ box, scale, style, testID, children }: AnchoredBoxProps): ReactElement {
  const { widthPx, heightPx, minScale } = box;
  const { x, y } = box.anchor;
  const shiftX = box.offsetPx.x - widthPx / 2;
  const shiftY = box.offsetPx.y - heightPx / 2;
  const rotate = `${box.angleDeg}deg`;
  const animatedStyle = useAnimatedStyle(() => {
    const currentScale = scale.get();
    return {
      opacity: currentScale >= minScale ? 1 : 0,
      transform: [
        { translateX: roundToPixel(x * currentScale + shiftX) },
        { translateY: roundToPixel(y * currentScale + shiftY) },
        { rotate },
      ],
    };
  });
  return (
    <Animated.View
      testID={testID}
      style={[layerStyles.item, { width: widthPx, height: heightPx }, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
