import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChangePasswordForm } from '@/components/account/ChangePasswordForm';
import { TextLink } from '@/components/account/TextLink';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen, useUser } from '@/hooks/account';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const user = useUser();
  return (
    <Screen header={<ScreenHeader title="Change password" onBack={closeScreen} />}>
      <ChangePasswordForm onDone={closeScreen} />
      <TextLink
        label="Forgot your current password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: user?.email })}
      />
    </Screen>
  );
}
