import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { WelcomeLayout } from '@/components/account/WelcomeLayout';
import { WelcomePanel } from '@/components/account/WelcomePanel';
import type { RootStackParamList } from '@/types/navigation';

export function WelcomeScreen(): ReactElement {
  const { params } = useRoute<RouteProp<RootStackParamList, 'Welcome'>>();
  return (
    <WelcomeLayout>
      <WelcomePanel isNewUser={params?.isNewUser} />
    </WelcomeLayout>
  );
}
