import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductImage } from '@/components/catalog/ProductImage';
import { FloorPreview } from '@/components/drawing';
import { IconTile, ListRow, useTheme, type IconName } from '@/components/ui';
import { describeSelection } from '@/domain/editor';
import { findProduct, getItemModelKey } from '@/domain/items';
import type { Selection } from '@/domain/tools/types';
import { useEditor } from '@/hooks/editor';
import type { PlacedItem, Plan, Room } from '@/types/plan';

export const PICTURE_SIZE = 44;

export function RoomPicture({ room }: { room: Room }): ReactElement {
  if (room.kind === 'solid') return <IconTile icon="glyph-column" tone="neutral" size={PICTURE_SIZE} />;
  return (
    <View style={styles.tile}>
      <FloorPreview
        material={room.floorMaterial}
        color={room.floorColor}
        width={PICTURE_SIZE}
        height={PICTURE_SIZE}
      />
    </View>
  );
}

function ItemPicture({ item }: { item: PlacedItem }): ReactElement {
  const { colors } = useTheme();
  const product = findProduct(item, useEditor().products);
  if (!product) return <IconTile icon="cube-outline" tone="neutral" size={PICTURE_SIZE} />;
  return (
    <View style={[styles.tile, { backgroundColor: colors.field }]}>
      <ProductImage
        product={product}
        modelKey={getItemModelKey(item, product)}
        color={item.color}
        width={PICTURE_SIZE}
        height={PICTURE_SIZE}
      />
    </View>
  );
}

function getIconName(plan: Plan, selection: Exclude<Selection, { type: 'room' | 'item' }>): IconName {
  if (selection.type === 'wall') return `glyph-${plan.walls[selection.wallId].kind}`;
  return selection.type === 'opening' ? `glyph-${plan.openings[selection.openingId].type}` : 'glyph-angle';
}

function SelectionPicture({ selection }: { selection: Selection }): ReactElement {
  const { plan } = useEditor();
  if (selection.type === 'room') return <RoomPicture room={plan.rooms[selection.roomId]} />;
  if (selection.type === 'item') return <ItemPicture item={plan.items[selection.itemId]} />;
  return <IconTile icon={getIconName(plan, selection)} tone="neutral" size={PICTURE_SIZE} />;
}

interface SelectionRowProps {
  selection: Selection;
  onPress: () => void;
}

export function SelectionRow({ selection, onPress }: SelectionRowProps): ReactElement {
  const { plan, products, units } = useEditor();
  return (
    <ListRow
      {...describeSelection(plan, selection, units, products)}
      leading={<SelectionPicture selection={selection} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: PICTURE_SIZE * 0.3, overflow: 'hidden' },
});
