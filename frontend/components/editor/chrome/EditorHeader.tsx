import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SyncBadge } from '@/components/sync';
import { IconButton, radii, shadows, useTheme } from '@/components/ui';
import { getIndoorAreaCm2 } from '@/domain/edits';
import { formatArea } from '@/domain/units';
import { useEditor } from '@/hooks/editor';
import type { PlanDocument } from '@/hooks/sync';

import { PlanHeader } from './PlanHeader';

/** On a narrower screen the area would be cut off. The summary has it too. */
const MIN_WIDTH_FOR_AREA = 360;

interface EditorHeaderProps {
  planDocument: PlanDocument;
  onBack: () => void;
}

export function EditorHeader({ planDocument, onBack }: EditorHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { plan, planName, units, isReadOnly, undo, redo, showSheet } = useEditor();
  const { width } = useWindowDimensions();
  const areaCm2 = getIndoorAreaCm2(plan);
  const showsArea = areaCm2 > 0 && width >= MIN_WIDTH_FOR_AREA;

  return (
    <PlanHeader
      title={planName}
      subtitle={
        <SyncBadge
          state={planDocument.syncState}
          isSaving={planDocument.isSaving}
          suffix={showsArea ? formatArea(areaCm2, units) : undefined}
        />
      }
      onBack={onBack}
    >
      {!isReadOnly && (
        <View style={[styles.history, { backgroundColor: colors.card }]}>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            isDisabled={!planDocument.canUndo}
            onPress={undo}
          />
          <IconButton
            icon="arrow-redo-outline"
            label="Redo"
            isDisabled={!planDocument.canRedo}
            onPress={redo}
          />
        </View>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        variant="floating"
        onPress={() => showSheet({ type: 'menu' })}
      />
    </PlanHeader>
  );
}

const styles = StyleSheet.create({
  history: { ...shadows.floating, flexDirection: 'row', borderRadius: radii.pill },
});
