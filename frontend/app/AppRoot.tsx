import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { SlowRequestIndicator } from '@/components/app/SlowRequestIndicator';
import { EditedPlanPictures } from '@/components/export';
import { useTheme } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useAppSelector } from '@/store/hooks';
import { selectArePreferencesLoaded } from '@/store/preferences';
import { selectSessionStatus } from '@/store/session';

import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

/** Renders nothing, which keeps the splash screen up, until the first route is known. */
export function AppRoot(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const { apiUrl } = useServices();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const arePreferencesLoaded = useAppSelector(selectArePreferencesLoaded);
  if (sessionStatus === 'restoring' || !arePreferencesLoaded) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.screen, card: colors.card },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={createLinking(apiUrl)} onReady={hideSplashScreen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator isSignedIn={sessionStatus === 'signedIn'} />
      <SlowRequestIndicator />
      {sessionStatus === 'signedIn' && <EditedPlanPictures />}
    </NavigationContainer>
  );
}
