import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, useTheme } from '@/components/ui';
import type { Point } from '@/domain/geometry';

import { AnchoredBox } from './AnchoredBox';
import { PanLayer } from './PanLayer';
import type { Viewport } from './useViewport';

const HALO_SIZE = 60;
const RING_SIZE = 20;
const DOT_SIZE = 10;
const BOX = { offsetPx: { x: 0, y: 0 }, angleDeg: 0, widthPx: HALO_SIZE, heightPx: HALO_SIZE, minScale: 0 };

export interface HandleProps {
  viewport: Viewport;
  point: Point;
  /**
   * `active` adds a halo that shows around the finger. `snap` is the dot on a point that was snapped to, and
   * `marker` a dot with a halo where the finger was.
   */
  variant?: 'handle' | 'active' | 'snap' | 'marker';
  testID?: string;
}

export function Handle({ viewport, point, variant = 'handle', testID }: HandleProps): ReactElement {
  const { colors } = useTheme();
  const hasHalo = variant === 'active' || variant === 'marker';
  const isDot = variant === 'snap' || variant === 'marker';
  return (
    <PanLayer viewport={viewport}>
      <AnchoredBox box={{ ...BOX, anchor: point }} scale={viewport.scale} testID={testID}>
        {hasHalo && <View style={[styles.halo, { backgroundColor: colors.accent }]} />}
        {isDot ? (
          <View style={[styles.dot, { backgroundColor: hasHalo ? colors.accent : colors.guide }]} />
        ) : (
          <View style={[styles.ring, { backgroundColor: colors.handle, borderColor: colors.accent }]} />
        )}
      </AnchoredBox>
    </PanLayer>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    opacity: 0.16,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    ...shadows.raised,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
