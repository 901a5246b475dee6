export { EditorContext, useEditor, type Editor } from './useEditor';
export { useEditorController } from './useEditorController';
export { useKeypadField, type KeypadField } from './useKeypadField';
export { usePickedProduct } from './usePickedProduct';
export { useRecentColors } from './useRecentColors';
export { useSizeFields, type SizeFields } from './useSizeFields';
export { useToolHint, useToolHintReset } from './useToolHint';
