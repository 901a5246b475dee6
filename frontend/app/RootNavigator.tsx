import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { usePreference } from '@/hooks/app/usePreference';
import { ArProductPickerScreen } from '@/screens/ArProductPickerScreen';
import { ArViewScreen } from '@/screens/ArViewScreen';
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen';
import { CreditHistoryScreen } from '@/screens/CreditHistoryScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { IntroScreen } from '@/screens/IntroScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { NewPlanScreen } from '@/screens/NewPlanScreen';
import { ObjectScreen } from '@/screens/ObjectScreen';
import { ObjectsScreen } from '@/screens/ObjectsScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PhotoTo3dScreen } from '@/screens/PhotoTo3dScreen';
import { PhotoToPlanScreen } from '@/screens/PhotoToPlanScreen';
import { ProductPickerScreen } from '@/screens/ProductPickerScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen';
import { RenderThreadScreen } from '@/screens/RenderThreadScreen';
import { RenderViewerScreen } from '@/screens/RenderViewerScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SceneScreen } from '@/screens/SceneScreen';
import { SharedPlanScreen } from '@/screens/SharedPlanScreen';
import { StudioScreen } from '@/screens/StudioScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const [hasSeenIntro] = usePreference('hasSeenIntro');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="NewPlan" component={NewPlanScreen} />
          <Stack.Screen
            name="PhotoToPlan"
            component={PhotoToPlanScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          {/* The iOS back swipe would take drawing gestures from the canvas. */}
          <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen
            name="Scene"
            component={SceneScreen}
            options={{ gestureEnabled: false, animation: 'fade' }}
          />
          <Stack.Screen name="ProductPicker" component={ProductPickerScreen} />
          <Stack.Screen name="ArView" component={ArViewScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="ArProductPicker" component={ArProductPickerScreen} />
          <Stack.Screen name="Objects" component={ObjectsScreen} />
          <Stack.Screen name="Object" component={ObjectScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="PhotoTo3d" component={PhotoTo3dScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Studio" component={StudioScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen
            name="RenderThread"
            component={RenderThreadScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="RenderViewer"
            component={RenderViewerScreen}
            options={{ gestureEnabled: false, animation: 'fade' }}
          />
          {/* A natively presented modal would cover the root's dialogs and toasts on iOS. */}
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          {!hasSeenIntro && <Stack.Screen name="Intro" component={IntroScreen} />}
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      )}
      {/* It stays open when a session starts, so that an edit link goes on to its plan. */}
      <Stack.Screen name="SharedPlan" component={SharedPlanScreen} options={{ gestureEnabled: false }} />
      {/* The key closes these routes when a session starts or ends. */}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
