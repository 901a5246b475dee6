import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeGroup } from '@/components/drawing';
import { INK, type Page, type PageText } from '@/domain/export';

const LINE_HEIGHT_RATIO = 1.6;
/** How much of a text's box lies to the left of its `x`. */
const ANCHOR_RATIOS: Record<PageText['align'], number> = { left: 0, center: 0.5, right: 1 };

function getTextStyle(text: PageText, boxWidth: number, zoom: number): TextStyle {
  const lineHeight = text.fontSize * LINE_HEIGHT_RATIO * zoom;
  return {
    position: 'absolute',
    left: text.x * zoom - boxWidth * ANCHOR_RATIOS[text.align],
    top: text.y * zoom - lineHeight / 2,
    width: boxWidth,
    lineHeight,
    fontSize: text.fontSize * zoom,
    fontWeight: text.isBold ? '600' : '400',
    color: text.color,
    textAlign: text.align,
    transform: [{ rotate: `${text.angleDeg}deg` }],
  };
}

/** Text is native, because react-native-svg on Android draws Arabic one unjoined letter at a time. */
export function PageView({ page, width }: { page: Page; width: number }): ReactElement {
  const zoom = width / page.width;
  return (
    <View style={styles.page}>
      <Svg width={width} height={page.height * zoom} viewBox={`0 0 ${page.width} ${page.height}`}>
        {page.layers.map((layer, index) => (
          <ShapeGroup key={index} {...layer} />
        ))}
      </Svg>
      {page.texts.map((text, index) => (
        <Text key={index} allowFontScaling={false} style={getTextStyle(text, width, zoom)}>
          {text.text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden', backgroundColor: INK.paper } });
