import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useShapeColor } from '@/components/drawing';
import { radii, useTheme } from '@/components/ui';
import { LABEL_FONTS, LOCK_MARK_WIDTH_PX, type Dimension } from '@/domain/drawing';

import { AnchoredBox } from './AnchoredBox';

/** A padlock in a box of 10 by 10, with a margin on its right. */
const LOCK_MARK_PATH =
  'M0.5 4.4h0.9V3a2.3 2.3 0 0 1 4.6 0v1.4h0.9v4.8H0.5zM2.4 4.4H5V3a1.3 1.3 0 0 0 -2.6 0z';

interface DimensionTextProps {
  dimension: Dimension;
  scale: SharedValue<number>;
  testID?: string;
}

export function DimensionText({ dimension, scale, testID }: DimensionTextProps): ReactElement {
  const { colors } = useTheme();
  const color = useShapeColor(dimension.color);
  const backgroundColor = useShapeColor(dimension.backgroundColor);
  const textColor = dimension.variant === 'plain' ? color : colors.onAccent;
  const font = dimension.variant === 'pill' ? LABEL_FONTS.pill : LABEL_FONTS.length;
  return (
    <AnchoredBox box={dimension} scale={scale} testID={testID} style={[styles.box, { backgroundColor }]}>
      {dimension.isLocked && (
        <Svg width={LOCK_MARK_WIDTH_PX} height={LOCK_MARK_WIDTH_PX} viewBox="0 0 10 10" testID="lock-mark">
          <Path d={LOCK_MARK_PATH} fill={textColor} fillRule="evenodd" fillOpacity={0.75} />
        </Svg>
      )}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, font, { color: textColor }]}>
        {dimension.text}
      </Text>
    </AnchoredBox>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderRadius: radii.pill },
  text: { fontWeight: '600' },
});
