import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ProductImage } from '@/components/catalog/ProductImage';
import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { getPieceKey } from '@/domain/ar';
import { formatProductSize, getVariantModel } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import type { ArPiece } from '@/types/ar';

const TILE_WIDTH = 104;
const PICTURE_HEIGHT = 78;
const RING_WIDTH = 2;

interface PieceTrayProps {
  pieces: readonly ArPiece[];
  selectedPiece?: ArPiece;
  onSelect: (piece: ArPiece) => void;
  /** Adds a first tile that opens the catalogue. */
  onBrowse?: () => void;
}

/** A row of pieces that scrolls through its parent's gutters. */
export function PieceTray({ pieces, selectedPiece, onSelect, onBrowse }: PieceTrayProps): ReactElement {
  const selectedKey = selectedPiece && getPieceKey(selectedPiece);
  return (
    <FlatList
      horizontal
      testID="piece-tray"
      data={pieces}
      extraData={selectedKey}
      keyExtractor={getPieceKey}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={onBrowse && <CatalogTile onPress={onBrowse} />}
      renderItem={({ item }) => (
        <PieceTile
          piece={item}
          isSelected={getPieceKey(item) === selectedKey}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

interface PieceTileProps {
  piece: ArPiece;
  isSelected: boolean;
  onPress: () => void;
}

function PieceTile({ piece, isSelected, onPress }: PieceTileProps): ReactElement {
  const { colors } = useTheme();
  const { product, color, variant } = piece;
  return (
    <Touchable
      aria-label={`${product.name}, ${formatProductSize(piece, useUnits())}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View
        style={[
          styles.picture,
          {
            backgroundColor: colors.productGround,
            borderColor: isSelected ? colors.accent : colors.separator,
          },
        ]}
      >
        <ProductImage
          product={product}
          color={color}
          modelKey={getVariantModel(product, variant).modelKey}
          width={TILE_WIDTH - 2 * RING_WIDTH}
        />
      </View>
      <TileName name={product.name} isAccented={isSelected} />
    </Touchable>
  );
}

function CatalogTile({ onPress }: { onPress: () => void }): ReactElement {
  const { accentTint } = useTheme().colors;
  return (
    <Touchable aria-label="Browse the catalogue" onPress={onPress} style={styles.catalogTile}>
      <View style={[styles.picture, { backgroundColor: accentTint, borderColor: accentTint }]}>
        <Icon name="search" size={24} color="accentText" />
      </View>
      <TileName name="Browse" isAccented />
    </Touchable>
  );
}

function TileName({ name, isAccented }: { name: string; isAccented: boolean }): ReactElement {
  return (
    <AppText
      variant="iconLabel"
      color={isAccented ? 'accentText' : 'text'}
      align="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={styles.name}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { width: TILE_WIDTH, gap: spacing.xs },
  catalogTile: { width: 68, gap: spacing.xs },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  name: { fontSize: 12, lineHeight: 15 },
});
