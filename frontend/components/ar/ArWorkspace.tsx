import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, IconButton, radii, shadows, sizes, spacing, useTheme } from '@/components/ui';
import type { TrackingStatus } from '@/domain/ar';
import { useServices } from '@/hooks/app/useServices';
import { useArStage, useIsScreenActive, usePieceModel, type MissingHardware } from '@/hooks/ar';
import type { ArPiece } from '@/types/ar';

import { ApproximationNote } from './ApproximationNote';
import { ModelFailureNotice } from './ModelFailureNotice';
import { PhoneHeightPanel } from './PhoneHeightPanel';
import { PieceLayer } from './PieceLayer';
import { PiecePanel } from './PiecePanel';
import { StatusPill, type PillStatus } from './StatusPill';

const TURN_STEP_DEG = 45;
/** Keeps the status bar readable over a bright picture. */
const TOP_SCRIM = ['rgba(0, 0, 0, 0.4)', 'rgba(0, 0, 0, 0)'] as const;

interface ArWorkspaceProps {
  piece: ArPiece | undefined;
  planId: string | undefined;
  onPieceChange: (piece: ArPiece) => void;
  onHardwareMissing: (hardware: MissingHardware) => void;
}

function getPillStatus(status: TrackingStatus, hasPiece: boolean, isModelLoading: boolean): PillStatus {
  if (!hasPiece) return 'choosing';
  return status === 'placed' && isModelLoading ? 'loading' : status;
}

/** The camera's picture with the piece over it, and the controls. */
export function ArWorkspace({
  piece,
  planId,
  onPieceChange,
  onHardwareMissing,
}: ArWorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive();
  const [isAdjustingHeight, setIsAdjustingHeight] = useState(false);
  const { status: modelStatus, model, retry } = usePieceModel(piece);
  const { stage, status, labelPoints } = useArStage({
    piece,
    model,
    isActive,
    onMotionTimeout: () => onHardwareMissing('motion'),
  });

  return (
    <View style={styles.screen}>
      {isActive && <StatusBar style="light" />}
      {isActive && <camera.Feed onError={() => onHardwareMissing('camera')} />}
      {piece && (
        <PieceLayer
          piece={piece}
          stage={stage}
          labelPoints={labelPoints}
          onUnavailable={() => onHardwareMissing('graphics')}
        />
      )}
      <LinearGradient colors={TOP_SCRIM} style={[styles.scrim, { height: insets.top + spacing.xxl }]} />

      <View style={[styles.topBar, { marginTop: insets.top + spacing.sm }]}>
        <View style={styles.leading}>
          <IconButton icon="chevron-back" label="Back" variant="floating" onPress={navigation.goBack} />
        </View>
        <View style={styles.status}>
          <StatusPill status={getPillStatus(status, piece !== undefined, modelStatus === 'loading')} />
        </View>
        <View style={styles.trailing} />
      </View>
      {modelStatus === 'failed' && (
        <View style={styles.notice}>
          <ModelFailureNotice onRetry={retry} />
        </View>
      )}

      <View
        style={styles.bottom}
        onLayout={({ nativeEvent: { layout } }) =>
          stage.updateSession((session) => session.setBottomInset(layout.height))
        }
      >
        {piece && !isAdjustingHeight && (
          <View style={styles.tools}>
            <ApproximationNote onPress={() => setIsAdjustingHeight(true)} />
            {status === 'placed' && (
              <IconButton
                icon="refresh-outline"
                label="Turn the piece"
                variant="floating"
                onPress={() => stage.updateSession((session) => session.rotatePiece(TURN_STEP_DEG))}
              />
            )}
          </View>
        )}
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {isAdjustingHeight ? (
            <PhoneHeightPanel onClose={() => setIsAdjustingHeight(false)} />
          ) : (
            <PiecePanel piece={piece} planId={planId} onPieceChange={onPieceChange} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  topBar: { flexDirection: 'row', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  // Equal sides centre the pill on the screen for as long as it clears the back button.
  leading: { flex: 1, minWidth: sizes.touchTarget + spacing.sm, pointerEvents: 'box-none' },
  status: { flexShrink: 1, pointerEvents: 'none' },
  trailing: { flex: 1, pointerEvents: 'none' },
  notice: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  bottom: { ...contentColumn, marginTop: 'auto', gap: spacing.sm, pointerEvents: 'box-none' },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    ...shadows.sheet,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
});
