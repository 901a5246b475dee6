import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanCanvas, type PlanCanvasHandle, type PlanCanvasProps } from '@/components/editor/canvas';
import { IconButton, spacing } from '@/components/ui';

const ignoreEvent = (): void => undefined;

/** Leaves only pan and zoom. */
const VIEWING_PROPS = {
  tool: { name: 'select' },
  selection: null,
  isReadOnly: true,
  onEdit: () => false,
  onSelect: ignoreEvent,
  onAmbiguousTap: ignoreEvent,
  onLengthPress: ignoreEvent,
  onWallDrawn: ignoreEvent,
} as const;

export function ViewerCanvas(
  props: Pick<PlanCanvasProps, 'plan' | 'products' | 'units' | 'insets'>,
): ReactElement {
  const canvasRef = useRef<PlanCanvasHandle>(null);
  return (
    <>
      <PlanCanvas {...props} {...VIEWING_PROPS} ref={canvasRef} />
      <IconButton
        icon="expand-outline"
        label="Fit to screen"
        variant="floating"
        onPress={() => canvasRef.current?.fitToScreen()}
        style={[styles.fitButton, { bottom: props.insets.bottom + spacing.md }]}
      />
    </>
  );
}

const styles = StyleSheet.create({ fitButton: { position: 'absolute', right: spacing.md } });
