import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GlSurface } from '@/components/scene';
import { ModelNotice } from '@/components/scene/ModelNotice';
import { SceneBackdrop } from '@/components/scene/SceneBackdrop';
import { AppText, Button, Icon, spacing, useTheme } from '@/components/ui';
import type { ViewSize } from '@/domain/drawing';
import { OBSTACLE_MESSAGES } from '@/domain/rendering';
import type { CameraPicker } from '@/hooks/rendering';
import { useSceneGesture } from '@/hooks/scene';

/** The live 3D view, framed exactly as the picture will be. */
export function Viewfinder({ picker, size }: { picker: CameraPicker; size: ViewSize }): ReactElement {
  const { colors } = useTheme();
  const [isGlUnavailable, setIsGlUnavailable] = useState(false);
  const { stage, obstacle, modelCounts } = picker;
  const gesture = useSceneGesture(stage, { onTap: () => undefined });

  return (
    <View style={[styles.frame, size]}>
      <SceneBackdrop />
      {isGlUnavailable ? (
        <View style={styles.message}>
          <Icon name="eye-off-outline" size={28} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" align="center">
            This device can’t show a live preview. Choose a room below, and the picture still renders.
          </AppText>
        </View>
      ) : (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label="Preview of the view"
            testID="viewfinder"
            style={StyleSheet.absoluteFill}
          >
            <GlSurface stage={stage} onUnavailable={() => setIsGlUnavailable(true)} />
          </View>
        </GestureDetector>
      )}
      <View style={styles.notice}>
        <ModelNotice {...modelCounts} onRetry={() => stage.retryModels()} />
      </View>
      {obstacle && (
        <View role="alert" style={[styles.message, { backgroundColor: colors.warningTint }]}>
          <Icon name="videocam-off-outline" size={28} color="warning" />
          <AppText variant="heading" align="center">
            {OBSTACLE_MESSAGES[obstacle]}
          </AppText>
          <Button label="Move it clear" size="compact" onPress={picker.leaveObstacle} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  notice: { padding: spacing.sm, pointerEvents: 'box-none' },
  message: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
