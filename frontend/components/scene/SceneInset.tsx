import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText, IconButton, radii, shadows, spacing, useTheme } from '@/components/ui';
import { useOpenScene, usePlanStage, useSceneGesture } from '@/hooks/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { GlSurface } from './GlSurface';
import { SceneBackdrop } from './SceneBackdrop';

const AREA = { width: 156, height: 132, top: 2, bottom: 10 };

interface SceneInsetProps {
  planId: string;
  plan: Plan;
  products: ProductIndex;
  onClose: () => void;
}

/** A small live 3D view over the 2D editor. A drag turns it, and a tap opens the full view. */
export function SceneInset({ planId, plan, products, onClose }: SceneInsetProps): ReactElement {
  const { colors } = useTheme();
  const [isGlUnavailable, setIsGlUnavailable] = useState(false);
  const { stage } = usePlanStage({
    plan,
    products,
    selection: null,
    selectionColor: colors.accent,
    area: AREA,
    mode: 'orbit',
  });
  const openScene = useOpenScene(planId);
  const gesture = useSceneGesture(stage, { onTap: openScene });

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label="Open the 3D view"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={openScene}
          testID="scene-inset"
          style={styles.view}
        >
          <SceneBackdrop />
          {isGlUnavailable ? (
            <AppText variant="caption" color="secondaryText" align="center">
              3D isn’t available
            </AppText>
          ) : (
            <GlSurface stage={stage} onUnavailable={() => setIsGlUnavailable(true)} />
          )}
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        label="Close the 3D preview"
        color="secondaryText"
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignSelf: 'flex-end',
    margin: spacing.md,
    padding: 3,
    borderRadius: radii.md + 3,
  },
  view: {
    width: AREA.width,
    height: AREA.height,
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  close: { position: 'absolute', top: -2, right: -2 },
});
