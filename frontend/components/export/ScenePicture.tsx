import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SceneBackdrop } from '@/components/scene/SceneBackdrop';
import { AppText, radii, spacing, useTheme } from '@/components/ui';
import { FOOTER_TEXT } from '@/domain/export';
import type { CapturedFrame } from '@/services/gl';

interface ScenePictureProps {
  frame: CapturedFrame;
  hasFooter: boolean;
  onLoad: () => void;
}

/** A frame of the 3D view, which is transparent around the plan, on the view's own ground. */
export function ScenePicture({ frame, hasFooter, onLoad }: ScenePictureProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <SceneBackdrop />
      <Image source={{ uri: frame.uri }} fadeDuration={0} onLoad={onLoad} style={frame.size} />
      {hasFooter && (
        <View style={[styles.footer, { backgroundColor: colors.card }]}>
          <AppText allowFontScaling={false} color="secondaryText" style={styles.footerText}>
            {FOOTER_TEXT}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  footerText: { fontSize: 10, lineHeight: 20 },
});
