import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PlanThumbnail } from '@/components/drawing';
import { lightTheme, radii, shadows, ThemeContext, useTheme } from '@/components/ui';
import { createTwoBedroomFlat } from '@/domain/templates';

const ASPECT_RATIO = 1.2;
const PAPER_RATIO = 0.78;
/** Four viewfinder corners in a box of 120 by 100. */
const VIEWFINDER_PATH = 'M2 16V8q0-6 6-6h8M104 2h8q6 0 6 6v8M118 84v8q0 6-6 6h-8M16 98H8q-6 0-6-6v-8';

/** A plan on a sheet of paper, in a viewfinder. */
export const PlanPhotoIllustration = memo(function PlanPhotoIllustration({
  height,
}: {
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  const plan = useMemo(() => ({ ...createTwoBedroomFlat(), items: {} }), []);
  const width = height * ASPECT_RATIO;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height} viewBox="0 0 120 100" style={StyleSheet.absoluteFill}>
        <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.ai} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      <View style={styles.paper}>
        <ThemeContext value={lightTheme}>
          <PlanThumbnail plan={plan} width={width * PAPER_RATIO} height={height * PAPER_RATIO} />
        </ThemeContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  paper: {
    ...shadows.floating,
    borderRadius: radii.sm / 2,
    backgroundColor: lightTheme.colors.card,
    transform: [{ rotate: '-4deg' }],
  },
});
