import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { ShapeCanvas } from '@/components/drawing';
import { radii, shadows, useTheme } from '@/components/ui';
import { drawThumbnail, toScreenPoint } from '@/domain/drawing';
import type { Walker } from '@/domain/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

const MAP_SIZE = 112;
const MARKER_SIZE = 48;
/** The field of view, pointing along +x from the centre of the marker. */
const VIEW_CONE_PATH = 'M24 24 L44 13 A23 23 0 0 1 44 35 Z';

interface MiniMapProps {
  plan: Plan;
  products: ProductIndex;
  walker: SharedValue<Walker | null>;
}

/** The plan from above, with where the user stands and looks. */
export function MiniMap({ plan, products, walker }: MiniMapProps): ReactElement {
  const { colors } = useTheme();
  const { shapes, transform } = useMemo(
    () => drawThumbnail(plan, { width: MAP_SIZE, height: MAP_SIZE }, products),
    [plan, products],
  );
  const markerStyle = useAnimatedStyle(() => {
    const position = walker.get();
    const { x, y } = toScreenPoint(transform, position ?? { x: 0, y: 0 });
    return {
      opacity: position ? 1 : 0,
      transform: [
        { translateX: Math.max(0, Math.min(MAP_SIZE, x)) - MARKER_SIZE / 2 },
        { translateY: Math.max(0, Math.min(MAP_SIZE, y)) - MARKER_SIZE / 2 },
        { rotate: `${position?.headingDeg ?? 0}deg` },
      ],
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label="Map of the plan, showing where you stand"
      pointerEvents="none"
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.map}>
        <ShapeCanvas shapes={shapes} transform={transform} width={MAP_SIZE} height={MAP_SIZE} />
        <Animated.View style={[styles.marker, markerStyle]}>
          <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
            <Path d={VIEW_CONE_PATH} fill={colors.accent} fillOpacity={0.55} />
            <Circle cx={24} cy={24} r={5} fill={colors.accent} stroke={colors.handle} strokeWidth={2} />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, borderRadius: radii.md },
  map: { width: MAP_SIZE, height: MAP_SIZE, borderRadius: radii.md, overflow: 'hidden' },
  marker: { position: 'absolute', top: 0, left: 0 },
});
