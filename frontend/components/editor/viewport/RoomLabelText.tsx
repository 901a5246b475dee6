import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getRoomLabelFonts, type RoomLabel } from '@/domain/drawing';

import { AnchoredBox } from './AnchoredBox';

export function RoomLabelText({
  label,
  scale,
}: {
  label: RoomLabel;
  scale: SharedValue<number>;
}): ReactElement {
  const { nameFont, areaFont } = getRoomLabelFonts(label.name, label.isCompact);
  return (
    <AnchoredBox box={label} scale={scale} testID={label.key}>
      {label.plateColor !== null && <View style={[styles.plate, { backgroundColor: label.plateColor }]} />}
      {label.name !== null && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.name, nameFont, { color: label.color }]}
        >
          {label.name}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[label.name === null ? styles.name : styles.area, areaFont, { color: label.areaColor }]}
      >
        {label.areaText}
      </Text>
    </AnchoredBox>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', top: -1, right: 0, bottom: -1, left: 0, borderRadius: 6, opacity: 0.82 },
  name: { fontWeight: '600', maxWidth: '100%' },
  area: { fontWeight: '400' },
});
