import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, sizes, Skeleton, spacing } from '@/components/ui';
import { getContentBounds } from '@/domain/drawing';
import { usePlanDocument } from '@/hooks/sync';
import type { GlStage } from '@/services/gl';

import { ExportControls } from './ExportControls';

interface ExportSectionProps {
  planId: string;
  /** The 3D view that is on screen, if any. */
  stage?: GlStage;
}

export function ExportSection({ planId, stage }: ExportSectionProps): ReactElement {
  const { status, plan, name } = usePlanDocument(planId);

  function renderContent(): ReactElement {
    if (status === 'loading') return <Skeleton style={styles.skeleton} />;
    if (status === 'ready' && getContentBounds(plan))
      return <ExportControls plan={plan} name={name} stage={stage} />;
    return (
      <AppText color="secondaryText">
        {status === 'ready'
          ? 'Draw a wall first, and then you can export the plan.'
          : 'This plan isn’t on your phone yet. Open it with a connection to export it.'}
      </AppText>
    );
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="secondaryText">
        Export
      </AppText>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm }, skeleton: { height: sizes.button } });
