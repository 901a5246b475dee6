import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ResetPasswordForm } from '@/components/account/ResetPasswordForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';
import type { RootStackParamList } from '@/types/navigation';

export function ResetPasswordScreen(): ReactElement {
  const route = useRoute<RouteProp<RootStackParamList, 'ResetPassword'>>();
  const closeScreen = useCloseScreen();
  // A link can arrive without its query.
  const token = route.params?.token;
  return (
    <Screen header={<ScreenHeader title="Reset password" onBack={closeScreen} />}>
      <ResetPasswordForm key={token} token={token} onDone={closeScreen} />
    </Screen>
  );
}
