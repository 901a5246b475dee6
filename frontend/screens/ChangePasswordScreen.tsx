import type { ReactElement } from 'react';

import { ChangePasswordForm } from '@/components/account/ChangePasswordForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen } from '@/hooks/account';

export function ChangePasswordScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<ScreenHeader title="Change password" onBack={closeScreen} />}>
      <ChangePasswordForm onDone={closeScreen} />
    </Screen>
  );
}
