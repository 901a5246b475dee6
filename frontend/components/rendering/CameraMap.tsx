import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { WalkerMap } from '@/components/scene/WalkerMap';
import { drawThumbnail, toPlanPoint } from '@/domain/drawing';
import { clampNumber, type Point } from '@/domain/geometry';
import type { CameraPicker } from '@/hooks/rendering';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

interface CameraMapProps {
  plan: Plan;
  products: ProductIndex;
  picker: CameraPicker;
}

/** The plan from above. A finger on it places the camera. */
export function CameraMap({ plan, products, picker }: CameraMapProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const thumbnail = useMemo(
    () => (width > 0 && height > 0 ? drawThumbnail(plan, { width, height }, products) : null),
    [plan, products, width, height],
  );

  function placeCamera({ x, y }: Point): void {
    const screenPoint = { x: clampNumber(x, 0, width), y: clampNumber(y, 0, height) };
    if (thumbnail) picker.moveTo(toPlanPoint(thumbnail.transform, screenPoint));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('camera-map')
    .minDistance(0)
    .onBegin(placeCamera)
    .onUpdate(placeCamera);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Map of the plan, showing the camera"
        testID="camera-map"
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        <View style={StyleSheet.absoluteFill}>
          {thumbnail && (
            <WalkerMap thumbnail={thumbnail} width={width} height={height} walker={picker.walker} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
