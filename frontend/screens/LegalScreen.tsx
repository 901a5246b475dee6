import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LEGAL_DOCUMENTS } from '@/components/account/legalDocuments';
import { LegalText } from '@/components/account/LegalText';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';
import type { RootStackParamList } from '@/types/navigation';

export function LegalScreen(): ReactElement {
  const route = useRoute<RouteProp<RootStackParamList, 'Legal'>>();
  const closeScreen = useCloseScreen();
  const content = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen header={<ScreenHeader title={content.title} onBack={closeScreen} />}>
      <LegalText content={content} />
    </Screen>
  );
}
