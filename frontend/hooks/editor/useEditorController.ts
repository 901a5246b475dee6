import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import {
  createRoomPlacement,
  getNearestWallEnd,
  getSelectionSheet,
  getSheetSelection,
  type EditorSheet,
} from '@/domain/editor';
import { addAdjacentRoom } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import type { EditResult } from '@/domain/plan';
import type { LengthTarget, Selection, Tool } from '@/domain/tools/types';
import { useUnits } from '@/hooks/account';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { usePlanProducts } from '@/hooks/catalog';
import type { PlanDocument } from '@/hooks/sync';
import { loadEditorPreferences, recordToolUse } from '@/store/editor';
import { useAppDispatch } from '@/store/hooks';
import { unitsChanged } from '@/store/session';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Units } from '@/types/plan';

import type { Editor, ViewControl } from './useEditor';
import { useEditorState } from './useEditorState';
import { useEditSubmission } from './useEditSubmission';

/** The props of the canvas that follow from the editor's state. */
interface CanvasBinding {
  plan: Plan;
  products: ProductIndex;
  units: Units;
  tool: Tool;
  selection: Selection | null;
  markedPoint: Point | undefined;
  isReadOnly: boolean;
  onEdit(result: EditResult): boolean;
  onSelect(selection: Selection | null): void;
  onAmbiguousTap(candidates: Selection[], tapPoint: Point): void;
  onLengthPress(target: LengthTarget): void;
  onWallDrawn(wall: { wallId: string; end: Point }): void;
}

interface EditorController {
  editor: Editor;
  canvasBinding: CanvasBinding;
  messageText: string | null;
}

/** A room that is being placed is shown as part of the plan before it is saved. */
function getCanvasContent(
  plan: Plan,
  sheet: EditorSheet | undefined,
  placedOpeningId: string | null,
): Pick<CanvasBinding, 'plan' | 'selection'> {
  if (!sheet)
    return { plan, selection: placedOpeningId ? { type: 'opening', openingId: placedOpeningId } : null };
  if (sheet.type !== 'roomPlacement') return { plan, selection: getSheetSelection(plan, sheet) };
  const result = addAdjacentRoom(plan, sheet.placement);
  return result.status === 'applied'
    ? { plan: result.plan, selection: { type: 'room', roomId: result.roomId } }
    : { plan, selection: { type: 'room', roomId: sheet.placement.roomId } };
}

export function useEditorController(
  planId: string,
  planDocument: PlanDocument,
  viewControl: ViewControl,
): EditorController {
  const { plan } = planDocument;
  const isReadOnly = planDocument.readOnlyReason !== null;
  const products = usePlanProducts(plan);
  const units = useUnits();
  const storeDispatch = useAppDispatch();
  const { state, dispatch, navigation } = useEditorState(plan, isReadOnly);
  const { messageText, ...submission } = useEditSubmission(planDocument, units);
  const { placedOpeningId } = state;
  const tool = state.tools[state.toolName];
  const topSheet: EditorSheet | undefined = state.sheets[state.sheets.length - 1];
  const [previewedEdit, previewEdit] = useState<EditResult | null>(null);
  const shownPlan = previewedEdit?.status === 'applied' ? previewedEdit.plan : plan;
  const canvasContent = useMemo(
    () => getCanvasContent(shownPlan, topSheet, placedOpeningId),
    [shownPlan, topSheet, placedOpeningId],
  );
  // The canvas reports a drawn wall before the plan that holds it has rendered.
  const editedPlanRef = useRef(plan);

  useEffect(() => void storeDispatch(loadEditorPreferences()), [storeDispatch]);

  const hasSheet = topSheet !== undefined;
  const selectTool = (toolName: Tool['name']): void => dispatch({ type: 'toolSelected', toolName });
  const isFocused = useIsFocused();
  useBackHandler(
    () => (hasSheet ? navigation.popSheet() : selectTool('select')),
    isFocused && (hasSheet || tool.name === 'measure'),
  );

  const editor: Editor = {
    ...navigation,
    ...submission,
    ...viewControl,
    planId,
    planName: planDocument.name,
    plan,
    products,
    units,
    isReadOnly,
    tool,
    tools: state.tools,
    sheets: state.sheets,
    drawnWall: state.drawnWall,
    placedOpeningId,
    previewEdit,
    setUnits: (newUnits) => storeDispatch(unitsChanged(newUnits)),
    selectTool,
    configureTool: (configuredTool) => dispatch({ type: 'toolConfigured', tool: configuredTool }),
    inspectSelection: (selection) => navigation.pushSheet(getSelectionSheet(plan, selection)),
  };

  const editingBinding: CanvasBinding = {
    ...canvasContent,
    markedPoint: topSheet?.type === 'selectionStack' ? topSheet.tapPoint : undefined,
    products,
    units,
    tool,
    isReadOnly,
    onEdit: (result) => {
      if (!submission.applyEdit(result) || result.status !== 'applied') return false;
      editedPlanRef.current = result.plan;
      void storeDispatch(recordToolUse(tool.name));
      return true;
    },
    onSelect: (selection) => {
      if (!selection) return navigation.closeSheets();
      // An opening that the rendered plan lacks was placed by this same gesture.
      if (selection.type === 'opening' && !(selection.openingId in plan.openings)) {
        return dispatch({ type: 'openingPlaced', openingId: selection.openingId });
      }
      navigation.showSheet(getSelectionSheet(plan, selection));
      void storeDispatch(recordToolUse('select'));
    },
    onAmbiguousTap: (candidates, tapPoint) =>
      navigation.showSheet({ type: 'selectionStack', candidates, tapPoint }),
    onLengthPress: (target) => {
      if (target.type === 'wallFace') return navigation.showSheet({ ...target, type: 'wallLength' });
      if (hasSheet) navigation.showSheet({ type: 'opening', openingId: target.openingId });
      navigation.pushSheet(target);
    },
    onWallDrawn: ({ wallId, end }) =>
      dispatch({ type: 'wallDrawn', drawnWall: getNearestWallEnd(editedPlanRef.current, wallId, end) }),
  };

  if (topSheet?.type !== 'roomPlacement') return { editor, canvasBinding: editingBinding, messageText };

  const selectAdjacentRoom = (selection: Selection | null | undefined): void => {
    if (selection?.type !== 'room' || !plan.rooms[selection.roomId]?.isEnclosed) return;
    navigation.replaceSheet({
      type: 'roomPlacement',
      placement: {
        ...createRoomPlacement(plan, topSheet.placement.shape, selection.roomId),
        label: topSheet.placement.label,
      },
    });
  };
  const placementBinding: CanvasBinding = {
    ...editingBinding,
    tool: state.tools.select,
    isReadOnly: true,
    onSelect: selectAdjacentRoom,
    onAmbiguousTap: (candidates) => selectAdjacentRoom(candidates.find(({ type }) => type === 'room')),
  };
  return { editor, canvasBinding: placementBinding, messageText };
}
