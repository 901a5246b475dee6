import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GlSurface } from '@/components/scene';
import { ModelNotice } from '@/components/scene/ModelNotice';
import { SceneBackdrop } from '@/components/scene/SceneBackdrop';
import { MODE_ROW_HEIGHT, SceneControls } from '@/components/scene/SceneControls';
import { SceneMessage } from '@/components/scene/SceneMessage';
import { spacing, useTheme } from '@/components/ui';
import { describeScene, isPlanEmpty, type ViewMode } from '@/domain/scene';
import { usePlanStage, useSceneGesture } from '@/hooks/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

interface ViewerSceneProps {
  plan: Plan;
  products: ProductIndex;
  insets: { top: number; bottom: number };
  onShow2d: () => void;
}

/** The 3D view with orbit and walk, and nothing to select. */
export function ViewerScene({ plan, products, insets, onShow2d }: ViewerSceneProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [mode, setMode] = useState<ViewMode>('orbit');
  const [isGlUnavailable, setIsGlUnavailable] = useState(false);
  const area = useMemo(
    () => ({ width, height, top: insets.top, bottom: insets.bottom + MODE_ROW_HEIGHT }),
    [width, height, insets],
  );
  const { stage, walker, modelCounts } = usePlanStage({
    plan,
    products,
    selection: null,
    selectionColor: colors.accent,
    area,
    mode,
  });
  const gesture = useSceneGesture(stage, { onTap: () => undefined });

  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <SceneBackdrop />
      {isGlUnavailable || isPlanEmpty(plan) ? (
        <SceneMessage
          reason={isGlUnavailable ? 'unavailable' : 'emptyForViewer'}
          insets={insets}
          onShowEditor={onShow2d}
        />
      ) : (
        <>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={describeScene(plan)}
              testID="scene"
              style={StyleSheet.absoluteFill}
            >
              <GlSurface stage={stage} onUnavailable={() => setIsGlUnavailable(true)} />
            </View>
          </GestureDetector>
          <View style={[styles.controls, { bottom: insets.bottom }]}>
            <View style={styles.notice}>
              <ModelNotice {...modelCounts} onRetry={() => stage.retryModels()} />
            </View>
            <SceneControls
              stage={stage}
              walker={walker}
              plan={plan}
              products={products}
              mode={mode}
              onModeChange={setMode}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  notice: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
