import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductSwatches, VariantChips } from '@/components/catalog/ProductOptions';
import { AppText, Button, spacing, useToast } from '@/components/ui';
import { createPiece, removeDuplicatePieces } from '@/domain/ar';
import { formatProductSize } from '@/domain/catalog';
import { EMPTY_PLAN } from '@/domain/plan';
import { useUnits } from '@/hooks/account';
import { usePieceLists, useSystemViewer } from '@/hooks/ar';
import { usePlanContent } from '@/hooks/sync';
import type { ArPiece } from '@/types/ar';

import { PieceTray } from './PieceTray';

interface PiecePanelProps {
  piece: ArPiece | undefined;
  planId: string | undefined;
  onPieceChange: (piece: ArPiece) => void;
}

/** The piece's name, its options and the main button, or the tray from which another is chosen. */
export function PiecePanel({ piece, planId, onPieceChange }: PiecePanelProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const showToast = useToast();
  const { isOpening, openViewer } = useSystemViewer((message) => showToast({ message }));
  const { planPieces, recentPieces, suggestedPieces } = usePieceLists(usePlanContent(planId) ?? EMPTY_PLAN);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  /** Counts the choices from the tray, each of which starts a new row of swatches. */
  const [choiceCount, setChoiceCount] = useState(0);

  function choosePiece(chosenPiece: ArPiece): void {
    setIsTrayOpen(false);
    setChoiceCount(choiceCount + 1);
    onPieceChange(chosenPiece);
  }

  function openCatalog(): void {
    setIsTrayOpen(false);
    navigation.navigate('ArProductPicker');
  }

  if (!piece || isTrayOpen) {
    return (
      <>
        <PanelHeader
          title="Choose a piece"
          subtitle={
            planPieces.length > 0 ? 'Your plan’s pieces come first' : 'Each is shown at its true size'
          }
          action={
            piece && (
              <Button label="Cancel" variant="neutral" size="compact" onPress={() => setIsTrayOpen(false)} />
            )
          }
        />
        <PieceTray
          pieces={removeDuplicatePieces([...planPieces, ...recentPieces, ...suggestedPieces])}
          selectedPiece={piece}
          onSelect={choosePiece}
          onBrowse={openCatalog}
        />
      </>
    );
  }
  return (
    <>
      <PanelHeader
        title={piece.product.name}
        subtitle={formatProductSize(piece, units)}
        action={
          <Button
            label="Change"
            accessibilityLabel="Change piece"
            variant="neutral"
            size="compact"
            onPress={() => setIsTrayOpen(true)}
          />
        }
      />
      <View>
        <ProductSwatches
          key={`${piece.product.id}/${choiceCount}`}
          product={piece.product}
          color={piece.color}
          onChange={(color) => onPieceChange({ ...piece, color })}
        />
        <VariantChips
          product={piece.product}
          variant={piece.variant}
          onChange={(variant) => onPieceChange(createPiece({ ...piece, variant }))}
        />
      </View>
      <Button
        label="Walk around it"
        icon="walk"
        isLoading={isOpening}
        onPress={() => void openViewer(piece)}
      />
    </>
  );
}

interface PanelHeaderProps {
  title: string;
  subtitle: string;
  action: ReactElement | undefined;
}

function PanelHeader({ title, subtitle, action }: PanelHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
