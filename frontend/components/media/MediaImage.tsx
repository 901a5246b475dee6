import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Skeleton, useTheme } from '@/components/ui';
import { useMediaFile } from '@/hooks/media';
import { getMediaPath } from '@/store/media';

const FADE_DURATION_MS = 160;

/** `path` is any API path whose content never changes. */
type MediaSource = { mediaKey: string; path?: never } | { path: string; mediaKey?: never };

type MediaImageProps = MediaSource & {
  /** For screen readers. Without it the picture is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Gives the size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** A private picture of the signed-in account. Once seen, it also shows offline. */
export function MediaImage({
  label,
  contentFit = 'cover',
  style,
  testID,
  ...source
}: MediaImageProps): ReactElement {
  const { colors } = useTheme();
  const path = source.mediaKey === undefined ? source.path : getMediaPath(source.mediaKey);
  const { uri, hasFailed } = useMediaFile(path);
  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      testID={testID}
      style={[styles.frame, hasFailed && { backgroundColor: colors.field }, style]}
    >
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={path}
          contentFit={contentFit}
          // A copy in the image view's own disk cache would outlive the account's files.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !hasFailed && <Skeleton style={[StyleSheet.absoluteFill, styles.skeleton]} />}
      {hasFailed && <Icon name="image-outline" size={28} color="disabledText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  skeleton: { borderRadius: 0 },
});
