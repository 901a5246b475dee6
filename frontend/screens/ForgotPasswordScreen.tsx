import { type RouteProp, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ForgotPasswordForm } from '@/components/account/ForgotPasswordForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';
import type { RootStackParamList } from '@/types/navigation';

export function ForgotPasswordScreen(): ReactElement {
  const route = useRoute<RouteProp<RootStackParamList, 'ForgotPassword'>>();
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<ScreenHeader title="Forgot password" onBack={closeScreen} />}>
      <ForgotPasswordForm initialEmail={route.params?.email ?? ''} onDone={closeScreen} />
    </Screen>
  );
}
