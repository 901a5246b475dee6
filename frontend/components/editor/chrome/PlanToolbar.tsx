import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ShareSheet } from '@/components/sharing/ShareSheet';
import { BarItem } from '@/components/ui';
import { useOpenAr } from '@/hooks/ar';
import { useEditor } from '@/hooks/editor';
import { useOpenStudio } from '@/hooks/rendering';
import { useOpenScene } from '@/hooks/scene';
import { useShareSheet } from '@/hooks/sharing';
import type { GlStage } from '@/services/gl';

import { ToolbarFrame } from './ToolbarFrame';

interface PlanToolbarProps {
  planId: string;
  isReadOnly: boolean;
  /** The 3D view on screen, which the Share sheet can export. */
  stage?: GlStage;
}

/** The bar at the bottom of a plan's screens. Its screen must call `usePickedProduct`. */
export function PlanToolbar({ planId, isReadOnly, stage }: PlanToolbarProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const { viewType } = useEditor();
  const openScene = useOpenScene(planId);
  const openAr = useOpenAr();
  const openStudio = useOpenStudio();
  const shareSheet = useShareSheet();
  return (
    <>
      <ToolbarFrame role="toolbar" label="Plan">
        <BarItem
          label="Catalogue"
          icon="bed-outline"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('ProductPicker', { planId, originRouteName: route.name })}
        />
        {viewType === '2d' ? (
          <BarItem label="3D" icon="cube-outline" onPress={openScene} />
        ) : (
          <BarItem
            label="2D"
            icon="map-outline"
            onPress={() => navigation.dispatch(StackActions.popTo('Editor', { planId }))}
          />
        )}
        <BarItem label="AR" icon="scan-outline" onPress={() => openAr({ planId })} />
        <BarItem label="Render" icon="sparkles-outline" onPress={() => openStudio(planId)} />
        <BarItem label="Share" icon="share-outline" onPress={() => shareSheet.open(planId)} />
      </ToolbarFrame>
      {shareSheet.planId && (
        <ShareSheet planId={shareSheet.planId} stage={stage} onClose={shareSheet.close} />
      )}
    </>
  );
}
