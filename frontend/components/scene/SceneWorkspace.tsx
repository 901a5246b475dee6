import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CanvasMessage } from '@/components/editor/chrome/CanvasMessage';
import { EditorHeader } from '@/components/editor/chrome/EditorHeader';
import { HEADER_HEIGHT } from '@/components/editor/chrome/PlanHeader';
import { PlanToolbar } from '@/components/editor/chrome/PlanToolbar';
import { TOOLBAR_HEIGHT } from '@/components/editor/chrome/ToolbarFrame';
import { EditorSheetHost } from '@/components/editor/sheets/EditorSheetHost';
import { EditorPresence } from '@/components/sharing/EditorPresence';
import { SyncNotices } from '@/components/sync';
import { spacing, useTheme } from '@/components/ui';
import type { EditorSheet } from '@/domain/editor';
import type { Point } from '@/domain/geometry';
import { describeScene, getTapSheets, isPlanEmpty, type ViewMode } from '@/domain/scene';
import type { Selection } from '@/domain/tools/types';
import { EditorContext, useEditorController, usePickedProduct } from '@/hooks/editor';
import { usePlanStage, useSceneGesture } from '@/hooks/scene';
import type { PlanDocument } from '@/hooks/sync';

import { GlSurface } from './GlSurface';
import { ModelNotice } from './ModelNotice';
import { SceneBackdrop } from './SceneBackdrop';
import { MODE_ROW_HEIGHT, SceneControls } from './SceneControls';
import { SceneMessage } from './SceneMessage';

interface SceneWorkspaceProps {
  planId: string;
  planDocument: PlanDocument;
  onShowEditor: () => void;
}

/** The 3D view of a loaded plan, under the editor's own header, toolbar and sheets. */
export function SceneWorkspace({ planId, planDocument, onShowEditor }: SceneWorkspaceProps): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [mode, setMode] = useState<ViewMode>('orbit');
  const [isGlUnavailable, setIsGlUnavailable] = useState(false);
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);
  const { editor, canvasBinding, messageText } = useEditorController(planId, planDocument, {
    viewType: '3d',
    getViewCenter: (): Point => stage.getViewCenter(),
    fitPlanAfterSheets: (): void => stage.moveCamera((camera) => camera.resetView()),
  });
  const { plan, products, selection } = canvasBinding;

  const top = safeArea.top + HEADER_HEIGHT;
  const bottom = sheetHeight ?? safeArea.bottom + TOOLBAR_HEIGHT + MODE_ROW_HEIGHT;
  const area = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
  const { stage, walker, modelCounts } = usePlanStage({
    plan,
    products,
    selection,
    selectionColor: colors.accent,
    area,
    mode,
  });
  usePickedProduct(editor);

  function inspectSelection(tapped: Selection | null): void {
    editor.closeSheets();
    if (tapped) getTapSheets(plan, tapped, editor.isReadOnly).forEach(editor.pushSheet);
  }

  function showChanges(entityIds: readonly string[]): void {
    if (entityIds.length > 0) setMode('orbit');
    stage.moveCamera((camera) => camera.focusEntities(entityIds));
  }

  const gesture = useSceneGesture(stage, {
    onTap: inspectSelection,
    onEdit: editor.isReadOnly ? undefined : editor.applyEdit,
  });

  const sheet: EditorSheet | undefined = editor.sheets[editor.sheets.length - 1];
  const hasScene = !isGlUnavailable && !isPlanEmpty(plan);

  return (
    <EditorContext value={editor}>
      <View
        testID="scene-workspace"
        style={styles.workspace}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        <SceneBackdrop />
        {hasScene ? (
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={describeScene(plan)}
              accessibilityHint="To change a wall, floor or piece, open More, then Rooms and walls"
              testID="scene"
              style={StyleSheet.absoluteFill}
            >
              <GlSurface stage={stage} onUnavailable={() => setIsGlUnavailable(true)} />
            </View>
          </GestureDetector>
        ) : (
          <SceneMessage
            reason={isGlUnavailable ? 'unavailable' : 'empty'}
            insets={area}
            onShowEditor={onShowEditor}
          />
        )}
        <View style={styles.top}>
          <EditorHeader planDocument={planDocument} onBack={onShowEditor} />
          <View style={styles.notices}>
            {!sheet && <EditorPresence planId={planId} />}
            <SyncNotices planId={planId} onShowChanges={showChanges} />
            {messageText && <CanvasMessage text={messageText} isWarning />}
            {hasScene && !sheet && <ModelNotice {...modelCounts} onRetry={() => stage.retryModels()} />}
          </View>
        </View>
        {sheet ? (
          <EditorSheetHost sheet={sheet} onHeightChange={setSheetHeight} />
        ) : (
          <View style={styles.bottom}>
            {hasScene && (
              <SceneControls
                stage={stage}
                walker={walker}
                plan={editor.plan}
                products={products}
                mode={mode}
                onModeChange={setMode}
              />
            )}
            <PlanToolbar
              planId={planId}
              isReadOnly={editor.isReadOnly}
              stage={hasScene ? stage : undefined}
            />
          </View>
        )}
      </View>
    </EditorContext>
  );
}

const overlay = { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden' },
  top: { ...overlay, top: 0 },
  bottom: { ...overlay, bottom: 0 },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
