import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SheetHeader } from '@/components/ui';
import { useEditor } from '@/hooks/editor';

interface EditorSheetHeaderProps {
  title: string;
  subtitle?: string;
  warning?: string;
  accessory?: ReactNode;
}

/** Shows a back button when another sheet lies under this one. */
export function EditorSheetHeader({
  title,
  subtitle,
  warning,
  accessory,
}: EditorSheetHeaderProps): ReactElement {
  const { sheets, popSheet, closeSheets } = useEditor();
  // The sheet is not modal, so a screen reader does not notice it by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <SheetHeader
      title={title}
      subtitle={subtitle}
      warning={warning}
      accessory={accessory}
      onBack={sheets.length > 1 ? popSheet : undefined}
      onClose={closeSheets}
    />
  );
}
