import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PlanStep } from '@/components/rendering/PlanStep';
import { Studio } from '@/components/rendering/Studio';
import type { RootStackParamList } from '@/types/navigation';

export function StudioScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<RootStackParamList, 'Studio'>>();
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  const planId = params.planId ?? chosenPlanId;

  if (!planId) return <PlanStep onChoose={setChosenPlanId} />;
  return (
    <Studio
      key={planId}
      planId={planId}
      onBack={params.planId ? navigation.goBack : () => setChosenPlanId(null)}
    />
  );
}
