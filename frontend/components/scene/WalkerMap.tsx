import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { ShapeCanvas } from '@/components/drawing';
import { radii, useTheme } from '@/components/ui';
import { toScreenPoint, type Thumbnail, type ViewSize } from '@/domain/drawing';
import type { Walker } from '@/domain/scene';

const MARKER_SIZE = 48;
/** The field of view, pointing along +x from the centre of the marker. */
const VIEW_CONE_PATH = 'M24 24 L44 13 A23 23 0 0 1 44 35 Z';

interface WalkerMapProps extends ViewSize {
  thumbnail: Thumbnail;
  walker: SharedValue<Walker | null>;
}

/** The plan from above, with where the user stands and looks. */
export function WalkerMap({ thumbnail, width, height, walker }: WalkerMapProps): ReactElement {
  const { colors } = useTheme();
  const { shapes, transform } = thumbnail;
  const markerStyle = useAnimatedStyle(() => {
    const position = walker.get();
    const { x, y } = toScreenPoint(transform, position ?? { x: 0, y: 0 });
    return {
      opacity: position ? 1 : 0,
      transform: [
        { translateX: Math.max(0, Math.min(width, x)) - MARKER_SIZE / 2 },
        { translateY: Math.max(0, Math.min(height, y)) - MARKER_SIZE / 2 },
        { rotate: `${position?.headingDeg ?? 0}deg` },
      ],
    };
  });

  return (
    <View style={[styles.map, { width, height }]}>
      <ShapeCanvas shapes={shapes} transform={transform} width={width} height={height} />
      <Animated.View style={[styles.marker, markerStyle]}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Path d={VIEW_CONE_PATH} fill={colors.accent} fillOpacity={0.55} />
          <Circle cx={24} cy={24} r={5} fill={colors.accent} stroke={colors.handle} strokeWidth={2} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.md, overflow: 'hidden', pointerEvents: 'none' },
  marker: { position: 'absolute', top: 0, left: 0 },
});
