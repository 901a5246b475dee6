import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EditorPlaceholder } from '@/components/editor/chrome/EditorPlaceholder';
import { SceneWorkspace } from '@/components/scene/SceneWorkspace';
import { PlanCatalogProvider } from '@/components/sharing/PlanCatalogProvider';
import { usePlanDocument } from '@/hooks/sync';
import type { RootStackParamList } from '@/types/navigation';

export function SceneScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { planId } = useRoute<RouteProp<RootStackParamList, 'Scene'>>().params;
  const planDocument = usePlanDocument(planId);

  if (planDocument.status === 'ready') {
    return (
      <PlanCatalogProvider planId={planId}>
        <SceneWorkspace
          key={planId}
          planId={planId}
          planDocument={planDocument}
          onShowEditor={() => navigation.popTo('Editor', { planId })}
        />
      </PlanCatalogProvider>
    );
  }
  return (
    <EditorPlaceholder
      status={planDocument.status}
      name={planDocument.name}
      onBack={() => navigation.popTo('Tabs')}
      onRetry={planDocument.retry}
      onShowDeletedPlans={() => navigation.replace('RecentlyDeleted')}
    />
  );
}
