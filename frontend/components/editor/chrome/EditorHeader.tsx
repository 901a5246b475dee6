import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBadge } from '@/components/sync';
import { AppText, IconButton, radii, shadows, spacing, useTheme } from '@/components/ui';
import { getIndoorAreaCm2 } from '@/domain/edits';
import { formatArea } from '@/domain/units';
import { useEditor } from '@/hooks/editor';
import type { PlanDocument } from '@/hooks/sync';

export const HEADER_HEIGHT = 60;
const FADE_HEIGHT = 12;
/** On a narrower screen the area would be cut off. The summary has it too. */
const MIN_WIDTH_FOR_AREA = 360;

interface EditorHeaderProps {
  planDocument: PlanDocument;
  onBack: () => void;
}

export function EditorHeader({ planDocument, onBack }: EditorHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { plan, planName, units, isReadOnly, undo, redo, showSheet } = useEditor();
  const { width } = useWindowDimensions();
  const areaCm2 = getIndoorAreaCm2(plan);
  const showsArea = areaCm2 > 0 && width >= MIN_WIDTH_FOR_AREA;

  return (
    <View
      style={[
        styles.header,
        { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top, backgroundColor: colors.canvas },
      ]}
    >
      <LinearGradient colors={[colors.canvas, `${colors.canvas}00`]} style={styles.fade} />
      <IconButton icon="chevron-back" label="Back" variant="floating" onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {planName}
        </AppText>
        <SyncBadge
          state={planDocument.syncState}
          isSaving={planDocument.isSaving}
          suffix={showsArea ? formatArea(areaCm2, units) : undefined}
        />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  history: { ...shadows.floating, flexDirection: 'row', borderRadius: radii.pill },
});
