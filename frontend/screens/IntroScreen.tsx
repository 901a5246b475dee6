import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IntroSlides } from '@/components/intro/IntroSlides';
import { usePreference } from '@/hooks/app/usePreference';

export function IntroScreen(): ReactElement {
  const navigation = useNavigation();
  const [, setHasSeenIntro] = usePreference('hasSeenIntro');

  function openWelcome(isNewUser: boolean): void {
    navigation.dispatch(StackActions.replace('Welcome', { isNewUser }));
    setHasSeenIntro(true);
  }

  return <IntroSlides onSkip={() => openWelcome(false)} onFinish={() => openWelcome(true)} />;
}
