import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import type { AppStore } from '@/store/createStore';
import type { RootStackParamList } from '@/types/navigation';

import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';
import { createTestStore } from './createTestStore';

type RouteName = keyof RootStackParamList;

const ROUTE_NAMES: RouteName[] = [
  'Intro',
  'Welcome',
  'ForgotPassword',
  'ResetPassword',
  'SharedPlan',
  'Tabs',
  'NewPlan',
  'PhotoToPlan',
  'RecentlyDeleted',
  'Editor',
  'Scene',
  'ProductPicker',
  'ArView',
  'ArProductPicker',
  'Objects',
  'Object',
  'PhotoTo3d',
  'Studio',
  'RenderThread',
  'RenderViewer',
  'Paywall',
  'CreditHistory',
  'ChangePassword',
  'Help',
  'Legal',
];

const Stack = createNativeStackNavigator();

interface RenderOptions extends TestServicesOptions {
  /** Services that the test has prepared, in place of new ones. */
  testServices?: TestServices;
  /** A store that the test has prepared with `createTestStore`. */
  store?: AppStore;
  isSignedIn?: boolean;
  /** The route that shows `element`, on top of `Tabs`. Every other route is blank. `null` adds no navigator. */
  route?: { name: RouteName; params?: object } | null;
}

export interface RenderResult extends TestServices {
  store: AppStore;
  getCurrentRoute(): Route<string> | undefined;
  pushRoute(name: RouteName): Promise<void>;
}

/** Renders `element` in the app's providers, on the in-memory API, after the first sync. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const { testServices = createTestServices(options), isSignedIn, route = { name: 'Tabs' } } = options;
  const store = options.store ?? (await createTestStore(testServices, { isSignedIn }));
  const navigationRef = createNavigationContainerRef();
  const routes = route && route.name !== 'Tabs' ? [{ name: 'Tabs' }, route] : [{ name: 'Tabs' }];

  render(
    <AppProviders services={testServices.services} store={store}>
      {route ? (
        <NavigationContainer ref={navigationRef} initialState={{ routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name}>
                {() => (name === route.name ? element : null)}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      ) : (
        element
      )}
    </AppProviders>,
  );
  // Lets the requests and font loads that mounting started settle inside `act`.
  await act(async () => undefined);
  return {
    ...testServices,
    store,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    pushRoute: (name) => act(async () => navigationRef.dispatch(StackActions.push(name))),
  };
}
