import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useShapeColor } from '@/components/drawing';
import type { Dimension } from '@/domain/drawing';
import { getAngleDeg, getDistance, getMidpoint, scaleVector, subtractPoints } from '@/domain/geometry';

import { DimensionText } from './DimensionText';
import { layerStyles } from './layerStyles';

const LINE_WIDTH = 1.5;
const TICK_LENGTH = 10;

interface PillDimensionProps {
  dimension: Dimension;
  scale: SharedValue<number>;
  testID?: string;
}

/** A pill and its line, for a `PanLayer`. The line is made of views, so moving it repaints no SVG surface. */
export function PillDimension({ dimension, scale, testID }: PillDimensionProps): ReactElement {
  const backgroundColor = useShapeColor(dimension.color);
  const { start, end, normal, distancePx } = dimension.line;
  const lengthCm = getDistance(start, end);
  const { x, y } = getMidpoint(start, end);
  const { x: shiftX, y: shiftY } = scaleVector(normal, distancePx);
  const rotate = `${getAngleDeg(subtractPoints(end, start))}deg`;
  const animatedStyle = useAnimatedStyle(() => {
    const width = lengthCm * scale.get() + LINE_WIDTH;
    return {
      width,
      transform: [
        { translateX: x * scale.get() + shiftX - width / 2 },
        { translateY: y * scale.get() + shiftY - TICK_LENGTH / 2 },
        { rotate },
      ],
    };
  });
  return (
    <>
      <Animated.View style={[layerStyles.item, styles.line, animatedStyle]}>
        <View style={[styles.tick, { backgroundColor }]} />
        <View style={[styles.span, { backgroundColor }]} />
        <View style={[styles.tick, { backgroundColor }]} />
      </Animated.View>
      <DimensionText dimension={dimension} scale={scale} testID={testID} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', height: TICK_LENGTH },
  tick: { width: LINE_WIDTH, height: TICK_LENGTH },
  span: { flex: 1, height: LINE_WIDTH },
});
