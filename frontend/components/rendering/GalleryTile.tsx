import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, spacing, Touchable, useTheme } from '@/components/ui';
import { formatEditDate } from '@/domain/planList';
import { PICTURE_ASPECT_RATIO } from '@/domain/rendering';
import type { GalleryEntry } from '@/types/rendering';

import { RenderingImage } from './RenderingImage';

const STATUS_TEXTS = { queued: 'Rendering…', processing: 'Rendering…', failed: 'Failed, credit refunded' };

interface GalleryTileProps {
  entry: GalleryEntry;
  width: number;
  isLarge: boolean;
  nowMs: number;
}

/** A finished picture opens in the viewer, and any other in its chat. */
export function GalleryTile({ entry, width, isLarge, nowMs }: GalleryTileProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, threadId, title, status } = entry;
  const detail = status === 'done' ? formatEditDate(entry.createdAt, nowMs) : STATUS_TEXTS[status];

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      testID="gallery-tile"
      onPress={() =>
        status === 'done'
          ? navigation.navigate('RenderViewer', { threadId, renderingId: id })
          : navigation.navigate('RenderThread', { threadId })
      }
      style={[styles.tile, { width, backgroundColor: colors.card }]}
    >
      {status === 'done' ? (
        <RenderingImage renderingId={id} size={isLarge ? 'full' : 'thumbnail'} style={styles.picture} />
      ) : (
        <View
          style={[
            styles.picture,
            { backgroundColor: status === 'failed' ? colors.dangerTint : colors.aiTint },
          ]}
        >
          {status === 'failed' ? (
            <Icon name="alert-circle-outline" size={28} color="dangerText" />
          ) : (
            <ActivityIndicator color={colors.ai} />
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, overflow: 'hidden' },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
