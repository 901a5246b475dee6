import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';

import { ExportSection } from '@/components/export';
import { ModalSheet, Notice } from '@/components/ui';
import { usePlanSummary } from '@/hooks/sharing';
import type { GlStage } from '@/services/gl';

import { LinkSection } from './LinkSection';

interface ShareSheetProps {
  planId: string;
  /** The 3D view that the sheet was opened from. */
  stage?: GlStage;
  onClose: () => void;
}

export function ShareSheet({ planId, stage, onClose }: ShareSheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const summary = usePlanSummary(planId);
  if (!summary) return null;
  const { name, sharedBy } = summary;

  return (
    <ModalSheet
      title={`Share ${name}`}
      subtitle={
        sharedBy ? `Shared with you by ${sharedBy.displayName}` : 'Anyone with a link can open this plan'
      }
      onClose={onClose}
      testID="share-sheet"
    >
      {/* A modal sheet renders outside the navigator, and both sections open the Paywall. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {sharedBy ? (
            <Notice icon="people-outline" message={`Only ${sharedBy.displayName} can invite more people.`} />
          ) : (
            <LinkSection plan={summary} />
          )}
          <ExportSection planId={planId} stage={stage} />
        </NavigationRouteContext>
      </NavigationContext>
    </ModalSheet>
  );
}
