import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { GlSurface } from '@/components/scene/GlSurface';
import { DIMENSIONS } from '@/domain/ar';
import { formatItemSize } from '@/domain/catalog';
import { useUnits } from '@/hooks/account';
import { usePlacementGesture } from '@/hooks/ar';
import type { ArStage, LabelPoints } from '@/services/ar/ArStage';
import type { ArPiece } from '@/types/ar';

import { DimensionLabel } from './DimensionLabel';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Place it in the middle of the view' }];

interface PieceLayerProps {
  piece: ArPiece;
  stage: ArStage;
  labelPoints: SharedValue<LabelPoints>;
  onUnavailable: () => void;
}

/** The piece and its labels over the camera's picture, and the surface that takes its gestures. */
export function PieceLayer({ piece, stage, labelPoints, onUnavailable }: PieceLayerProps): ReactElement {
  const units = useUnits();
  const gesture = usePlacementGesture(stage);
  return (
    <>
      <GlSurface stage={stage} onUnavailable={onUnavailable} />
      {DIMENSIONS.map((dimension) => (
        <DimensionLabel
          key={dimension}
          dimension={dimension}
          text={formatItemSize(piece[dimension], units)}
          labelPoints={labelPoints}
        />
      ))}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          aria-label={`${piece.product.name} in your room`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() =>
            stage.updateSession((session) => session.placePiece(session.getReticlePoint()))
          }
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </>
  );
}
