import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, radii, shadows, useTheme } from '@/components/ui';
import { getRotationHandle } from '@/domain/drawing';
import type { PlacedItem } from '@/types/plan';

import { AnchoredBox } from './AnchoredBox';
import { PanLayer } from './PanLayer';
import type { Viewport } from './useViewport';

const SIZE = 28;
const ICON_SIZE = 16;

/** The handle that turns an item. A locked item shows a padlock there instead. */
export function ItemHandle({ viewport, item }: { viewport: Viewport; item: PlacedItem }): ReactElement {
  const { colors } = useTheme();
  const box = { ...getRotationHandle(item), angleDeg: 0, widthPx: SIZE, heightPx: SIZE, minScale: 0 };
  return (
    <PanLayer viewport={viewport}>
      <AnchoredBox box={box} scale={viewport.scale} testID={item.locked ? 'item-lock' : 'rotation-handle'}>
        <View
          style={[
            styles.disc,
            { backgroundColor: item.locked ? colors.inverse : colors.accent, borderColor: colors.handle },
          ]}
        >
          {item.locked ? (
            <Icon name="lock-closed" size={ICON_SIZE - 3} color="onInverse" />
          ) : (
            <Icon name="sync" size={ICON_SIZE} color="onAccent" />
          )}
        </View>
      </AnchoredBox>
    </PanLayer>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    ...shadows.raised,
  },
});
