import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, radii, spacing, useTheme, useToast } from '@/components/ui';
import { isChangeSetEmpty } from '@/domain/plan';
import { applyPictureColors, findViewRoom } from '@/domain/rendering';
import { usePlanProducts } from '@/hooks/catalog';
import { getEditRefusalMessage, type PlanDocument } from '@/hooks/sync';
import type { Rendering } from '@/types/rendering';

const MAX_SWATCH_COUNT = 7;
const UNDO_DURATION_MS = 8000;

interface ApplyColorsDialogProps {
  rendering: Rendering;
  planDocument: PlanDocument;
  onClose: () => void;
}

export function ApplyColorsDialog({
  rendering,
  planDocument,
  onClose,
}: ApplyColorsDialogProps): ReactElement {
  const { colors } = useTheme();
  const showToast = useToast();
  const { plan } = planDocument;
  const products = usePlanProducts(plan);
  const room = findViewRoom(plan, rendering.view);
  const { wallColor, floor, itemColors } = rendering.colors;
  const swatches = [
    ...new Set([wallColor, floor.color, ...Object.values(itemColors)].flatMap((color) => color ?? [])),
  ];

  function applyColors(roomId: string | null): void {
    onClose();
    const edit = applyPictureColors(plan, products, rendering.colors, roomId);
    if (edit.status === 'refused') return showToast({ message: getEditRefusalMessage('read_only') });
    if (isChangeSetEmpty(edit.changes)) return showToast({ message: 'Your plan has these colours already' });
    const outcome = planDocument.applyEdit(edit);
    if (outcome.status === 'refused') return showToast({ message: getEditRefusalMessage(outcome.reason) });
    showToast({
      message: 'Colours applied to your plan',
      action: { label: 'Undo', onPress: planDocument.undo },
      durationMs: UNDO_DURATION_MS,
    });
  }

  return (
    <Dialog
      title="Apply these colours to my plan"
      message="The walls, floor and furniture take this picture’s colours. One undo brings yours back."
      onDismiss={onClose}
    >
      <View aria-hidden style={[styles.swatches, { borderColor: colors.outline }]}>
        {swatches.slice(0, MAX_SWATCH_COUNT).map((color) => (
          <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
        ))}
      </View>
      {room && <Button label={`${room.label ?? 'This room'} only`} onPress={() => applyColors(room.id)} />}
      <Button
        label="The whole plan"
        variant={room ? 'tinted' : 'primary'}
        onPress={() => applyColors(null)}
      />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  swatch: { flex: 1, height: 40 },
});
