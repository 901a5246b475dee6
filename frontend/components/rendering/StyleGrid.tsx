import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  GRID_GAP,
  Icon,
  Notice,
  radii,
  sizes,
  Skeleton,
  spacing,
  Touchable,
  useGridLayout,
  useTheme,
} from '@/components/ui';
import { useListRenderStylesQuery } from '@/store/rendering';
import type { StyleCard } from '@/types/rendering';

import { STYLE_PICTURES } from './stylePictures';

const PICTURE_ASPECT_RATIO = 3 / 2;
const BORDER_WIDTH = 2.5;
const ORIGINAL_CARD = { id: 'original', name: 'My colours', description: 'Just as you drew it' } as const;

interface StyleGridProps {
  /** `null` is the plan's own colours. */
  selectedStyle: StyleCard | null;
  onSelect: (style: StyleCard | null) => void;
}

export function StyleGrid({ selectedStyle, onSelect }: StyleGridProps): ReactElement {
  const { colors } = useTheme();
  const { cardWidth } = useGridLayout(sizes.maxContentWidth);
  const { data: cards = [], isLoading, isError, refetch } = useListRenderStylesQuery();

  function renderCard(style: StyleCard | null): ReactElement {
    const { id, name, description } = style ?? ORIGINAL_CARD;
    const isSelected = style?.id === selectedStyle?.id;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-label={name}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={() => onSelect(style)}
        style={[styles.card, { width: cardWidth, backgroundColor: colors.card }]}
      >
        <Image source={STYLE_PICTURES[id]} style={styles.picture} />
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
        {isSelected && (
          <View style={[styles.selection, { borderColor: colors.accent }]}>
            <View style={[styles.badge, { backgroundColor: colors.accent }]}>
              <Icon name="checkmark" size={16} color="onAccent" />
            </View>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Style" style={styles.grid}>
        {[null, ...cards].map(renderCard)}
        {isLoading && <Skeleton style={[styles.card, { width: cardWidth }]} />}
      </View>
      {isError && (
        <Notice icon="alert-circle-outline" tone="warning" message="We couldn’t load the styles.">
          <Button label="Try again" size="compact" variant="neutral" onPress={refetch} style={styles.retry} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  card: { borderRadius: radii.md, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.md,
  },
  badge: { margin: 6, padding: spacing.xs, borderRadius: radii.pill },
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
