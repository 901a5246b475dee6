import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PRODUCT_IMAGE_ASPECT_RATIO, ProductImage } from '@/components/catalog/ProductImage';
import { GlSurface } from '@/components/scene';
import {
  AppText,
  Button,
  lightColors,
  lightTheme,
  radii,
  spacing,
  ThemeContext,
  useTheme,
} from '@/components/ui';
import { useTurntable } from '@/hooks/objects';
import { useProductModel } from '@/hooks/scene';
import type { Product } from '@/types/catalog';

const DRAG_DEG_PER_POINT = 0.6;
/** A vertical drag is left to the screen's scroll view. */
const DRAG_THRESHOLD = 8;
const ACCESSIBLE_STEP_DEG = 45;

/** The model, which a drag turns. Without the model or without graphics, its picture stands in. */
export function Turntable({ product, height }: { product: Product; height: number }): ReactElement {
  const { colors } = useTheme();
  const { status, model, retry } = useProductModel(product.modelKey);
  const stage = useTurntable(product, model);
  const [isGlUnavailable, setIsGlUnavailable] = useState(false);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => stage.rotateBy(changeX * DRAG_DEG_PER_POINT));

  function renderContent(): ReactElement {
    if (status === 'loading')
      return <ActivityIndicator aria-label="Loading the model" color={lightColors.ai} />;
    if (status === 'failed' || isGlUnavailable) {
      return (
        <>
          <ProductImage product={product} width={0.7 * height * PRODUCT_IMAGE_ASPECT_RATIO} />
          {status === 'failed' && (
            <Button
              label="Load the 3D model"
              icon="refresh"
              variant="tinted"
              size="compact"
              onPress={retry}
            />
          )}
        </>
      );
    }
    return (
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`3D model of ${product.name}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            stage.rotateBy(actionName === 'increment' ? ACCESSIBLE_STEP_DEG : -ACCESSIBLE_STEP_DEG)
          }
          collapsable={false}
          style={StyleSheet.absoluteFill}
          testID="turntable"
        >
          <GlSurface stage={stage} onUnavailable={() => setIsGlUnavailable(true)} />
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.hint}>
            Drag to turn
          </AppText>
        </View>
      </GestureDetector>
    );
  }

  return (
    <View style={[styles.frame, { height, backgroundColor: colors.productGround }]}>
      {/* The ground is light in both themes. */}
      <ThemeContext value={lightTheme}>{renderContent()}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg, overflow: 'hidden' },
  hint: { position: 'absolute', left: spacing.lg, bottom: spacing.md },
});
