import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Dialog, ListRow, spacing } from '@/components/ui';
import { getPaperLayout, PAPER_NAMES, type PaperName } from '@/domain/export';
import { useBillingStatus } from '@/hooks/billing';
import type { GlStage } from '@/services/gl';
import type { Plan } from '@/types/plan';

import { usePlanExport } from './usePlanExport';

interface ExportControlsProps {
  /** Has at least one wall or item. */
  plan: Plan;
  name: string;
  stage?: GlStage;
}

export function ExportControls({ plan, name, stage }: ExportControlsProps): ReactElement {
  const capabilities = useBillingStatus()?.capabilities;
  const { captureHost, runningType, exportPlan } = usePlanExport(plan, name);
  const [isChoosingPaper, setIsChoosingPaper] = useState(false);
  const isLocked = !capabilities?.canExport;

  function exportPdf(paperName: PaperName): void {
    setIsChoosingPaper(false);
    void exportPlan({ type: 'pdf', paperName });
  }

  function renderPaper(paperName: PaperName): ReactElement {
    const { sizePt, scaleDenominator } = getPaperLayout(plan, paperName);
    return (
      <ListRow
        key={paperName}
        title={paperName}
        subtitle={sizePt.width > sizePt.height ? 'Landscape' : 'Portrait'}
        value={`1:${scaleDenominator}`}
        onPress={() => exportPdf(paperName)}
      />
    );
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          label="PNG"
          variant="outline"
          icon={isLocked ? 'lock-closed-outline' : 'image-outline'}
          isLoading={runningType === 'png'}
          onPress={() => void exportPlan({ type: 'png' })}
          style={styles.button}
        />
        <Button
          label="PDF to scale"
          variant="outline"
          icon={isLocked ? 'lock-closed-outline' : 'document-outline'}
          isLoading={runningType === 'pdf'}
          onPress={() => (isLocked ? exportPdf('A4') : setIsChoosingPaper(true))}
          style={styles.button}
        />
        {stage && (
          <Button
            label="PNG of this 3D view"
            variant="outline"
            icon={isLocked ? 'lock-closed-outline' : 'cube-outline'}
            isLoading={runningType === 'scene'}
            onPress={() => void exportPlan({ type: 'scene', stage })}
            style={[styles.button, styles.wideButton]}
          />
        )}
      </View>
      <AppText variant="caption" color="secondaryText">
        {capabilities?.hasExportFooter === false
          ? 'Your exports have no footer, and you may use them commercially.'
          : 'Exports carry a small footer. Commercial use needs Professional.'}
      </AppText>
      {isChoosingPaper && (
        <Dialog
          title="Paper size"
          message="Each is drawn at the largest scale that fits. Print at 100% to keep it true."
          onDismiss={() => setIsChoosingPaper(false)}
        >
          <View>{PAPER_NAMES.map(renderPaper)}</View>
          <Button label="Cancel" variant="neutral" onPress={() => setIsChoosingPaper(false)} />
        </Dialog>
      )}
      {captureHost}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: spacing.sm },
  wideButton: { width: '100%' },
});
