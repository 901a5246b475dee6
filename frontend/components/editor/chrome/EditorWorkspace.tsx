import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SceneInset } from '@/components/scene/SceneInset';
import { EditorPresence } from '@/components/sharing/EditorPresence';
import { PRESENCE_PILL_HEIGHT } from '@/components/sharing/PresencePill';
import { SyncNotices } from '@/components/sync';
import { spacing, useTheme } from '@/components/ui';
import { TRACING_HINT, type EditorSheet } from '@/domain/editor';
import { EditorContext, useEditorController, usePickedProduct, useToolHint } from '@/hooks/editor';
import { useTracingLayer } from '@/hooks/photo/useTracing';
import { useSceneInset } from '@/hooks/scene';
import { useSharedBy } from '@/hooks/sharing';
import type { PlanDocument } from '@/hooks/sync';

import { PlanCanvas, type PlanCanvasHandle } from '../canvas';
import { EditorSheetHost } from '../sheets/EditorSheetHost';
import { BottomControls } from './BottomControls';
import { CanvasMessage } from './CanvasMessage';
import { EditorHeader } from './EditorHeader';
import { EmptyPlanHint } from './EmptyPlanHint';
import { HEADER_HEIGHT } from './PlanHeader';

/** The canvas fits the plan on its first layout, before the dock and the toolbar have been measured. */
const ESTIMATED_CONTROLS_HEIGHT = 125;
/** One line of a first-use hint, with its margin. */
const HINT_HEIGHT = 42;

interface EditorWorkspaceProps {
  planId: string;
  planDocument: PlanDocument;
  onBack: () => void;
}

/** The editor of a loaded plan: the canvas fills the screen, and the controls float over it. */
export function EditorWorkspace({ planId, planDocument, onBack }: EditorWorkspaceProps): ReactElement {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const canvasRef = useRef<PlanCanvasHandle>(null);
  const isFitPendingRef = useRef(false);
  const { editor, canvasBinding, messageText } = useEditorController(planId, planDocument, {
    viewType: '2d',
    getViewCenter: () => canvasRef.current?.getViewCenter() ?? { x: 0, y: 0 },
    fitPlanAfterSheets: () => {
      isFitPendingRef.current = true;
    },
  });
  const [highlightedIds, setHighlightedIds] = useState<readonly string[]>([]);
  const [isDragging, setIsDragging] = useState(false);
  const [noticeHeight, setNoticeHeight] = useState(useSharedBy(planId) ? PRESENCE_PILL_HEIGHT : 0);
  const [controlsHeight, setControlsHeight] = useState(safeArea.bottom + ESTIMATED_CONTROLS_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);
  usePickedProduct(editor);
  const sceneInset = useSceneInset(planId);
  const tracing = useTracingLayer(planId, canvasBinding.plan);
  const firstUseHint = useToolHint(editor.tool.name);
  const toolHint = tracing && !planDocument.canUndo ? TRACING_HINT : firstUseHint;

  const sheet: EditorSheet | undefined = editor.sheets[editor.sheets.length - 1];
  const isEmpty = Object.keys(editor.plan.walls).length === 0;
  const hasItems = Object.keys(editor.plan.items).length > 0;
  const showsHints = !sheet && !isDragging && !editor.isReadOnly;
  const shownToolHint = showsHints && !isEmpty ? toolHint : null;
  const top = safeArea.top + HEADER_HEIGHT + noticeHeight + (shownToolHint ? HINT_HEIGHT : 0);
  const bottom = sheetHeight ?? controlsHeight;
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  useEffect(() => {
    if (sheetHeight !== null || !isFitPendingRef.current) return;
    isFitPendingRef.current = false;
    canvasRef.current?.fitToScreen();
  }, [sheetHeight]);

  return (
    <EditorContext value={editor}>
      <View style={[styles.workspace, { backgroundColor: colors.canvas }]}>
        <PlanCanvas
          {...canvasBinding}
          ref={canvasRef}
          highlightedIds={highlightedIds}
          insets={insets}
          tracing={tracing}
          onDragStateChange={setIsDragging}
        />
        {showsHints && isEmpty && !hasItems && <EmptyPlanHint toolName={editor.tool.name} insets={insets} />}
        <View style={styles.top}>
          <EditorHeader planDocument={planDocument} onBack={onBack} />
          <View style={styles.notices} onLayout={(event) => setNoticeHeight(event.nativeEvent.layout.height)}>
            {!sheet && <EditorPresence planId={planId} />}
            <SyncNotices planId={planId} onShowChanges={setHighlightedIds} />
          </View>
          <View style={styles.message}>
            {messageText && !isDragging && <CanvasMessage text={messageText} isWarning />}
            {!messageText && shownToolHint && <CanvasMessage text={shownToolHint} />}
          </View>
          {sceneInset.isShown && !isEmpty && (
            <SceneInset
              planId={planId}
              plan={canvasBinding.plan}
              products={editor.products}
              onClose={sceneInset.close}
            />
          )}
        </View>
        {sheet ? (
          <EditorSheetHost sheet={sheet} onHeightChange={setSheetHeight} />
        ) : (
          <BottomControls
            readOnlyReason={planDocument.readOnlyReason}
            onFitToScreen={() => canvasRef.current?.fitToScreen()}
            onOpenSceneInset={sceneInset.isShown || isEmpty ? undefined : sceneInset.open}
            onHeightChange={setControlsHeight}
          />
        )}
      </View>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden' },
  top: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  notices: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, pointerEvents: 'none' },
});
