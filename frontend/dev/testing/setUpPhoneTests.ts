import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Hermes lacks it, so a library that needs it must fail here too.
Reflect.deleteProperty(globalThis, 'FinalizationRegistry');

// The mocked ScrollView has no native view, and the bottom sheet warns when its scrollable has no handle.
const SCROLL_VIEW_HANDLE = 1;
const reactNative = jest.requireActual<typeof import('react-native')>('react-native');
const { findNodeHandle, ScrollView } = reactNative;
Object.defineProperty(reactNative, 'findNodeHandle', {
  value: (component: Parameters<typeof findNodeHandle>[0]) =>
    component instanceof ScrollView ? SCROLL_VIEW_HANDLE : findNodeHandle(component),
});
