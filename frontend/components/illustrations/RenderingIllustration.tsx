import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STYLE_PICTURES } from '@/components/rendering/stylePictures';
import { shadows, useTheme } from '@/components/ui';

const ASPECT_RATIO = 4 / 3;
// Both are fractions of the height.
const BORDER_RATIO = 0.025;
const RADIUS_RATIO = 0.09;

const SAMPLES = [
  { style: 'industrial', rotate: '-9deg', shiftRatio: -0.26, scale: 0.78 },
  { style: 'glam', rotate: '9deg', shiftRatio: 0.26, scale: 0.78 },
  { style: 'scandinavian', rotate: '0deg', shiftRatio: 0, scale: 1 },
] as const;

/** Three renderings of one room. The outer two reach a fifth of the width beyond its box. */
export function RenderingIllustration({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  const width = height * ASPECT_RATIO;
  return (
    <View aria-hidden style={{ width, height }}>
      {SAMPLES.map(({ style, rotate, shiftRatio, scale }) => (
        <View
          key={style}
          style={[
            styles.frame,
            {
              padding: height * BORDER_RATIO,
              borderRadius: height * (RADIUS_RATIO + BORDER_RATIO),
              backgroundColor: colors.card,
              transform: [{ translateX: shiftRatio * width }, { rotate }, { scale }],
            },
          ]}
        >
          <Image source={STYLE_PICTURES[style]} style={{ flex: 1, borderRadius: height * RADIUS_RATIO }} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...StyleSheet.absoluteFill, ...shadows.floating } });
