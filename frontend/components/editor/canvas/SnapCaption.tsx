import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, radii, spacing, useTheme } from '@/components/ui';
import type { Point } from '@/domain/geometry';
import type { SnapKind } from '@/domain/tools';

const BOX = { width: 160, height: 32 };

const CAPTIONS: Record<SnapKind, string> = {
  end: 'Wall end',
  corner: 'Corner',
  midpoint: 'Midpoint',
  wall: 'On wall',
  alignment: 'In line',
  square: 'Square',
  angle: '15° step',
  grid: 'Grid',
};

const WEAK_SNAP_KINDS: SnapKind[] = ['square', 'angle', 'grid'];

/** Names what the drag has snapped to, centred on the screen point `center`. */
export function SnapCaption({ kind, center }: { kind: SnapKind; center: Point }): ReactElement {
  const { colors } = useTheme();
  const isWeak = WEAK_SNAP_KINDS.includes(kind);
  const position = [{ translateX: center.x - BOX.width / 2 }, { translateY: center.y - BOX.height / 2 }];
  return (
    <View style={[styles.box, { transform: position }]}>
      <View style={[styles.pill, { backgroundColor: isWeak ? colors.inverse : colors.guide }]}>
        <AppText testID="snap-caption" variant="iconLabel" color="onInverse" numberOfLines={1}>
          {CAPTIONS[kind]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...BOX, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
