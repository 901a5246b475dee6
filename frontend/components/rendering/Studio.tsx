import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorPlaceholder } from '@/components/editor/chrome/EditorPlaceholder';
import { Button, Screen, ScreenHeader, StateView } from '@/components/ui';
import { isPlanEmpty } from '@/domain/scene';
import { usePlanDocument } from '@/hooks/sync';

import { StudioSetup } from './StudioSetup';

export function Studio({ planId, onBack }: { planId: string; onBack: () => void }): ReactElement {
  const navigation = useNavigation();
  const { status, name, plan, retry } = usePlanDocument(planId);

  if (status !== 'ready') {
    return (
      <EditorPlaceholder
        status={status}
        name={name}
        onBack={onBack}
        onRetry={retry}
        onShowDeletedPlans={() => navigation.dispatch(StackActions.replace('RecentlyDeleted'))}
      />
    );
  }
  if (!isPlanEmpty(plan)) return <StudioSetup planId={planId} plan={plan} onBack={onBack} />;
  return (
    <Screen header={<ScreenHeader title={name} onBack={onBack} />}>
      <StateView
        icon="sparkles-outline"
        tone="ai"
        title="Nothing to picture yet"
        message="Draw a room and add a window and some furniture. Then see it as a photo."
      >
        <Button
          label="Draw a room"
          icon="pencil"
          onPress={() => navigation.dispatch(StackActions.popTo('Editor', { planId }))}
        />
      </StateView>
    </Screen>
  );
}
