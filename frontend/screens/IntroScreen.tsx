import type { ReactElement } from 'react';

import { IntroSlides } from '@/components/intro/IntroSlides';
import { usePreference } from '@/hooks/app/usePreference';

export function IntroScreen(): ReactElement {
  const [, setHasSeenIntro] = usePreference('hasSeenIntro');
  return <IntroSlides onFinish={() => setHasSeenIntro(true)} />;
}
