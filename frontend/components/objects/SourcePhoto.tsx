import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media';
import { radii, useTheme } from '@/components/ui';

const BACKDROP_OPACITY = 0.16;

/** An object's whole photo, over a faint enlargement that fills the space its parent leaves. */
export function SourcePhoto({ photoKey }: { photoKey: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.card }]}>
      <MediaImage mediaKey={photoKey} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <MediaImage
        mediaKey={photoKey}
        label="Your photo"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.lg, overflow: 'hidden' },
  backdrop: { opacity: BACKDROP_OPACITY, transform: [{ scale: 4 }] },
});
