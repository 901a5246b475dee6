import { useEffect, type ReactElement } from 'react';

import { Sheet } from '@/components/ui';
import { getSheetKey, type EditorSheet } from '@/domain/editor';
import { useEditor } from '@/hooks/editor';

import { SheetContent } from './SheetContent';

const LIST_SHEET_TYPES: EditorSheet['type'][] = ['summary', 'outline', 'roomOutline', 'selectionStack'];
/** A list and the item inspector leave part of the plan in view. Other sheets are as tall as their controls need. */
const LIST_HEIGHT_RATIO = 0.62;
const FORM_HEIGHT_RATIO = 0.88;

interface EditorSheetHostProps {
  sheet: EditorSheet;
  /** Must keep its identity. It receives `null` when the sheet closes. */
  onHeightChange: (height: number | null) => void;
}

/** One sheet stays open and swaps its content, so the next control is under the finger at once. */
export function EditorSheetHost({ sheet, onHeightChange }: EditorSheetHostProps): ReactElement {
  const { closeSheets } = useEditor();
  useEffect(() => () => onHeightChange(null), [onHeightChange]);
  const isList = LIST_SHEET_TYPES.includes(sheet.type);
  const sheetKey = getSheetKey(sheet);
  return (
    <Sheet
      // Each list gets a sheet of its own, so that it opens scrolled to the top.
      key={isList ? sheetKey : 'form'}
      testID="editor-sheet"
      maxHeightRatio={isList || sheet.type === 'item' ? LIST_HEIGHT_RATIO : FORM_HEIGHT_RATIO}
      onClose={closeSheets}
      onHeightChange={onHeightChange}
    >
      <SheetContent key={sheetKey} sheet={sheet} />
    </Sheet>
  );
}
