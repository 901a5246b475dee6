import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EditorPlaceholder } from '@/components/editor/chrome/EditorPlaceholder';
import { EditorWorkspace } from '@/components/editor/chrome/EditorWorkspace';
import { PlanCatalogProvider } from '@/components/sharing/PlanCatalogProvider';
import { usePlanDocument } from '@/hooks/sync';
import type { RootStackParamList } from '@/types/navigation';

export function EditorScreen(): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { planId } = useRoute<RouteProp<RootStackParamList, 'Editor'>>().params;
  const planDocument = usePlanDocument(planId);
  const showPlans = (): void => navigation.popTo('Tabs');

  if (planDocument.status === 'ready') {
    return (
      <PlanCatalogProvider planId={planId}>
        <EditorWorkspace key={planId} planId={planId} planDocument={planDocument} onBack={showPlans} />
      </PlanCatalogProvider>
    );
  }
  return (
    <EditorPlaceholder
      status={planDocument.status}
      name={planDocument.name}
      onBack={showPlans}
      onRetry={planDocument.retry}
      onShowDeletedPlans={() => navigation.replace('RecentlyDeleted')}
    />
  );
}
